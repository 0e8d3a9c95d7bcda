import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";
import { ZONES } from "./prefetchedLists";

const resource = "interests";

export const INTEREST_DEFAULTS = { types: [], zones: [], active: true };

function getParent({ clientId }) {
  return { resource: "clients", where: { id: clientId }, field: "interests" };
}

/** The zone names that the agency already uses, as strings. */
export function useZones() {
  return useListQuery(ZONES);
}

export function useCreateInterest() {
  return useQueuedWrite((values) =>
    buildCreate({ resource, values, preview: INTEREST_DEFAULTS, parent: getParent(values) }),
  );
}

export function useUpdateInterest() {
  return useQueuedWrite((interest, values) =>
    buildUpdate({ resource, record: interest, values, parent: getParent(interest) }),
  );
}

export function useDeleteInterest() {
  return useQueuedWrite((interest) =>
    buildDelete({ resource, record: interest, parent: getParent(interest) }),
  );
}
