import { CALL_RESULT_PRESETS, formatCallResult } from "../../utils/callResults";
import { joinParts } from "../../utils/text";

/** A result that was typed may name a client, so only the one-tap results are shown. */
function listCallRows({ callCount, callResults }, { t, formatNumber }) {
  const presetResults = callResults.filter(({ result }) => CALL_RESULT_PRESETS.includes(result));
  const otherCount = presetResults.reduce((count, row) => count - row.callCount, callCount);
  return [...presetResults, { result: t("ownerReport.otherCalls"), callCount: otherCount }]
    .filter((row) => row.callCount > 0)
    .map((row) => ({ title: formatCallResult(t, row.result), value: formatNumber(row.callCount) }));
}

function formatDateRange(start, end, { t, formatDate, getDayOffset }) {
  const from = formatDate(start);
  if (!end || getDayOffset(end) > 0) return t("ownerReport.since", { from });
  return t("ownerReport.between", { from, to: formatDate(end) });
}

function buildPriceRow(change, { t, formatDate, formatPrice }) {
  const previous = { price: change.previousPrice, currency: change.previousCurrency };
  return {
    title: formatPrice(change),
    detail: previous.price && t("timeline.previousValue", { value: formatPrice(previous) }),
    value: formatDate(change.at),
  };
}

function listSections(report, text) {
  const { t, formatDate } = text;
  function buildSection(name, rows, totalCount = rows.length) {
    const omittedCount = totalCount - rows.length;
    const note =
      rows.length === 0
        ? t(`ownerReport.empty.${name}`)
        : omittedCount > 0 && t("ownerReport.omitted", { count: omittedCount });
    return { name, title: t(`ownerReport.sections.${name}`), rows, note };
  }

  const visitRows = report.visits.map(({ start, outcome, feedback }) => ({
    title: t(outcome ? `agenda.outcomes.${outcome}` : "agenda.types.visit"),
    detail: feedback,
    value: formatDate(start),
  }));
  const adRows = report.ads.map(({ medium, start, end }) => ({
    title: medium,
    value: formatDateRange(start, end, text),
  }));
  const signboardRows = report.signboards.map(({ placedAt, removedAt }) => ({
    title: t(removedAt ? "ownerReport.signboardRemoved" : "ownerReport.signboardPlaced"),
    value: formatDateRange(placedAt, removedAt, text),
  }));
  const priceRows = report.priceChanges.map((change) => buildPriceRow(change, text));

  return [
    buildSection("visits", visitRows, report.visitCount),
    buildSection("calls", listCallRows(report, text)),
    buildSection("ads", adRows, report.adCount),
    buildSection("prices", priceRows, report.priceChangeCount),
    buildSection("signboards", signboardRows, report.signboardCount),
  ];
}

/** The text of the report, for both its screen and its document. */
export function describeOwnerReport({ report, property, member, text }) {
  const { t, formatNumber, formatNumericDate } = text;
  const stats = ["callCount", "visitCount", "sheetCount", "adCount"].map((field) => ({
    value: formatNumber(report[field]),
    label: t(`ownerReport.stats.${field}`, { count: report[field] }),
  }));
  const dates = { from: formatNumericDate(report.from), to: formatNumericDate(report.to) };

  return {
    title: t("ownerReport.documentTitle"),
    period: joinParts([
      property.owner && t("ownerReport.preparedFor", { name: property.owner.name }),
      t("ownerReport.period", dates),
    ]),
    location: joinParts([property.address, property.unitNumber, property.zone], ", "),
    listing: joinParts([
      text.formatTypeAndOperation(property),
      text.formatPrice(property),
      t(`common.propertyStatuses.${property.status}`),
    ]),
    stats,
    sections: listSections(report, text),
    footer: t("ownerReport.footer", { name: member.name, email: member.email }),
  };
}
