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

/** Returns what the payment covered, as `{label, amount}`. */
export function listReceiptItems(receipt, context) {
  const { t } = context;
  const chargeTitle = formatChargeTitle({ ...receipt, kind: receipt.chargeKind }, context);
  const isRent = receipt.chargeKind === "rent";
  const lineTitles = new Set(receipt.lines.map((line) => formatLineTitle(line, t)));
  return [
    {
      label: isRent ? joinParts([t("rentals.charge.rent"), chargeTitle]) : chargeTitle,
      amount: receipt.rentAmount,
    },
    { label: t("rentals.charge.interest"), amount: receipt.interestAmount },
    { label: [...lineTitles].join(", "), amount: receipt.lineAmount },
  ].filter(({ amount }) => amount > 0);
}

/** Returns the remaining balance, the waived interest and the exchange rate, as sentences. */
export function listReceiptNotes(receipt, { t, formatMoney }) {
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
  const statement = t("rentals.receipt.statement", {
    tenant: joinParts([receipt.tenantName, receipt.tenantTaxId && `(${receipt.tenantTaxId})`], " "),
    owner: receipt.ownerName,
    address: formatLeaseAddress(receipt),
    period: formatPeriod(receipt.period),
  });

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
        <div>${t("rentals.receipt.received")}</div>
        <div class="figure">${formatMoney(receipt.settledAmount, receipt.settlementCurrency)}</div>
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
        [[t("rentals.total"), formatAmount(receipt.amount)]],
      )}
      <h2>${t("rentals.fields.notes")}</h2>
      ${listReceiptNotes(receipt, context).map((note) => html`<p>${note}</p>`)}
      ${renderSignature(receipt.memberName, agency.name)}`,
    footer: t("rentals.receipt.notInvoice"),
  });
}
