import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import FigurePanel from "../../../components/common/FigurePanel";
import QuickActions from "../../../components/common/QuickActions";
import useTextContext from "../../../i18n/useTextContext";
import PaymentSheet from "../payments/PaymentSheet";
import useTenantMessages from "../useTenantMessages";

export default function AccountPanel({ lease, charges, onEnd }) {
  const { t, formatMoney } = useTextContext();
  const navigation = useNavigation();
  const { sendDebtReminder } = useTenantMessages();
  const [paymentCharge, setPaymentCharge] = useState(null);
  const formatAmount = (amount) => formatMoney(amount, lease.currency);
  const oldestUnpaidCharge = charges.findLast(({ balance }) => balance > 0);
  const isActive = lease.status === "active";
  const isOverdue = lease.overdueBalance > 0;

  const actions = [
    oldestUnpaidCharge && {
      icon: "cash-outline",
      label: t("rentals.detail.collect"),
      onPress: () => setPaymentCharge(oldestUnpaidCharge),
    },
    isOverdue && {
      icon: "logo-whatsapp",
      label: t("rentals.remind"),
      onPress: () => sendDebtReminder(lease),
    },
    !lease.isRenewed &&
      !lease.isPartial && {
        icon: "refresh-outline",
        label: t("rentals.detail.renew"),
        onPress: () => navigation.push("LeaseForm", { renewedLeaseId: lease.id }),
      },
    isActive && { icon: "flag-outline", label: t("rentals.end.action"), onPress: onEnd },
  ];

  return (
    <FigurePanel
      label={t("rentals.detail.balance")}
      value={formatAmount(lease.balance)}
      note={
        isOverdue
          ? t("rentals.detail.overdue", { amount: formatAmount(lease.overdueBalance) })
          : !lease.isPartial &&
            t(lease.balance > 0 ? "rentals.chargeStatuses.pending" : "rentals.grid.upToDate")
      }
      color={isOverdue ? "error" : "primary"}
    >
      <QuickActions actions={actions} />
      {paymentCharge && (
        <PaymentSheet charge={paymentCharge} onClose={() => setPaymentCharge(null)} />
      )}
    </FigurePanel>
  );
}
