import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite } from "./core/useWrite";

const buildLinkUrl = (property) => `/properties/${property.id}/link`;

/** @returns {import("./types").RecordQuery<"WebsiteResponse">} */
export function useWebsite() {
  return useRecordQuery({ resource: "website", url: "/website" });
}

export function useSetCatalogEnabled() {
  return useOnlineWrite((catalogEnabled) => ({
    method: "PATCH",
    url: "/website",
    data: { catalogEnabled },
  }));
}

/** Resolves with `{ key }`, which the server cannot return again. */
export function useGenerateWebsiteKey() {
  return useOnlineWrite(() => ({ method: "POST", url: "/website/key" }));
}

export function useRevokeWebsiteKey() {
  return useOnlineWrite(() => ({ method: "DELETE", url: "/website/key" }));
}

/** @returns {import("./types").RecordQuery<"PropertyLinkResponse">} */
export function usePropertyLink(property) {
  return useRecordQuery({ resource: "propertyLinks", url: buildLinkUrl(property) });
}

/** Resolves with `{ url }`: the property's link, which is created on first use. */
export function useCreatePropertyLink() {
  return useOnlineWrite((property) => ({ method: "PUT", url: buildLinkUrl(property) }));
}

export function useRevokePropertyLink() {
  return useOnlineWrite((property) => ({ method: "DELETE", url: buildLinkUrl(property) }));
}
