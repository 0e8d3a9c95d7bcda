import { useTranslation } from "react-i18next";

import { sumByCurrency } from "../../api/core/useCurrencyTotals";
import { useExpenses } from "../../api/expenses";
import BarChart from "../../components/charts/BarChart";
import AppText from "../../components/common/AppText";
import FigurePanel from "../../components/common/FigurePanel";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import { addPeriodMonths } from "../../utils/dates";
import { getCurrencyLabel } from "../../utils/money";

const MAX_BAR_COUNT = 6;

const sumAmounts = (totals) => sumByCurrency(totals, { amount: "amount" });

function CurrencyPanel({ total, categoryTotals, previousAmount, previousPeriod, label }) {
  const { t } = useTranslation();
  const { formatMoney, formatPattern, formatPercentage } = useFormatters();
  const sortedTotals = [...categoryTotals].sort((a, b) => b.amount - a.amount);
  const shownCount = sortedTotals.length > MAX_BAR_COUNT ? MAX_BAR_COUNT - 1 : MAX_BAR_COUNT;
  const rest = sumAmounts(sortedTotals.slice(shownCount)).map((sum) => ({
    ...sum,
    category: t("expenses.otherCategories"),
  }));
  const points = [...sortedTotals.slice(0, shownCount), ...rest].map(
    ({ category, amount }, index) => ({
      key: index,
      label: category,
      value: amount,
      text: formatMoney(amount, total.currency),
    }),
  );

  function describeChange() {
    const percentage = Math.round((total.amount / previousAmount - 1) * 100);
    const direction = percentage === 0 ? "same" : percentage > 0 ? "more" : "less";
    return t(`expenses.change.${direction}`, {
      percentage: formatPercentage(Math.abs(percentage)),
      month: formatPattern(`${previousPeriod}-01`, "MMMM"),
      amount: formatMoney(previousAmount, total.currency),
    });
  }

  return (
    <FigurePanel label={label} value={formatMoney(total.amount, total.currency)}>
      {previousAmount > 0 && (
        <AppText
          variant="label"
          color={total.amount > previousAmount ? "attentionText" : "primaryText"}
        >
          {describeChange()}
        </AppText>
      )}
      {points.length > 1 && <BarChart points={points} />}
    </FigurePanel>
  );
}

/** One panel for each currency of `totals`, the local one first. */
export default function MonthSummary({ period, category, totals }) {
  const { t } = useTranslation();
  const { localCurrency } = useAgency();
  const previousPeriod = addPeriodMonths(period, -1);
  const previousTotals = sumAmounts(useExpenses({ period: previousPeriod, category }).totals);
  const currencyTotals = sumAmounts(totals).sort(
    (a, b) => (b.currency === localCurrency) - (a.currency === localCurrency),
  );

  return currencyTotals.map((total) => {
    const hasCurrency = ({ currency }) => currency === total.currency;
    return (
      <CurrencyPanel
        key={total.currency}
        label={
          currencyTotals.length > 1
            ? t("expenses.totalIn", { currency: getCurrencyLabel(total.currency) })
            : t("expenses.total")
        }
        total={total}
        categoryTotals={totals.filter(hasCurrency)}
        previousAmount={previousTotals.find(hasCurrency)?.amount}
        previousPeriod={previousPeriod}
      />
    );
  });
}
