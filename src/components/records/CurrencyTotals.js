import useFormatters from "../../i18n/useFormatters";
import { getCurrencyLabel } from "../../utils/money";
import SummaryPanel from "../common/SummaryPanel";

/** One line for each `{currency, amount}` of `totals`: currencies are never added together. */
export default function CurrencyTotals({ label, totals }) {
  const { formatMoney } = useFormatters();
  const lines = totals
    .filter(({ amount }) => amount > 0)
    .map(({ currency, amount }, index, shownTotals) => ({
      label: shownTotals.length > 1 ? `${label} · ${getCurrencyLabel(currency)}` : label,
      value: formatMoney(amount, currency),
    }));
  return lines.length > 0 ? <SummaryPanel lines={lines} /> : null;
}
