import { useListQuery } from "./core/useListQuery";

// A queued entry has only the ids that it belongs to, so a missing id is a mismatch.
function matchesFilters(entry, { clientId, propertyId }) {
  return clientId ? entry.clientId === clientId : entry.propertyId === propertyId;
}

/**
 * Takes `{ clientId }` or `{ propertyId }`.
 *
 * @returns {import("./types").ListQuery<"TimelineEventResponse">}
 */
export function useTimeline(filters) {
  return useListQuery({ resource: "timeline", url: "/timeline", filters, matchesFilters });
}
