import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useDraftSummaries, useStatements } from "../../../api/settlements";
import Avatar from "../../../components/common/Avatar";
import Chip from "../../../components/common/Chip";
import ChipRow from "../../../components/common/ChipRow";
import EmptyState from "../../../components/common/EmptyState";
import ListRow from "../../../components/common/ListRow";
import PagedList from "../../../components/common/PagedList";
import SearchField from "../../../components/common/SearchField";
import useTextContext from "../../../i18n/useTextContext";
import { spacing } from "../../../styles/theme";
import { formatDocumentNumber } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import useDebouncedValue from "../../../utils/useDebouncedValue";

const STATUSES = ["draft", "issued", "paid"];

const getDraftKey = ({ ownerClientId, currency }) => `${ownerClientId} ${currency}`;

/** `item` is a statement, or the drafts of one owner in one currency. */
function OwnerRow({ item }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const navigation = useNavigation();
  const { id: statementId, ownerClientId, currency } = item;
  const draftText = t(item.payout < 0 ? "rentals.statement.toOffset" : "rentals.statement.count", {
    count: item.settlementCount,
  });
  return (
    <ListRow
      left={<Avatar name={item.ownerName} />}
      title={item.ownerName}
      subtitle={
        statementId
          ? joinParts([
              t("rentals.statement.number", { number: formatDocumentNumber(item.number) }),
              formatDate(item.paidOn ?? item.issuedOn),
            ])
          : draftText
      }
      value={formatMoney(item.payout, currency)}
      isPending={item.isPending}
      onPress={() =>
        statementId
          ? navigation.navigate("Statement", { statementId })
          : navigation.navigate("DraftStatement", { ownerClientId, currency })
      }
    />
  );
}

export default function StatementList({ onShowCharges }) {
  const { t, formatCount } = useTextContext();
  const [status, setStatus] = useState("draft");
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const isDraft = status === "draft";
  const draftsQuery = useDraftSummaries({ q }, { enabled: isDraft });
  const statementsQuery = useStatements({ q, status }, { enabled: !isDraft });
  const query = isDraft ? draftsQuery : statementsQuery;

  return (
    <PagedList
      query={query}
      keyExtractor={(item) => item.id ?? getDraftKey(item)}
      header={
        <View style={styles.header}>
          <SearchField
            outlined
            value={searchText}
            placeholder={t("rentals.statement.searchPlaceholder")}
            onChangeText={setSearchText}
          />
          <ChipRow>
            {STATUSES.map((value) => (
              <Chip
                key={value}
                label={t(`rentals.statement.filters.${value}`)}
                accessibilityRole="radio"
                isSelected={value === status}
                onPress={() => setStatus(value)}
              />
            ))}
          </ChipRow>
        </View>
      }
      title={joinParts([t("rentals.statement.byOwner"), formatCount(query.totalCount)])}
      renderItem={({ item }) => <OwnerRow item={item} />}
      isFiltered={Boolean(q)}
      onClearFilters={() => setSearchText("")}
      emptyState={
        <EmptyState
          icon="document-text-outline"
          title={t(`rentals.statement.empty.${status}`)}
          message={t("rentals.statement.emptyMessage")}
          actionLabel={t("rentals.statement.showCharges")}
          onAction={isDraft ? onShowCharges : undefined}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
});
