import {
  describeCall,
  describeInquiry,
  describeSheetDelivery,
  describeVisit,
} from "./describeActivity";
import { LEASE_TIMELINE_KINDS } from "./describeLeaseActivity";
import { describePriceChange } from "./describePriceChange";
import { describeAppraisal, describeDealStage, describeSignMove } from "./describeSalesEvents";

/**
 * Each function takes a timeline entry and `{t, subject, ...formatters}`, and returns
 * `{icon, title, detail?, recordType?}`. With `recordType`, the row opens the record `refId`.
 * `subject` is "client" or "property": whose timeline shows the entry.
 */
const TIMELINE_KINDS = {
  ...LEASE_TIMELINE_KINDS,

  note: ({ details }) => ({ icon: "document-text-outline", title: details.text }),

  call: describeCall,

  inquiry: describeInquiry,

  visit: describeVisit,

  sheetSent: describeSheetDelivery,

  appraisal: describeAppraisal,

  dealStage: describeDealStage,

  signboardPlaced: describeSignMove,

  signboardRemoved: describeSignMove,

  clientCreated: (entry, { t }) => ({
    icon: "person-add-outline",
    title: t("timeline.clientCreated"),
  }),

  stageChange: ({ details }, { t }) => ({
    icon: "flag-outline",
    title: t("timeline.stageChange", { stage: t(`clients.stages.${details.stage}`) }),
  }),

  propertyCreated: (entry, { t }) => ({
    icon: "home-outline",
    title: t("timeline.propertyCreated"),
  }),

  statusChange: ({ details }, { t }) => ({
    icon: "swap-horizontal-outline",
    title: t("timeline.statusChange", { status: t(`common.propertyStatuses.${details.status}`) }),
  }),

  priceChange: ({ details }, context) => describePriceChange(details, context),
};

export function describeTimelineEntry(entry, context) {
  // A newer server may send a kind that this version of the app does not know.
  const description = TIMELINE_KINDS[entry.kind]?.(entry, context);
  return description ?? { icon: "time-outline", title: context.t("timeline.unknownKind") };
}
