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
export const ZONES = { resource: "zones", url: "/zones", isPinned: true };

/** Fetched without being displayed, so that forms work offline on their first use. */
export const PREFETCHED_LISTS = [COMPACT_CLIENTS, COMPACT_PROPERTIES, MEMBERS, ZONES];
