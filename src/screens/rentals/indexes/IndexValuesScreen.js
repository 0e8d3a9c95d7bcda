import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useIndexValues, useMissingIndexValues } from "../../../api/indexValues";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import EmptyState from "../../../components/common/EmptyState";
import FloatingButton from "../../../components/common/FloatingButton";
import ListRow from "../../../components/common/ListRow";
import PagedList from "../../../components/common/PagedList";
import Screen from "../../../components/common/Screen";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatNumber } from "../../../utils/money";
import { INDEX_NAMES } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import formatIndexDate from "./formatIndexDate";
import IndexValueSheet from "./IndexValueSheet";
import MissingValuesSection from "./MissingValuesSection";

export default function IndexValuesScreen() {
  const context = useTextContext();
  const { t } = context;
  const [indexName, setIndexName] = useState(null);
  // `{record}` while the sheet is open; a new value has no record.
  const [sheetProps, setSheetProps] = useState(null);
  const query = useIndexValues({ indexName });
  const missingQuery = useMissingIndexValues();
  const openNewValue = () => setSheetProps({});

  return (
    <Screen
      title={t("rentals.indexes.title")}
      floatingButton={<FloatingButton label={t("rentals.indexes.add")} onPress={openNewValue} />}
    >
      <PagedList
        query={query}
        header={
          <View style={styles.header}>
            <MissingValuesSection missingValues={missingQuery.items} />
            <ChipRow>
              {INDEX_NAMES.map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === indexName}
                  onPress={() => setIndexName(name === indexName ? null : name)}
                />
              ))}
            </ChipRow>
          </View>
        }
        title={t("rentals.indexes.entered")}
        dividerInset={spacing.lg}
        renderItem={({ item }) => (
          <ListRow
            title={joinParts([item.indexName, formatIndexDate(item, context)])}
            value={formatNumber(item.value, 6)}
            isPending={item.isPending}
            onPress={() => setSheetProps({ record: item })}
          />
        )}
        isFiltered={Boolean(indexName)}
        onClearFilters={() => setIndexName(null)}
        emptyState={
          <EmptyState
            icon="trending-up-outline"
            title={t("rentals.indexes.emptyTitle")}
            message={t("rentals.indexes.emptyMessage")}
          />
        }
      />
      {sheetProps && <IndexValueSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
