import { useReport } from "../../api/reports";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import { joinParts } from "../../utils/text";
import ExportBar from "./ExportBar";
import ReportTable from "./ReportTable";
import { getValueColumn } from "./reportText";
import useReportLocale from "./useReportLocale";

/** The records that one row of a grouped report adds up, under that row's figure. */
export default function ReportGroupScreen({ route }) {
  const { groupedReport, filters, groupTitle, scopeText } = route.params;
  const locale = useReportLocale();
  const report = {
    ...groupedReport,
    isGrouped: false,
    columns: groupedReport.recordColumns,
    headline: getValueColumn(groupedReport),
  };
  const query = useReport(report.id, filters);
  const reportTitle = locale.t(`reportCatalog.${report.id}.title`);

  return (
    <Screen
      title={groupTitle}
      subtitle={reportTitle}
      actionBar={
        query.items.length > 0 && (
          <ExportBar
            report={report}
            query={query}
            filters={filters}
            title={joinParts([reportTitle, groupTitle], " - ")}
            scopeText={scopeText}
            locale={locale}
          />
        )
      }
    >
      <ReportTable
        report={report}
        query={query}
        locale={locale}
        caption={scopeText}
        emptyState={<EmptyState icon="bar-chart-outline" title={locale.t("reports.emptyTitle")} />}
      />
    </Screen>
  );
}
