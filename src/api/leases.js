import { useListQuery } from "./core/useListQuery";
import { matchesEqualFilters } from "./core/listOverlay";
import { matchesSearchQuery } from "../utils/matchesSearchQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCommand, buildCreate, buildDelete, buildUpdate } from "./core/writes";

const resource = "leases";

// `isPartial` marks a lease that lacks the fields which only its detail has.
const LIST_DEFAULTS = { isPartial: true, missingValues: [] };

function matchesFilters(lease, { q, clientId, upcoming, ...filters }) {
  return (
    matchesEqualFilters(lease, filters) &&
    matchesSearchQuery([lease.propertyAddress, lease.tenantName], q) &&
    (!clientId || [lease.tenantClientId, lease.ownerClientId].includes(clientId)) &&
    (!upcoming || !lease.isPartial)
  );
}

/** @returns {import("./types").ListQuery<"LeaseSummary">} */
export function useLeases(filters) {
  return useListQuery({ resource, url: "/leases", filters, matchesFilters });
}

/** @returns {import("./types").RecordQuery<"LeaseDetail">} */
export function useLease(id) {
  return useRecordQuery({ resource, id, listDefaults: LIST_DEFAULTS });
}

/** @returns {import("./types").RecordQuery<"ScheduleResponse">} */
export function useLeaseSchedule(terms) {
  const url = "/leases/schedule";
  return useRecordQuery({ resource: "leaseSchedule", url, filters: terms, persist: false });
}

/** `subject` has the address and the tenant's name, displayed until the server answers. */
export function useCreateLease() {
  return useQueuedWrite((values, subject) =>
    buildCreate({
      resource,
      values,
      label: subject.propertyAddress,
      preview: {
        ...LIST_DEFAULTS,
        ...subject,
        effectiveEnd: values.end,
        currentRent: values.monthlyRent,
        balance: 0,
      },
    }),
  );
}

export function useUpdateLease() {
  return useQueuedWrite((lease, values) => {
    // A new property resets the owner on the server, unless the owner is sent too.
    const record =
      values.propertyId === lease.propertyId ? lease : { ...lease, ownerClientId: null };
    return buildUpdate({ resource, record, values, label: lease.propertyAddress });
  });
}

function buildLeaseCommand(lease, command, preview, body) {
  const label = lease.propertyAddress;
  return buildCommand({ resource, record: lease, command, preview, body, label });
}

export function useActivateLease() {
  return useQueuedWrite((lease) => buildLeaseCommand(lease, "activate", { status: "active" }));
}

export function useEndLease() {
  return useQueuedWrite((lease, values) =>
    buildLeaseCommand(lease, "end", { endedOn: values.endedOn }, values),
  );
}

export function useRefundDeposit() {
  return useQueuedWrite((lease, refundedOn) =>
    buildLeaseCommand(lease, "deposit-refund", { depositRefundedOn: refundedOn }, { refundedOn }),
  );
}

export function useDeleteLease() {
  return useQueuedWrite((lease) =>
    buildDelete({ resource, record: lease, label: lease.propertyAddress }),
  );
}
