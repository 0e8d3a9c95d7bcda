import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSignboardCounts, useSignboards } from "../../api/signboards";
import Card from "../../components/common/Card";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import StatRow from "../../components/common/StatRow";
import useFormatters from "../../i18n/useFormatters";
import useDebouncedValue from "../../utils/useDebouncedValue";
import SignboardRow from "./SignboardRow";
import SignboardSheet from "./SignboardSheet";

const COUNT_COLORS = { damaged: "attentionText", lost: "error" };

function StatusFilter({ counts, value, onChange }) {
  const { t } = useTranslation();
  const stats = counts.map(({ status, count }) => ({
    value: count,
    label: t(`signboards.counts.${status}`, { count }),
    color: count > 0 ? COUNT_COLORS[status] : undefined,
    onPress: () => onChange(status === value ? null : status),
  }));
  return (
    <>
      <Card>
        <StatRow stats={stats} />
      </Card>
      {value && (
        <ChipRow wrap>
          <Chip
            isSelected
            label={t(`signboards.statuses.${value}`)}
            onRemove={() => onChange(null)}
          />
        </ChipRow>
      )}
    </>
  );
}

export default function SignboardsScreen() {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const [status, setStatus] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const q = useDebouncedValue(searchText.trim());
  const query = useSignboards({ status, q });
  const counts = useSignboardCounts();
  const hasStock = Boolean(counts?.some(({ count }) => count > 0));
  const addSignboard = () => setIsAdding(true);

  function clearFilters() {
    setSearchText("");
    setStatus(null);
  }

  return (
    <Screen
      title={t("signboards.entry.title")}
      headerContent={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("signboards.search")}
        />
      }
      floatingButton={<FloatingButton label={t("signboards.newTitle")} onPress={addSignboard} />}
    >
      <PagedList
        query={query}
        overlap={hasStock}
        header={hasStock && <StatusFilter counts={counts} value={status} onChange={setStatus} />}
        title={t("signboards.count", {
          count: query.totalCount,
          total: formatCount(query.totalCount),
        })}
        renderItem={({ item }) => <SignboardRow showsLocation signboard={item} />}
        isFiltered={Boolean(status || q)}
        onClearFilters={clearFilters}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t("signboards.emptyTitle")}
            message={t("signboards.emptyMessage")}
            actionIcon="add"
            actionLabel={t("signboards.add")}
            onAction={addSignboard}
          />
        }
      />
      {isAdding && <SignboardSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
