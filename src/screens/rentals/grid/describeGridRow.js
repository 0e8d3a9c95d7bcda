import { joinParts } from "../../../utils/text";

const STATUSES_BY_URGENCY = ["overdue", "partial", "pending", "paid"];
const ADJUSTMENT_HINT_DAY_COUNT = 62;

function sumBalances(charges) {
  return charges.reduce((total, charge) => total + charge.balance, 0);
}

/** A month can also hold a penalty or an opening debt; its cell stands for the most urgent one. */
export function findCellCharge(row, period) {
  const getUrgency = (charge) => STATUSES_BY_URGENCY.indexOf(charge.status);
  const charges = row.charges.filter((charge) => charge.period === period);
  return charges.sort((a, b) => getUrgency(a) - getUrgency(b))[0];
}

/** Returns `{text, color}`. It reads the row's charges, which include queued payments. */
export function describeGridRow(row, context) {
  const { t, formatMoney, formatDay, formatPattern, getDayOffset } = context;
  const formatAmount = (amount) => formatMoney(amount, row.currency);

  const overdueCharges = row.charges.filter(({ status }) => status === "overdue");
  if (overdueCharges.length > 0) {
    const amount = formatAmount(sumBalances(overdueCharges));
    return { text: t("rentals.grid.owes", { amount }), color: "error" };
  }

  const charge = row.charges.find(({ balance }) => balance > 0);
  if (charge?.status === "partial") {
    const amount = formatAmount(charge.balance);
    return { text: t("rentals.grid.remaining", { amount }), color: "attentionText" };
  }
  if (charge) {
    const dueText = t("rentals.charge.due", { date: formatDay(charge.dueOn) });
    return { text: joinParts([dueText, formatAmount(charge.balance)]) };
  }

  if (row.status === "ended") return { text: t("rentals.leaseStatuses.ended") };
  if (row.nextAdjustmentOn && getDayOffset(row.nextAdjustmentOn) <= ADJUSTMENT_HINT_DAY_COUNT) {
    const values = { month: formatPattern(row.nextAdjustmentOn, "MMMM"), index: row.indexName };
    return {
      text: t(row.indexName ? "rentals.grid.adjustsByIndex" : "rentals.grid.adjusts", values),
    };
  }
  return { text: t("rentals.grid.upToDate") };
}
