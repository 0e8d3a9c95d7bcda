import { formatCallResult } from "../../utils/callResults";
import { getCurrencyLabel } from "../../utils/money";
import { joinParts } from "../../utils/text";

// Choices that other screens already name. The rest are under `reports.choices`.
const CHOICE_PREFIXES = {
  adjustmentMethod: "rentals.adjustmentMethods",
  clientStage: "clients.stages",
  dealStage: "deals.stages",
  direction: "calls.directions",
  leadSource: "clients.leadSources",
  operation: "common.operations",
  paymentMethod: "rentals.methods",
  propertyStatus: "common.propertyStatuses",
  propertyType: "common.propertyTypes",
  signboardStatus: "signboards.statuses",
  visitOutcome: "agenda.outcomes",
};
const NUMERIC_TYPES = ["count", "number", "days", "percentage", "money"];
// Values that a caption can show without their column's label.
const SELF_EXPLANATORY_TYPES = ["text", "choice", "month", "hour"];
const LABELLED_TEXT_KEYS = ["agent", "owner", "tenant", "recordedBy", "removedFrom", "placedAt"];

export function getChoiceKey(column, value) {
  return `${CHOICE_PREFIXES[column.key] ?? `reports.choices.${column.key}`}.${value}`;
}

export function isNumericColumn(column) {
  return NUMERIC_TYPES.includes(column.type);
}

/** The first number after the title: the figure of a row on screen, and what a chart plots. */
export function getValueColumn(report) {
  return report.columns.slice(1).find(isNumericColumn);
}

/** Formats the values of reports for the screen and the PDF. */
export function createReportText(t, formatters) {
  const getLabel = (column) => t(`reports.columns.${column.key}`);

  function formatValue(column, value, currency) {
    if (value === null || value === undefined) return "";
    if (column.key === "callResult") return formatCallResult(t, value);
    switch (column.type) {
      case "choice":
        return t(getChoiceKey(column, value));
      case "currency":
        return getCurrencyLabel(value);
      case "date":
        return formatters.formatDate(value);
      case "month":
        return formatters.formatPeriod(value);
      case "money":
        return formatters.formatMoney(value, currency);
      case "percentage":
        return formatters.formatPercentage(value);
      case "days":
        return t("reports.days", { count: value, number: formatters.formatNumber(value) });
      default:
        return isNumericColumn(column) ? formatters.formatNumber(value) : value;
    }
  }

  const formatCell = (column, row) => formatValue(column, row[column.key], row.currency);

  /** Names the value where it would be ambiguous alone: "9 gastos", "Saldo: $ 100". */
  function describeCell(column, row) {
    const text = formatCell(column, row);
    if (
      !text ||
      (SELF_EXPLANATORY_TYPES.includes(column.type) && !LABELLED_TEXT_KEYS.includes(column.key))
    )
      return text;
    if (column.key === "date") return text;
    // A line breaks between two figures, never inside one.
    const labelledText =
      column.type === "text"
        ? `${getLabel(column)}: ${text}`
        : `${getLabel(column)}: ${text}`.replaceAll(" ", "\u00A0");
    const count = row[column.key];
    return isNumericColumn(column)
      ? t(`reports.counts.${column.key}`, { count, number: text, defaultValue: labelledText })
      : labelledText;
  }

  function formatTitle(report, row) {
    const [column] = report.columns;
    return (
      (isNumericColumn(column) ? describeCell(column, row) : formatCell(column, row)) ||
      t("reports.noValue")
    );
  }

  /** Returns the `title`, `value` and `subtitle` of a row on screen. */
  function describeRow(report, row) {
    const valueColumn = getValueColumn(report);
    const captionColumns = report.columns
      .slice(1)
      .filter(
        (column) =>
          column !== valueColumn &&
          column.type !== "currency" &&
          !(column.type === "count" && row[column.key] === 0),
      );
    return {
      title: formatTitle(report, row),
      value: valueColumn && (formatCell(valueColumn, row) || "—"),
      subtitle: joinParts(captionColumns.map((column) => describeCell(column, row))),
    };
  }

  /** Returns the headline's `label`, and one of its `values` for each currency. */
  function describeHeadline({ headline: column }, headline) {
    const values = headline.map(({ value, currency }) => {
      const text = formatValue(column, value, currency) || "—";
      const needsCurrency = headline.length > 1 && column.type !== "money";
      return needsCurrency ? `${text} (${getCurrencyLabel(currency)})` : text;
    });
    return {
      label: t([`reports.headlines.${column.key}`, `reports.columns.${column.key}`]),
      values,
    };
  }

  /** Says which date the range applies to, unless the records have only one. */
  function describeRange({ dateBasis }) {
    if (dateBasis === "date") return undefined;
    return t("reports.rangeHint", { date: t(`reports.dateBases.${dateBasis}`) });
  }

  /** The range and the chosen filters, in words. */
  function describeScope(filters, filterOptions) {
    const rangeText = filters.from
      ? t("reports.rangeText", {
          from: formatters.formatNumericDate(filters.from),
          to: formatters.formatNumericDate(filters.to),
        })
      : t("reports.presets.all");
    const filterTexts = filterOptions.map((filter) => {
      const option = filter.options.find(({ value }) => value === filters[filter.name]);
      return option && `${filter.label}: ${option.label}`;
    });
    return joinParts([rangeText, ...filterTexts]);
  }

  return {
    describeHeadline,
    describeRange,
    describeRow,
    describeScope,
    formatCell,
    formatTitle,
    getLabel,
  };
}
