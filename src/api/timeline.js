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

/** The entry that the server will record for a queued call or visit, which shares its id. */
export function buildTimelineEntry(record, { kind, at, details }) {
  const { id, clientId, propertyId, clientName, propertyAddress, memberName } = record;
  const names = { clientName, propertyAddress, memberName };
  return { id, refId: id, kind, at, details, clientId, propertyId, ...names };
}
