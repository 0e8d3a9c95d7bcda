import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReport, useReportCatalog } from "../../api/reports";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FilterChip from "../../components/common/FilterChip";
import ForbiddenState from "../../components/common/ForbiddenState";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { joinParts } from "../../utils/text";
import ExportBar from "./ExportBar";
import RangeChip from "./RangeChip";
import { narrowRange, RANGE_PRESETS } from "./rangePresets";
import ReportTable from "./ReportTable";
import useFavoriteReports from "./useFavoriteReports";
import useFilterOptions from "./useFilterOptions";
import useReportLocale from "./useReportLocale";

function ReportView({ navigation, report, initialFilters }) {
  const locale = useReportLocale();
  const { t, formatters, text } = locale;
  const { favoriteIds, toggleFavorite } = useFavoriteReports();
  const [filters, setFilters] = useState(
    initialFilters ?? RANGE_PRESETS[report.defaultRange](formatters.getToday()),
  );
  const query = useReport(report.id, filters);
  const filterOptions = useFilterOptions(
    report,
    [filters.currency, ...query.totals.map((total) => total.currency)].filter(Boolean),
  );
  const range = { from: filters.from, to: filters.to };
  const updateFilters = (changes) => setFilters({ ...filters, ...changes });
  const isFavorite = favoriteIds.includes(report.id);
  const hasRows = query.items.length > 0;
  const title = t(`reportCatalog.${report.id}.title`);
  const description = t(`reportCatalog.${report.id}.description`);

  function openGroup(row) {
    const groupFilters = { ...filters, ...narrowRange(range, report.columns[0], row.group) };
    navigation.push("ReportGroup", {
      groupedReport: report,
      filters: { ...groupFilters, currency: row.currency, group: row.group },
      groupTitle: text.formatTitle(report, row),
      scopeText: text.describeScope(groupFilters, filterOptions),
    });
  }

  return (
    <Screen
      title={title}
      headerActions={[
        {
          icon: isFavorite ? "star" : "star-outline",
          label: t(isFavorite ? "reports.removeFavorite" : "reports.addFavorite"),
          onPress: () => toggleFavorite(report.id),
        },
      ]}
      headerContent={
        <ChipRow>
          <RangeChip
            report={report}
            range={range}
            hint={text.describeRange(report)}
            onChange={updateFilters}
          />
          {filterOptions.map(({ name, ...chipProps }) => (
            <FilterChip
              key={name}
              value={filters[name]}
              onChange={(value) => updateFilters({ [name]: value })}
              {...chipProps}
            />
          ))}
        </ChipRow>
      }
      actionBar={
        hasRows && (
          <ExportBar
            report={report}
            query={query}
            filters={filters}
            title={title}
            scopeText={text.describeScope(filters, filterOptions)}
            locale={locale}
          />
        )
      }
    >
      <ReportTable
        report={report}
        query={query}
        locale={locale}
        caption={joinParts([description, text.describeRange(report)], " ")}
        onOpenGroup={openGroup}
        isFiltered={report.filters.some((name) => filters[name])}
        onClearFilters={() => setFilters(range)}
        emptyState={
          <EmptyState
            icon="bar-chart-outline"
            title={t(range.from ? "reports.emptyRangeTitle" : "reports.emptyTitle")}
            message={description}
            actionLabel={t("reports.showAllDates")}
            actionVariant="outline"
            onAction={range.from && (() => setFilters(RANGE_PRESETS.all()))}
          />
        }
      />
    </Screen>
  );
}

/** Renders any report. `filters` in the route replaces its default range. */
export default function ReportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reportId, filters } = route.params;
  const catalog = useReportCatalog();
  const report = catalog.items.find(({ id }) => id === reportId);

  if (report)
    return (
      <ReportView key={reportId} navigation={navigation} report={report} initialFilters={filters} />
    );
  return (
    <Screen title={t(`reportCatalog.${reportId}.title`)}>
      <ScrollContent>
        <QueryState query={catalog}>{() => <ForbiddenState />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
