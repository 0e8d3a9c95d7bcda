import { insertRecord, mergeRecords, removeRecords } from "../offline/effects";
import { matchesSearchQuery } from "../utils/matchesSearchQuery";
import { matchesEqualFilters } from "./core/listOverlay";
import { useCompactListFallback, useCompactRecordFallback } from "./core/useCompactFallback";
import { useCompactRecord } from "./core/useCompactRecord";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildCreateBody, buildDelete, buildUpdate } from "./core/writes";
import { INTEREST_DEFAULTS } from "./interests";
import { COMPACT_CLIENTS } from "./prefetchedLists";

const resource = "clients";

const CLIENT_DEFAULTS = { phones: [], roles: [], stage: "new", interests: [], propertyCount: 0 };

export function matchesClientSearch({ name, email, phones }, query) {
  return matchesSearchQuery([name, email, ...phones], query);
}

function matchesFilters(client, { q, role, operation, type, ...filters }) {
  const matchesInterest = (interest) =>
    interest.active &&
    (!operation || interest.operation === operation) &&
    (!type || interest.types.length === 0 || interest.types.includes(type));
  return (
    matchesEqualFilters(client, filters) &&
    matchesClientSearch(client, q) &&
    (!role || client.roles.includes(role)) &&
    (!(operation || type) || client.interests.some(matchesInterest))
  );
}

/** @returns {import("./types").ListQuery<"ClientResponse">} */
export function useClients(filters, { enabled } = {}) {
  return useListQuery({ resource, url: "/clients", filters, enabled, matchesFilters });
}

/** Like `useClients`, but offline it also searches the compact list, whose items lack fields. */
export function useClientsWithFallback(filters) {
  return useCompactListFallback(useClients(filters), {
    list: COMPACT_CLIENTS,
    filters,
    matchesFilters,
  });
}

export function useCompactClients() {
  return useListQuery(COMPACT_CLIENTS);
}

/** The name and contact data of a referenced client, also offline; undefined while unknown. */
export function useCompactClient(id) {
  return useCompactRecord(COMPACT_CLIENTS, id);
}

/** @returns {import("./types").RecordQuery<"ClientResponse">} */
export function useClient(id) {
  return useRecordQuery({ resource, id, listDefaults: CLIENT_DEFAULTS });
}

/** Like `useClient`, with `compactRecord` when that is all that the phone has offline. */
export function useClientWithFallback(id) {
  const query = useClient(id);
  return {
    ...query,
    compactRecord: useCompactRecordFallback(query, { list: COMPACT_CLIENTS, id }),
  };
}

/** Other clients with one of these phones or this e-mail address. */
export function useDuplicateClients({ phones = [], email, excludeId }) {
  const phone = phones.filter(Boolean);
  return useListQuery({
    resource: "duplicateClients",
    url: "/clients/duplicates",
    filters: { phone, email, excludeId },
    enabled: phone.length > 0 || Boolean(email),
    persist: false,
  });
}

export function useCreateClient() {
  return useQueuedWrite(({ interests: interestValues = [], ...values }) => {
    const { id } = buildCreateBody(values);
    const interests = interestValues.map(buildCreateBody);
    const previews = interests.map((item) => ({ ...INTEREST_DEFAULTS, ...item, clientId: id }));
    return buildCreate({
      resource,
      values: { ...values, id, interests },
      label: values.name,
      sendsEventTime: true,
      preview: CLIENT_DEFAULTS,
      effects: [
        mergeRecords(resource, { id }, { interests: previews }),
        ...previews.map((interest) => insertRecord("interests", interest)),
        mergeRecords("today", {}, { hasClients: true }),
      ],
    });
  });
}

/** `client` is the record as it was when the form opened. */
export function useUpdateClient() {
  return useQueuedWrite((client, values) =>
    buildUpdate({ resource, record: client, values, label: client.name, sendsEventTime: true }),
  );
}

export function useDeleteClient() {
  return useQueuedWrite((client) =>
    buildDelete({
      resource,
      record: client,
      label: client.name,
      effects: [removeRecords("matches", { clientId: client.id })],
    }),
  );
}
