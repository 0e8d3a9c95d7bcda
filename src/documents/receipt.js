import { formatNumber, getCurrencyLabel } from "../utils/money";
import {
  formatChargeTitle,
  formatDocumentNumber,
  formatLeaseAddress,
  formatLineTitle,
} from "../utils/rentals";
import { joinParts } from "../utils/text";
import { html } from "./html";
import { renderDocument, renderSignature, renderTable } from "./layout";

export function isRefund(receipt) {
  return receipt.chargeKind === "refund";
}

/** Returns the money that changed hands, as `{label, value}`. A refund is stored as negative. */
export function getReceiptFigure(receipt, { t, formatMoney }) {
  return {
    label: t(isRefund(receipt) ? "rentals.refund.amount" : "rentals.receipt.received"),
    value: formatMoney(Math.abs(receipt.settledAmount), receipt.settlementCurrency),
  };
}

/** Returns what the payment covered, as `{label, amount}`. */
export function listReceiptItems(receipt, context) {
  const { t } = context;
  const chargeTitle = formatChargeTitle({ ...receipt, kind: receipt.chargeKind }, context);
  const isRent = receipt.chargeKind === "rent";
  const lineTitles = new Set(receipt.lines.map((line) => formatLineTitle(line, t)));
  return [
    {
      label: isRent ? joinParts([t("rentals.charge.rent"), chargeTitle]) : chargeTitle,
      amount: Math.abs(receipt.rentAmount),
    },
    { label: t("rentals.charge.interest"), amount: receipt.interestAmount },
    { label: [...lineTitles].join(", "), amount: receipt.lineAmount },
  ].filter(({ amount }) => amount > 0);
}

/** Returns the remaining balance, the waived interest and the exchange rate, as sentences. */
export function listReceiptNotes(receipt, { t, formatMoney }) {
  if (isRefund(receipt)) return [t("rentals.refund.note")];
  const { balanceAfter, waivedInterest, exchangeRate, currency } = receipt;
  return [
    exchangeRate &&
      t("rentals.receipt.rate", {
        unit: getCurrencyLabel(currency),
        rate: formatNumber(exchangeRate, 6),
        amount: formatMoney(receipt.settledAmount, receipt.settlementCurrency),
      }),
    waivedInterest > 0 &&
      t("rentals.receipt.waived", { amount: formatMoney(waivedInterest, currency) }),
    balanceAfter === 0 && !receipt.voidedAt
      ? t("rentals.receipt.paidInFull")
      : t("rentals.receipt.balance", { amount: formatMoney(balanceAfter, currency) }),
  ].filter(Boolean);
}

export function getReceiptTitle(receipt, t) {
  return t("rentals.receipt.title", { number: formatDocumentNumber(receipt.receiptNumber) });
}

export function renderReceipt(receipt, context) {
  const { t, agency, apiUrl, formatMoney, formatNumericDate, formatPeriod } = context;
  const formatAmount = (amount) => formatMoney(amount, receipt.currency);
  const title = getReceiptTitle(receipt, t);
  const figure = getReceiptFigure(receipt, context);
  const statement = t(
    isRefund(receipt) ? "rentals.refund.statement" : "rentals.receipt.statement",
    {
      tenant: joinParts(
        [receipt.tenantName, receipt.tenantTaxId && `(${receipt.tenantTaxId})`],
        " ",
      ),
      owner: receipt.ownerName,
      address: formatLeaseAddress(receipt),
      period: formatPeriod(receipt.period),
    },
  );
  const signature = isRefund(receipt)
    ? renderSignature(receipt.tenantName, t("rentals.statement.signature"))
    : renderSignature(receipt.memberName, agency.name);

  return renderDocument({
    agency,
    apiUrl,
    title: receipt.voidedAt ? joinParts([title, t("rentals.receipt.voidMark")]) : title,
    subtitle: joinParts([
      formatNumericDate(receipt.paidOn),
      t(`rentals.methods.${receipt.method}`),
    ]),
    body: html`${
        receipt.voidedAt &&
        html`<p>
          <strong>${t("rentals.receipt.voidNotice", { reason: receipt.voidReason })}</strong>
        </p>`
      }
      <div class="panel">
        <div>${figure.label}</div>
        <div class="figure">${figure.value}</div>
      </div>
      <p>${statement}</p>
      <h2>${t("rentals.receipt.breakdown")}</h2>
      ${renderTable(
        [
          { label: t("rentals.fields.concept") },
          { label: t("rentals.fields.amount"), isNumber: true },
        ],
        listReceiptItems(receipt, context).map(({ label, amount }) => [
          label,
          formatAmount(amount),
        ]),
        [[t("rentals.total"), formatAmount(Math.abs(receipt.amount))]],
      )}
      <h2>${t("rentals.fields.notes")}</h2>
      ${listReceiptNotes(receipt, context).map((note) => html`<p>${note}</p>`)} ${signature}`,
    footer: t("rentals.receipt.notInvoice"),
  });
}
