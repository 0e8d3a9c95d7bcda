import { useTranslation } from "react-i18next";

import { ApiError } from "../../api/ApiError";
import { useFetchWholeReport } from "../../api/reports";
import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import useAction from "../../components/modals/useAction";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";
import { buildReportCsv, buildReportDocument } from "./reportFiles";

// About 60 pages; a phone's print view runs out of memory on much longer documents.
const MAX_PDF_ROW_COUNT = 2000;

export default function ExportBar({ report, query, filters, title, scopeText, locale }) {
  const { t } = useTranslation();
  const agency = useAgency();
  const { apiUrl, printing, sharing } = useServices();
  const fetchWholeReport = useFetchWholeReport(report.id, filters);
  const { getToday } = locale.formatters;
  const name = `${title} ${filters.from ? `${filters.from}_${filters.to}` : getToday()}`;

  // A report that is whole on screen also exports offline.
  const loadResult = async (maxRowCount) =>
    query.isComplete ? query : fetchWholeReport(maxRowCount);

  const [exportCsv, isExportingCsv] = useAction(async () => {
    const text = buildReportCsv(report, (await loadResult()).items, locale);
    await sharing.shareFile({ name: `${name}.csv`, mimeType: "text/csv", text });
  });
  const [exportPdf, isExportingPdf] = useAction(async () => {
    const result = await loadResult(MAX_PDF_ROW_COUNT);
    if (result.items.length > MAX_PDF_ROW_COUNT) throw new ApiError({ code: "report_too_long" });
    const html = buildReportDocument(report, result, {
      agency,
      apiUrl,
      title,
      subtitle: scopeText,
      locale,
    });
    await printing.sharePdf({ html, name });
  });

  return (
    <ActionBar>
      <Button
        variant="inverse"
        icon="grid-outline"
        title="CSV"
        accessibilityLabel={t("reports.exportCsv")}
        isLoading={isExportingCsv}
        onPress={exportCsv}
      />
      <Button
        icon="document-text-outline"
        title="PDF"
        accessibilityLabel={t("reports.exportPdf")}
        isLoading={isExportingPdf}
        onPress={exportPdf}
      />
    </ActionBar>
  );
}
