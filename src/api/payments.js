import { mergeRecords } from "../offline/effects";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite, useQueuedWrite } from "./core/useWrite";
import { buildCommand, buildCreate } from "./core/writes";

const resource = "payments";

/** @returns {import("./types").ListQuery<"PaymentResponse">} */
export function usePayments(filters) {
  return useListQuery({ resource, url: "/payments", filters });
}

/**
 * Its own resource name keeps a queued payment from passing for a receipt.
 *
 * @returns {import("./types").RecordQuery<"ReceiptResponse">}
 */
export function useReceipt(paymentId) {
  return useRecordQuery({ resource: "receipts", id: paymentId, url: `/payments/${paymentId}` });
}

/** `remainingBalance` is displayed on the charge until the server answers. */
export function useCreatePayment() {
  return useQueuedWrite((charge, values, remainingBalance) => {
    const { id: chargeId, leaseId, period, currency } = charge;
    const unpaidStatus = charge.status === "overdue" ? "overdue" : "partial";
    const status = remainingBalance > 0 ? unpaidStatus : "paid";
    const gridRow = { resource: "chargeGrid", where: { id: leaseId }, field: "charges" };
    return buildCreate({
      resource,
      values: { ...values, chargeId },
      label: charge.propertyAddress,
      preview: { leaseId, period, currency },
      effects: [
        mergeRecords("charges", { id: chargeId }, { status, balance: remainingBalance }, gridRow),
        mergeRecords("leases", { id: leaseId }, {}),
      ],
    });
  });
}

export function useVoidPayment() {
  return useQueuedWrite((receipt, reason) => {
    const preview = { voidedAt: new Date().toISOString(), voidReason: reason };
    return buildCommand({
      resource,
      record: receipt,
      command: "void",
      body: { reason },
      label: receipt.propertyAddress,
      preview,
      effects: [mergeRecords("receipts", { id: receipt.id }, preview)],
    });
  });
}

/** Online only, because `amount` must still be the lease's credit when the server records it. */
export function useCreateRefund() {
  return useOnlineWrite((lease, values) => ({
    method: "POST",
    url: "/refunds",
    data: { ...values, leaseId: lease.id, amount: lease.refundableCredit },
  }));
}
