import SummaryPanel from "../../../components/common/SummaryPanel";
import useTextContext from "../../../i18n/useTextContext";
import { roundDecimal } from "../../../utils/money";

function listQuoteItems(quote, { balance, waiveInterest, principalKey }, t) {
  const interest = waiveInterest ? 0 : quote.interest;
  const coveredAmount = roundDecimal(quote.rent + interest + quote.lineTotal - balance, 4);
  return [
    { label: t(principalKey), amount: quote.rent },
    { label: t("rentals.payment.interest", { count: quote.lateDayCount }), amount: interest },
    { label: t("rentals.charge.lines"), amount: quote.lineTotal },
    { label: t("rentals.payment.laterPayments"), amount: -coveredAmount },
  ].filter(({ amount }) => amount !== 0);
}

/** Without a quote, as offline, it shows only the balance. */
export default function QuotePanel({ charge, quote, balance, waiveInterest }) {
  const { t, formatMoney } = useTextContext();
  const principalKey = charge.kind === "rent" ? "rentals.charge.rent" : "rentals.charge.principal";
  const items = quote ? listQuoteItems(quote, { balance, waiveInterest, principalKey }, t) : [];
  const lines = [...items, { label: t("rentals.charge.balance"), amount: balance, isTotal: true }];
  return (
    <SummaryPanel
      lines={lines.map((line) => ({ ...line, value: formatMoney(line.amount, charge.currency) }))}
    />
  );
}
