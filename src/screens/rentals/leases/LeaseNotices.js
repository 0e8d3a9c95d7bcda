import { useState } from "react";

import { useRefundDeposit } from "../../../api/leases";
import { useChangePropertyStatus } from "../../../api/properties";
import Notice from "../../../components/common/Notice";
import useAction from "../../../components/modals/useAction";
import useTextContext from "../../../i18n/useTextContext";
import RefundSheet from "../payments/RefundSheet";

/** What is left to do about a lease: an unsent change, its end, its deposit, its property. */
export default function LeaseNotices({ lease }) {
  const { t, formatMoney, formatDate, getToday } = useTextContext();
  const refundDeposit = useRefundDeposit();
  const changePropertyStatus = useChangePropertyStatus();
  const [isRefunding, setIsRefunding] = useState(false);
  const isActive = lease.status === "active";
  const hasDepositToRefund =
    lease.status === "ended" && lease.deposit > 0 && !lease.depositRefundedOn && !lease.isRenewed;
  const deposit = hasDepositToRefund && formatMoney(lease.deposit, lease.depositCurrency);

  const [confirmRefund] = useAction(() => refundDeposit(lease, getToday()), {
    confirmation: { title: t("rentals.end.refundTitle", { amount: deposit }) },
    successMessage: t("common.saved"),
  });
  const [relistProperty] = useAction(
    () =>
      changePropertyStatus({ id: lease.propertyId, address: lease.propertyAddress }, "available"),
    { successMessage: t("rentals.end.relisted") },
  );

  return (
    <>
      {lease.isPending && (
        <Notice tone="neutral" icon="cloud-upload-outline" message={t("rentals.unsentNotice")} />
      )}
      {isActive && lease.endedOn && (
        <Notice message={t("rentals.end.scheduled", { date: formatDate(lease.endedOn) })} />
      )}
      {isActive && !lease.endedOn && lease.end < getToday() && (
        <Notice message={t("rentals.end.expired", { date: formatDate(lease.end) })} />
      )}
      {hasDepositToRefund && (
        <Notice
          icon="wallet-outline"
          message={t("rentals.end.depositNotice", { amount: deposit })}
          actionLabel={t("rentals.end.refunded")}
          onAction={confirmRefund}
        />
      )}
      {lease.canRelistProperty && (
        <Notice
          tone="primary"
          icon="home-outline"
          message={t("rentals.end.relistNotice")}
          actionLabel={t("rentals.end.relist")}
          onAction={relistProperty}
        />
      )}
      {Boolean(lease.unbilledAdjustment) && (
        <Notice
          tone="primary"
          icon="trending-up-outline"
          message={t(
            lease.unbilledAdjustment > 0 ? "rentals.detail.unbilled" : "rentals.detail.credit",
            { amount: formatMoney(Math.abs(lease.unbilledAdjustment), lease.currency) },
          )}
          actionLabel={t("rentals.refund.action")}
          onAction={lease.refundableCredit > 0 ? () => setIsRefunding(true) : undefined}
        />
      )}
      {isRefunding && <RefundSheet lease={lease} onClose={() => setIsRefunding(false)} />}
    </>
  );
}
