import { renderChart } from "../../documents/charts";
import { buildCsv } from "../../documents/csv";
import { html } from "../../documents/html";
import { renderDocument, renderTable } from "../../documents/layout";
import { getDecimalCount } from "../../utils/money";
import { joinParts } from "../../utils/text";
import { buildChart } from "./buildChart";
import { isNumericColumn } from "./reportText";

const DOCUMENT_STYLES =
  "table { font-size: 9pt; } .chart { margin: 0 0 14pt; break-inside: avoid; }";

/** A file outlives the current year, so its dates are complete. */
function formatFileCell(column, row, { text, formatters }) {
  const value = row[column.key];
  return value && column.type === "date"
    ? formatters.formatNumericDate(value)
    : text.formatCell(column, row);
}

export function buildReportCsv(report, rows, locale) {
  const header = report.columns.map(
    (column) => locale.text.getLabel(column) + (column.type === "percentage" ? " (%)" : ""),
  );

  function buildCell(column, row) {
    const number = row[column.key];
    if (report.isGrouped && column === report.columns[0] && !isNumericColumn(column))
      return locale.text.formatTitle(report, row);
    if (!isNumericColumn(column) || number === null) return formatFileCell(column, row, locale);
    return {
      number,
      decimalCount: column.type === "money" ? getDecimalCount(row.currency) : undefined,
    };
  }

  return buildCsv([
    header,
    ...rows.map((row) => report.columns.map((column) => buildCell(column, row))),
  ]);
}

export function buildReportDocument(report, result, { locale, ...document }) {
  const { t, text, formatters } = locale;
  // Amounts name their own currency.
  const columns = report.columns.filter((column) => column.type !== "currency");
  const buildCells = (title, row) => [
    title,
    ...columns.slice(1).map((column) => formatFileCell(column, row, locale)),
  ];
  const totals = result.totals.filter((total) => columns.some(({ key }) => key in total));
  const headline = text.describeHeadline(report, result.headline);
  const chart = buildChart(report, result, locale);
  const table = renderTable(
    columns.map((column, index) => ({
      label: text.getLabel(column),
      isNumber: index > 0 && (isNumericColumn(column) || column.type === "date"),
    })),
    result.items.map((row) => buildCells(text.formatTitle(report, row), row)),
    totals.map((total) => buildCells(t("reports.overall"), total)),
  );

  return renderDocument({
    ...document,
    styles: DOCUMENT_STYLES,
    body: html`<div class="panel">
        <div>${headline.label}</div>
        <div class="figure">${joinParts(headline.values)}</div>
        <div>${t(`reportCatalog.${report.id}.description`)}</div>
      </div>
      ${
        chart &&
        html`<div class="chart">
          <div>${chart.title}</div>
          ${renderChart(chart)}
        </div>`
      }
      ${table}`,
    footer: joinParts(
      [
        text.describeRange(report),
        t("reports.generatedOn", { date: formatters.formatNumericDate(formatters.getToday()) }),
      ],
      " ",
    ),
  });
}
