import { joinParts } from "../../utils/text";

function describeLeaseEvent(icon, titleKey) {
  return ({ details }, { t, formatDate }) => ({
    icon,
    title: t(titleKey, { date: formatDate(details.date) }),
    detail: details.address,
    recordType: "lease",
  });
}

export const LEASE_TIMELINE_KINDS = {
  leaseStarted: describeLeaseEvent("key-outline", "rentals.activity.started"),
  leaseEnded: describeLeaseEvent("flag-outline", "rentals.activity.ended"),
};

export const LEASE_NEWS_KINDS = {
  leaseEnding: describeLeaseEvent("hourglass-outline", "rentals.activity.ending"),
  rentAdjustment: describeLeaseEvent("trending-up-outline", "rentals.activity.adjustment"),
  rentDue: ({ details }, { t, formatMoney, formatDate }) => ({
    icon: "key-outline",
    tone: "attention",
    title: t("rentals.activity.rentDue", { date: formatDate(details.date) }),
    detail: joinParts([details.address, formatMoney(details.amount, details.currency)]),
    hidesTime: true,
  }),
};
