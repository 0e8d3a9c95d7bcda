import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useReport, useReportCatalog } from "../../api/reports";
import AppText from "../../components/common/AppText";
import ChipRow from "../../components/common/ChipRow";
import EmptyState from "../../components/common/EmptyState";
import FilterChip from "../../components/common/FilterChip";
import ForbiddenState from "../../components/common/ForbiddenState";
import PagedList from "../../components/common/PagedList";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import SectionLabel from "../../components/common/SectionLabel";
import useFormatters from "../../i18n/useFormatters";
import { spacing } from "../../styles/theme";
import ExportBar from "./ExportBar";
import RangeChip from "./RangeChip";
import { RANGE_PRESETS } from "./rangePresets";
import ReportRow from "./ReportRow";
import ReportSummary from "./ReportSummary";
import { createReportText, getValueColumn } from "./reportText";
import useFavoriteReports from "./useFavoriteReports";
import useFilterOptions from "./useFilterOptions";

function ReportView({ report, initialFilters }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const locale = useMemo(
    () => ({ t, formatters, text: createReportText(t, formatters) }),
    [t, formatters],
  );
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
  const valueColumn = getValueColumn(report);

  return (
    <Screen
      title={t(`reportCatalog.${report.id}.title`)}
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
            hint={locale.text.describeRange(report)}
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
            filterOptions={filterOptions}
            locale={locale}
          />
        )
      }
    >
      <PagedList
        overlap
        query={query}
        dividerInset={spacing.lg}
        header={hasRows && <ReportSummary report={report} result={query} locale={locale} />}
        heading={
          <SectionLabel
            title={t("reports.detail")}
            right={
              valueColumn && (
                <AppText variant="caption" color="secondaryText">
                  {locale.text.getLabel(valueColumn)}
                </AppText>
              )
            }
          />
        }
        isFiltered={report.filters.some((name) => filters[name])}
        onClearFilters={() => setFilters(range)}
        emptyState={
          <EmptyState
            icon="bar-chart-outline"
            title={t(range.from ? "reports.emptyRangeTitle" : "reports.emptyTitle")}
            message={t(`reportCatalog.${report.id}.description`)}
            actionLabel={t("reports.showAllDates")}
            actionVariant="outline"
            onAction={range.from && (() => setFilters(RANGE_PRESETS.all()))}
          />
        }
        renderItem={({ item }) => (
          <ReportRow row={item} {...locale.text.describeRow(report, item)} />
        )}
      />
    </Screen>
  );
}

/** Renders any report. `filters` in the route replaces its default range. */
export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const { reportId, filters } = route.params;
  const catalog = useReportCatalog();
  const report = catalog.items.find(({ id }) => id === reportId);

  if (report) return <ReportView key={reportId} report={report} initialFilters={filters} />;
  return (
    <Screen title={t(`reportCatalog.${reportId}.title`)}>
      <ScrollContent>
        <QueryState query={catalog}>{() => <ForbiddenState />}</QueryState>
      </ScrollContent>
    </Screen>
  );
}
