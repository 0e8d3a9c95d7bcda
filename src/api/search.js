import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";

const MIN_ADDRESS_LENGTH = 3;

/** A list query whose `firstPage` also holds the filters that the server read from `q`. */
export function usePropertySearch(filters) {
  return useListQuery({
    resource: "search",
    url: "/search",
    filters,
    persist: false,
    keepsPreviousResults: true,
  });
}

/**
 * An unknown address gives an `error` with status 404.
 *
 * @returns {import("./types").RecordQuery<"GeocodeResponse">}
 */
export function useGeocode(address) {
  return useRecordQuery({
    resource: "geocode",
    url: "/geocode",
    filters: { q: address },
    enabled: address.length >= MIN_ADDRESS_LENGTH,
    persist: false,
  });
}
