import { addPeriodMonths } from "../../utils/dates";
import { getCurrencyLabel } from "../../utils/money";
import { getValueColumn } from "./reportText";

const MAX_BAR_COUNT = 6;
const MAX_COLUMN_COUNT = 24;
const MONTHS_PER_YEAR = 12;

/** How the groups of a column chart follow one another, so that gaps show as gaps. */
const SCALES = {
  month: (month) => addPeriodMonths(month, 1),
  year: (year) => String(Number(year) + 1),
  hour: (hour) => `${String(parseInt(hour, 10) + 1).padStart(2, "0")}:00`,
};

function listScaleValues(column, values) {
  if (column.key === "weekday") return column.choices;
  const sortedValues = [...values].sort();
  const scaleValues = [sortedValues[0]];
  while (scaleValues.at(-1) < sortedValues.at(-1))
    scaleValues.push(SCALES[column.type](scaleValues.at(-1)));
  return scaleValues.slice(-MAX_COLUMN_COUNT);
}

function buildColumnPoints(report, rows, { text, formatters }) {
  const [group] = report.columns;
  const valueColumn = getValueColumn(report);

  const keys = listScaleValues(
    group,
    rows.map((row) => row[group.key]),
  );
  const monthPattern = keys.length > MONTHS_PER_YEAR ? "MMM ’yy" : "MMM";

  function formatLabel(key) {
    if (group.type === "month") return formatters.formatPattern(`${key}-01`, monthPattern);
    if (group.type === "hour") return String(parseInt(key, 10));
    return group.type === "year" ? key : text.formatCell(group, { [group.key]: key }).slice(0, 3);
  }

  return keys.map((key) => {
    const value = rows.find((row) => row[group.key] === key)?.[valueColumn.key] ?? 0;
    const valueText =
      valueColumn.type === "percentage"
        ? formatters.formatPercentage(Math.round(value))
        : formatters.formatCompactNumber(value);
    return { key, label: formatLabel(key), value, text: valueText };
  });
}

function buildBarPoints(report, rows, { text }) {
  const valueColumn = getValueColumn(report);
  return rows.slice(0, MAX_BAR_COUNT).map((row, index) => ({
    key: index,
    label: text.formatTitle(report, row),
    value: row[valueColumn.key] ?? 0,
    text: text.formatCell(valueColumn, row),
  }));
}

/** Returns `{kind, title, points}` in the headline's first currency, or null where a chart would not help. */
export function buildChart(report, { items, headline }, locale) {
  const currency = headline[0]?.currency;
  const rows = items.filter((row) => row.currency === (currency ?? undefined));
  if (!report.isGrouped || rows.length < 2) return null;

  const title =
    headline.length > 1 &&
    locale.t("reports.chartCurrency", { currency: getCurrencyLabel(currency) });
  const [group] = report.columns;
  if (group.type in SCALES || group.key === "weekday") {
    return { kind: "columns", title, points: buildColumnPoints(report, rows, locale) };
  }
  const points = buildBarPoints(report, rows, locale);
  const isRanking = points.every(({ value }, index) => value >= (points[index + 1]?.value ?? 0));
  return report.isOrdinal || isRanking ? { kind: "bars", title, points } : null;
}
