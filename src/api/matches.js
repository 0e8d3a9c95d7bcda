import { mergeRecords, removeRecords } from "../offline/effects";
import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildUpdate, getChangedValues } from "./core/writes";

const resource = "matches";

/** @returns {import("./types").ListQuery<"MatchResponse">} */
export function useMatches(filters, { enabled } = {}) {
  return useListQuery({ resource, url: "/matches", filters, enabled });
}

export function useDismissMatch() {
  return useQueuedWrite((match) =>
    buildUpdate({
      resource,
      record: match,
      values: { dismissed: true },
      label: `${match.client.name} · ${match.property.address}`,
      effects: [removeRecords(resource, { id: match.id })],
    }),
  );
}

/** `scope` is `{ propertyId }`, `{ clientId }` or `{}`. Matches after `createdUntil` stay new. */
export function useMarkMatchesSeen() {
  return useQueuedWrite((scope, createdUntil) => {
    const filters = getChangedValues({}, scope);
    return {
      type: "matches.seen",
      recordId: "matches/seen",
      method: "POST",
      url: "/matches/seen",
      body: { ...filters, createdUntil },
      effects: [mergeRecords(resource, filters, { seen: true })],
      isSilent: true,
    };
  });
}
