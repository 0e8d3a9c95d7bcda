import { LEASE_NEWS_KINDS } from "../../components/records/describeLeaseActivity";
import { describePriceChange } from "../../components/records/describePriceChange";
import { joinParts } from "../../utils/text";
import { describeImportNews } from "../imports/importText";
import { SHARING_NEWS_KINDS } from "../sharing/sharingNews";

/**
 * Each function takes a news entry and `{t, ...formatters}`, and returns
 * `{icon, tone?, title, detail, hidesTime?}`. `hidesTime` is for a detail that fills the line. The
 * row opens the record of `refType` and `refId`, or a `destination` (arguments of `navigate`).
 */
const NEWS_KINDS = {
  ...LEASE_NEWS_KINDS,

  newProperty: ({ details }, { t, formatMoney }) => ({
    icon: "home-outline",
    title: t("news.newProperty", { address: details.address }),
    detail: joinParts([
      t(`common.operations.${details.operation}`),
      details.price != null && formatMoney(details.price, details.currency),
    ]),
  }),

  priceChange({ details }, context) {
    const description = describePriceChange(details, context);
    return {
      ...description,
      hidesTime: true,
      detail: joinParts([details.address, description.detail]),
    };
  },

  inquiry: ({ details }, { t }) => ({
    icon: "globe-outline",
    tone: "attention",
    title: t("website.inquiry.news", { name: details.clientName }),
    detail: details.address,
  }),

  ...SHARING_NEWS_KINDS,

  newMatch: ({ refType, details }, { t }) => ({
    icon: "sparkles-outline",
    title: t(`news.newMatch.${refType}`, { count: details.matchCount }),
    detail: details.address ?? details.clientName,
  }),
};

export function describeNewsEntry(entry, context) {
  if (entry.refType === "import") return describeImportNews(entry, context);
  // A newer server may send a kind that this version of the app does not know.
  const description = NEWS_KINDS[entry.kind]?.(entry, context);
  return description ?? { icon: "notifications-outline", title: context.t("news.unknownKind") };
}
