import { View } from "react-native";

import AppText from "../../../components/common/AppText";
import FigurePanel from "../../../components/common/FigurePanel";
import ProgressBar from "../../../components/common/ProgressBar";
import StatRow from "../../../components/common/StatRow";
import useTextContext from "../../../i18n/useTextContext";
import { useAgency } from "../../../stores/session";
import { toPeriod } from "../../../utils/dates";
import { joinParts } from "../../../utils/text";
import { CHARGE_STATUS_STYLES } from "../charges/chargeStatuses";

const STATUSES = ["paid", "partial", "overdue", "pending"];

/** Pressing a count filters the grid by that status. */
export default function MonthPanel({ period, query, onSelectStatus }) {
  const { t, formatMoney, formatPeriod, getToday } = useTextContext();
  const { defaultRentCurrency } = useAgency();
  const label =
    period === toPeriod(getToday())
      ? t("rentals.grid.collectedThisMonth")
      : t("rentals.grid.collectedIn", { period: formatPeriod(period) });

  // The grid below reports a failure, with its retry button.
  if (!query.data) return <FigurePanel label={label} value="—" color="secondaryText" />;

  const emptyTotal = { currency: defaultRentCurrency, amount: 0, collected: 0, outstanding: 0 };
  const [total = emptyTotal, ...otherTotals] = query.data.totals;
  const formatField = (item, field) => formatMoney(item[field], item.currency);
  const stats = STATUSES.map((status) => {
    const count = query.data[`${status}Count`];
    return {
      value: count,
      label: t(`rentals.grid.counts.${status}`, { count }),
      color: count > 0 && status !== "paid" ? CHARGE_STATUS_STYLES[status].color : "text",
      onPress: () => onSelectStatus(status),
    };
  });
  const outstandingTexts = query.data.totals
    .filter(({ outstanding }) => outstanding > 0)
    .map((item) => formatField(item, "outstanding"));

  return (
    <FigurePanel
      label={label}
      value={formatField(total, "collected")}
      note={t("rentals.grid.outOf", { amount: formatField(total, "amount") })}
      color="primary"
    >
      <ProgressBar progress={total.amount > 0 ? total.collected / total.amount : 0} />
      {(otherTotals.length > 0 || outstandingTexts.length > 0) && (
        <View>
          {otherTotals.map((item) => (
            <AppText key={item.currency} variant="caption" color="secondaryText">
              {t("rentals.grid.otherCurrency", {
                collected: formatField(item, "collected"),
                amount: formatField(item, "amount"),
              })}
            </AppText>
          ))}
          {outstandingTexts.length > 0 && (
            <AppText variant="caption" color="secondaryText">
              {t("rentals.grid.outstanding", { amounts: joinParts(outstandingTexts) })}
            </AppText>
          )}
        </View>
      )}
      <StatRow stats={stats} />
    </FigurePanel>
  );
}
