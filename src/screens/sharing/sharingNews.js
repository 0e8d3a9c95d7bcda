const icon = "git-network-outline";

export const SHARING_NEWS_KINDS = {
  partnershipRequest: ({ details }, { t }) => ({
    icon,
    tone: "attention",
    title: t("sharing.news.request"),
    detail: details.agencyName,
  }),

  partnershipAccepted: ({ details }, { t }) => ({
    icon,
    title: t("sharing.news.accepted"),
    detail: details.agencyName,
  }),

  shareReceived: ({ details: { agencyName, propertyCount } }, { t, formatCount }) => ({
    icon,
    title: propertyCount
      ? t("sharing.news.properties", { count: propertyCount, total: formatCount(propertyCount) })
      : t("sharing.news.property"),
    detail: agencyName,
  }),
};
