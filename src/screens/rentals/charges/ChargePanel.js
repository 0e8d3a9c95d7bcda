import { useNavigation } from "@react-navigation/native";

import AppText from "../../../components/common/AppText";
import FigurePanel from "../../../components/common/FigurePanel";
import Notice from "../../../components/common/Notice";
import SummaryPanel from "../../../components/common/SummaryPanel";
import useTextContext from "../../../i18n/useTextContext";
import { joinParts } from "../../../utils/text";
import { CHARGE_STATUS_STYLES } from "./chargeStatuses";

export default function ChargePanel({ charge }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const navigation = useNavigation();
  const formatAmount = (amount) => formatMoney(amount, charge.currency);
  const lines = [
    [charge.kind === "rent" ? "rentals.charge.rent" : "rentals.charge.principal", charge.rent],
    ["rentals.charge.carriedAdjustment", charge.carriedAdjustment],
    ["rentals.charge.interest", charge.interest],
    ["rentals.charge.lines", charge.lineTotal],
    ["rentals.chargeStatuses.paid", -charge.paid],
  ]
    .filter(([, amount]) => amount !== 0)
    .map(([key, amount]) => ({ label: t(key), value: formatAmount(amount) }));

  return (
    <FigurePanel
      label={t("rentals.charge.balance")}
      value={formatAmount(charge.balance)}
      note={joinParts([
        t(charge.isPending ? "rentals.charge.unsent" : `rentals.chargeStatuses.${charge.status}`),
        t("rentals.charge.dueDate", { date: formatDate(charge.dueOn) }),
      ])}
      color={CHARGE_STATUS_STYLES[charge.status].color}
    >
      <SummaryPanel lines={lines} />
      {charge.status === "overdue" && charge.dailyLateInterestPct > 0 && (
        <AppText variant="caption" color="secondaryText">
          {t("rentals.charge.interestNote")}
        </AppText>
      )}
      {charge.isAdjustmentPending && (
        <Notice
          message={t("rentals.charge.adjustmentPendingNote")}
          actionLabel={t("rentals.indexes.enter")}
          onAction={() => navigation.navigate("IndexValues")}
        />
      )}
      {Boolean(charge.adjustmentDifference) && (
        <Notice
          tone="primary"
          icon="trending-up-outline"
          message={t("rentals.charge.differenceNote", {
            amount: formatAmount(charge.adjustmentDifference),
          })}
        />
      )}
    </FigurePanel>
  );
}
