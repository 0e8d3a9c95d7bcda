import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCalls } from "../../api/calls";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import useFormatters from "../../i18n/useFormatters";
import { addCalendarDays } from "../../utils/dates";
import CallFilters, { PERIOD_DAY_COUNTS } from "./CallFilters";
import CallRow from "./CallRow";
import CallSheet from "./CallSheet";

export default function CallsScreen() {
  const { t } = useTranslation();
  const { formatCount, formatLongDate, getToday } = useFormatters();
  const [filters, setFilters] = useState({});
  const [isLogging, setIsLogging] = useState(false);
  const { period, ...fieldFilters } = filters;
  const from = period && addCalendarDays(getToday(), 1 - PERIOD_DAY_COUNTS[period]);
  const query = useCalls({ ...fieldFilters, from });
  const countText =
    query.totalCount > 0 &&
    t("calls.count", { count: query.totalCount, formattedCount: formatCount(query.totalCount) });

  return (
    <Screen
      title={t("calls.title")}
      subtitle={countText}
      floatingButton={
        <FloatingButton label={t("calls.newTitle")} onPress={() => setIsLogging(true)} />
      }
    >
      <PagedList
        query={query}
        header={<CallFilters filters={filters} onChange={setFilters} />}
        getGroupTitle={(call) => formatLongDate(call.at)}
        renderItem={({ item }) => <CallRow call={item} />}
        isFiltered={Object.values(filters).some(Boolean)}
        onClearFilters={() => setFilters({})}
        emptyState={
          <EmptyState
            icon="call-outline"
            title={t("calls.emptyTitle")}
            message={t("calls.emptyMessage")}
            actionIcon="add"
            actionLabel={t("calls.newTitle")}
            onAction={() => setIsLogging(true)}
          />
        }
      />
      {isLogging && <CallSheet onClose={() => setIsLogging(false)} />}
    </Screen>
  );
}
