import { useHasPermission } from "../stores/session";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite } from "./core/useWrite";

// No query here is persisted: the phone must hold nothing of a partner after a revocation.

const PARTNERSHIP_FILTERS = { limit: 200 };

/**
 * The pending and active partnerships.
 *
 * @returns {import("./types").ListQuery<"PartnershipResponse">}
 */
export function usePartnerships() {
  return useListQuery({
    resource: "partnerships",
    url: "/partnerships",
    filters: PARTNERSHIP_FILTERS,
    enabled: useHasPermission("sales"),
    persist: false,
  });
}

/** The agencies that share with this one. It is empty for a role without partner material. */
export function usePartnerAgencies() {
  const { items } = usePartnerships();
  return items.filter(({ status }) => status === "active").map(({ agency }) => agency);
}

export function useInvitePartner() {
  return useOnlineWrite(({ agencyCode }) => ({
    method: "POST",
    url: "/partnerships",
    data: { agencyCode },
  }));
}

export function useAcceptPartnership() {
  return useOnlineWrite(({ id }) => ({ method: "POST", url: `/partnerships/${id}/accept` }));
}

/** Also declines a received request and cancels a sent one. */
export function useRevokePartnership() {
  return useOnlineWrite(({ id }) => ({ method: "POST", url: `/partnerships/${id}/revoke` }));
}

/** @returns {import("./types").ListQuery<"Listing">} */
export function useSharedProperties(filters, { enabled } = {}) {
  return useListQuery({
    resource: "shared-properties",
    url: "/shared-properties",
    filters,
    enabled,
    persist: false,
  });
}

/** @returns {import("./types").RecordQuery<"Listing">} */
export function useSharedProperty(id) {
  return useRecordQuery({ resource: "shared-properties", id, persist: false });
}
