import { formatDocumentNumber, formatLeaseAddress } from "../utils/rentals";
import { joinParts } from "../utils/text";
import { html } from "./html";
import { renderDocument, renderSignature, renderTable } from "./layout";

const AMOUNT_FIELDS = ["collected", "commission", "net", "deductionTotal", "payout"];

export function getStatementTitle(statement, t) {
  return t("rentals.statement.title", { number: formatDocumentNumber(statement.number) });
}

/** A settlement with a negative collection holds a refund, or a payment voided after its issue. */
export function formatSettlementCaption(settlement, { t, formatPeriod }) {
  return joinParts([
    formatPeriod(settlement.period),
    settlement.tenantName,
    settlement.collected < 0 && t("rentals.statement.reversal"),
  ]);
}

function renderSettlements(statement, context) {
  const { t, formatMoney } = context;
  const formatAmounts = (record) =>
    AMOUNT_FIELDS.map((field) => formatMoney(record[field], statement.currency));
  return renderTable(
    [
      { label: t("rentals.fields.property") },
      ...AMOUNT_FIELDS.map((field) => ({ label: t(`rentals.statement.${field}`), isNumber: true })),
    ],
    statement.settlements.map((settlement) => [
      html`${formatLeaseAddress(settlement)}
        <div class="muted">${formatSettlementCaption(settlement, context)}</div>`,
      ...formatAmounts(settlement),
    ]),
    [[t("rentals.total"), ...formatAmounts(statement)]],
  );
}

function renderDeductions(statement, { t, formatMoney }) {
  const rows = statement.settlements.flatMap((settlement) =>
    settlement.deductions.map(({ concept, amount }) => [
      formatLeaseAddress(settlement),
      concept,
      formatMoney(amount, statement.currency),
    ]),
  );
  const columns = [
    { label: t("rentals.fields.property") },
    { label: t("rentals.fields.concept") },
    { label: t("rentals.fields.amount"), isNumber: true },
  ];
  if (rows.length === 0) return null;
  return html`<h2>${t("rentals.statement.deductionTotal")}</h2>
    ${renderTable(columns, rows)}`;
}

export function renderOwnerStatement(statement, context) {
  const { t, agency, apiUrl, formatMoney, formatNumericDate } = context;
  const payoutNote =
    statement.paidOn &&
    joinParts([
      t("rentals.statement.paidOn", { date: formatNumericDate(statement.paidOn) }),
      t(`rentals.methods.${statement.method}`),
    ]);
  return renderDocument({
    agency,
    apiUrl,
    title: getStatementTitle(statement, t),
    subtitle: joinParts([
      statement.owner.name,
      t("rentals.statement.issuedOn", { date: formatNumericDate(statement.issuedOn) }),
    ]),
    styles: "table { font-size: 9pt; }",
    body: html`<div class="panel">
        <div>${t("rentals.statement.ownerTotal")}</div>
        <div class="figure">${formatMoney(statement.payout, statement.currency)}</div>
        <div>${payoutNote}</div>
      </div>
      <h2>${t("rentals.statement.byLease")}</h2>
      ${renderSettlements(statement, context)} ${renderDeductions(statement, context)}
      ${renderSignature(statement.owner.name, t("rentals.statement.signature"))}`,
    footer: t("rentals.receipt.notInvoice"),
  });
}
