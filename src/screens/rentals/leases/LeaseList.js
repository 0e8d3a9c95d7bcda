import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useMissingIndexValues } from "../../../api/indexValues";
import { useLeases } from "../../../api/leases";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import EmptyState from "../../../components/common/EmptyState";
import ListRow from "../../../components/common/ListRow";
import PagedList from "../../../components/common/PagedList";
import RowGroup from "../../../components/common/RowGroup";
import SearchField from "../../../components/common/SearchField";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { INDEX_NAMES } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import useDebouncedValue from "../../../utils/useDebouncedValue";
import LeaseRow from "./LeaseRow";

const STATUSES = ["active", "draft", "ended"];

export default function LeaseList({ onAddLease }) {
  const { t, formatCount } = useTextContext();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState(null);
  const q = useDebouncedValue(searchText.trim());
  const query = useLeases({ status, q });
  const missingCount = useMissingIndexValues().items.length;

  function clearFilters() {
    setSearchText("");
    setStatus(null);
  }

  const header = (
    <View style={styles.header}>
      <RowGroup>
        <ListRow
          hasChevron
          icon="trending-up-outline"
          tone={missingCount > 0 ? "attention" : "primary"}
          title={t("rentals.indexes.title")}
          subtitle={
            missingCount > 0
              ? t("rentals.indexes.missingCount", { count: missingCount })
              : INDEX_NAMES.join(", ")
          }
          subtitleColor={missingCount > 0 ? "attentionText" : "secondaryText"}
          onPress={() => navigation.navigate("IndexValues")}
        />
      </RowGroup>
      <SearchField
        outlined
        value={searchText}
        placeholder={t("rentals.searchPlaceholder")}
        onChangeText={setSearchText}
      />
      <ChipRow>
        {STATUSES.map((value) => (
          <Chip
            key={value}
            label={t(`rentals.leases.filters.${value}`)}
            isSelected={status === value}
            onPress={() => setStatus(status === value ? null : value)}
          />
        ))}
      </ChipRow>
    </View>
  );

  return (
    <PagedList
      overlap
      query={query}
      header={header}
      title={joinParts([t("rentals.sections.leases"), formatCount(query.totalCount)])}
      renderItem={({ item }) => <LeaseRow lease={item} />}
      isFiltered={Boolean(status || q)}
      onClearFilters={clearFilters}
      emptyState={
        <EmptyState
          icon="key-outline"
          title={t("rentals.leases.emptyTitle")}
          message={t("rentals.leases.emptyMessage")}
          actionIcon="add"
          actionLabel={t("rentals.leases.add")}
          onAction={onAddLease}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
