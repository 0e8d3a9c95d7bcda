import { colors } from "../styles/theme";
import { formatPricePerM2, getAreaField, getMeanPricePerM2 } from "../utils/appraisals";
import { joinParts } from "../utils/text";
import { html } from "./html";
import { renderDocument, renderSignature, renderTable } from "./layout";

const styles = `
  .bar { width: 56pt; height: 5pt; margin-top: 5pt; border-radius: 3pt; background: ${colors.divider}; }
  .bar div { height: 100%; border-radius: 3pt; background: ${colors.primary}; }
  .factors { display: flex; gap: 8pt; margin-top: 8pt; break-inside: avoid; }
  .factors div { flex: 1; padding: 8pt 10pt; border: 0.5pt solid ${colors.primaryMuted}; border-radius: 6pt; }
  .factors strong { display: block; font-size: 13pt; }
`;

/** The factors of the suggested value, as `{label, value}` lines. `text` is `{t, ...formatters}`. */
export function describeCalculation(appraisal, property, text) {
  const { t, formatMoney, formatNumber, formatPercentage } = text;
  const { comparables, currency, areaM2, adjustmentPct } = appraisal;
  return [
    {
      label: t("appraisals.meanPrice"),
      value: formatPricePerM2(getMeanPricePerM2(comparables), currency, formatMoney),
    },
    { label: t(`appraisals.areas.${getAreaField(property)}`), value: `${formatNumber(areaM2)} m²` },
    {
      label: t("appraisals.fields.adjustment"),
      value: `${adjustmentPct > 0 ? "+" : ""}${formatPercentage(adjustmentPct)}`,
    },
  ];
}

function renderComparables({ comparables, currency }, { t, formatMoney, formatNumber }) {
  const maxRatio = Math.max(...comparables.map(({ price, m2 }) => price / m2));
  const columns = [
    { label: t("appraisals.fields.address") },
    { label: t("appraisals.fields.price"), isNumber: true },
    { label: t("appraisals.report.area"), isNumber: true },
    { label: t("appraisals.report.ratio"), isNumber: true },
    { label: "" },
  ];
  const rows = comparables.map(({ address, price, m2, isClosingPrice }, index) => [
    html`${address ?? t("appraisals.comparableNumber", { number: index + 1 })}
    ${isClosingPrice && html`<span class="muted">· ${t("appraisals.closingPrice")}</span>`}`,
    formatMoney(price, currency),
    `${formatNumber(m2)} m²`,
    formatPricePerM2(price / m2, currency, formatMoney),
    html`<div class="bar"><div style="width: ${(100 * price) / m2 / maxRatio}%"></div></div>`,
  ]);
  return renderTable(columns, rows);
}

function describeProperty(property, { t }) {
  return joinParts([
    t(`properties.typeAndOperation.${property.operation}`, {
      type: t(`common.propertyTypes.${property.type}`),
    }),
    property.rooms && t("properties.roomCount", { value: property.rooms }),
    property.owner && t("appraisals.report.owner", { name: property.owner.name }),
  ]);
}

/** The report that the agency hands to the property's owner. */
export function renderAppraisalReport({ appraisal, property, agency, apiUrl }, text) {
  const { t, formatMoney, formatNumericDate } = text;
  const value = formatMoney(appraisal.suggestedValue, appraisal.currency);
  const factors = describeCalculation(appraisal, property, text);
  const factorCells = factors.map(
    (factor) =>
      html`<div><span class="muted">${factor.label}</span><strong>${factor.value}</strong></div>`,
  );

  return renderDocument({
    agency,
    apiUrl,
    styles,
    title: t("appraisals.report.title"),
    subtitle: joinParts([property.address, property.unitNumber, property.zone], ", "),
    footer: t("appraisals.report.disclaimer"),
    body: html`<p>${describeProperty(property, text)}</p>
      <div class="panel">
        ${t("appraisals.report.valueOn", { date: formatNumericDate(appraisal.date) })}
        <div class="figure">${value}</div>
      </div>
      <h2>${t("appraisals.comparables")}</h2>
      ${renderComparables(appraisal, text)}
      <h2>${t("appraisals.report.calculation")}</h2>
      <p>${t("appraisals.report.method")}</p>
      <div class="factors">${factorCells}</div>
      ${
        appraisal.notes &&
        html`<h2>${t("appraisals.fields.notes")}</h2>
          <p class="multiline">${appraisal.notes}</p>`
      }
      ${renderSignature(appraisal.memberName, agency.name)}`,
  });
}
