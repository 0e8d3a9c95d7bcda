function defineCompactList(resource) {
  return { resource, url: `/${resource}/compact`, isPinned: true };
}

export const COMPACT_CLIENTS = defineCompactList("clients");
export const COMPACT_PROPERTIES = defineCompactList("properties");
export const MEMBERS = {
  resource: "members",
  url: "/members",
  filters: { limit: 200 },
  isPinned: true,
};
export const SIGNBOARD_STOCK = {
  resource: "signboards",
  url: "/signboards",
  filters: { limit: 200 },
  isPinned: true,
  permission: "sales",
};
export const OPEN_DEALS = {
  resource: "deals",
  url: "/deals",
  filters: { isOpen: true, limit: 200 },
  permission: "sales",
};
export const UPCOMING_AGENDA = { resource: "agenda", url: "/agenda/upcoming", isPinned: true };
export const ZONES = { resource: "zones", url: "/zones", isPinned: true };

// "static" fetches a tab's first page only if the cache lacks it; the tab itself refreshes it.
const TAB_LISTS = ["properties", "clients"].map((resource) => ({
  resource,
  url: `/${resource}`,
  staleTime: "static",
}));

/** Fetched without being displayed, so that forms and tabs work offline on their first use. */
export const PREFETCHED_LISTS = [
  COMPACT_CLIENTS,
  COMPACT_PROPERTIES,
  MEMBERS,
  OPEN_DEALS,
  SIGNBOARD_STOCK,
  UPCOMING_AGENDA,
  ZONES,
  ...TAB_LISTS,
];
