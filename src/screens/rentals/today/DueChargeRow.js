import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import useTextContext from "../../../i18n/useTextContext";
import { formatLeaseAddress } from "../../../utils/rentals";
import { joinParts } from "../../../utils/text";
import useTenantMessages from "../useTenantMessages";

function DueChargeRow({ charge }) {
  const { t, formatMoney, formatDate } = useTextContext();
  const navigation = useNavigation();
  const { sendChargeReminder } = useTenantMessages();
  const isOverdue = charge.status === "overdue";
  const dueText = isOverdue
    ? t("rentals.charge.overdueSince", { date: formatDate(charge.dueOn) })
    : t("rentals.today.dueToday");

  return (
    <ListRow
      icon="key-outline"
      tone={isOverdue ? "error" : "attention"}
      title={formatLeaseAddress(charge)}
      subtitle={
        charge.balance > 0
          ? joinParts([formatMoney(charge.balance, charge.currency), dueText])
          : t("rentals.chargeStatuses.paid")
      }
      subtitleColor={isOverdue ? "error" : "secondaryText"}
      isPending={charge.isPending}
      onPress={() => navigation.navigate("ChargeDetail", { chargeId: charge.id })}
      action={
        isOverdue && (
          <IconButton
            icon="logo-whatsapp"
            tone="primary"
            label={t("rentals.today.remind", { name: charge.tenantName })}
            onPress={() => sendChargeReminder(charge)}
          />
        )
      }
    />
  );
}

export default memo(DueChargeRow);
