import { useNavigation } from "@react-navigation/native";

import AppText from "../../../components/common/AppText";
import ListRow from "../../../components/common/ListRow";
import useTextContext from "../../../i18n/useTextContext";
import { formatChargeTitle } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import { CHARGE_STATUS_STYLES } from "./chargeStatuses";

export default function ChargeRow({ charge }) {
  const context = useTextContext();
  const { t, formatMoney, formatDay } = context;
  const navigation = useNavigation();
  const { icon, tone, color } = CHARGE_STATUS_STYLES[charge.status];
  const isPartlyPaid = charge.balance > 0 && charge.balance !== charge.amount;
  return (
    <ListRow
      icon={icon}
      tone={charge.status === "paid" ? "primary" : tone}
      title={formatChargeTitle(charge, context)}
      subtitle={joinParts([
        charge.status === "pending"
          ? t("rentals.charge.due", { date: formatDay(charge.dueOn) })
          : t(`rentals.chargeStatuses.${charge.status}`),
        isPartlyPaid &&
          t("rentals.grid.remaining", { amount: formatMoney(charge.balance, charge.currency) }),
        charge.isAdjustmentPending && t("rentals.charge.adjustmentPending"),
      ])}
      subtitleColor={["overdue", "partial"].includes(charge.status) ? color : "secondaryText"}
      titleAccessory={
        <AppText bold tabular>
          {formatMoney(charge.amount, charge.currency)}
        </AppText>
      }
      isPending={charge.isPending}
      onPress={() => navigation.navigate("ChargeDetail", { chargeId: charge.id })}
    />
  );
}
