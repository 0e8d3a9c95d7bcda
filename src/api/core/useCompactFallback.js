import { useMemo } from "react";

import { isAccessError } from "../../offline/cachePersistence";
import { useIsOnline } from "../../offline/DataContext";
import { removeEmptyFilters } from "./queryOptions";
import { useListQuery } from "./useListQuery";

export const COMPACT_LIST_SIZE = 2_000;

/** The items of a prefetched compact `list` while the server is out of reach, and else none. */
export function useOfflineItems(list, query) {
  const enabled = !useIsOnline() || query.error?.code === "network_error";
  return useListQuery({ ...list, enabled, staleTime: "static" }).items;
}

/**
 * Offline, completes the list `query` with the items of the compact `list` that pass `filters`.
 * `isTruncated` then tells that the agency has older records, which were not searched.
 */
export function useCompactListFallback(query, { list, filters, matchesFilters }) {
  const compactItems = useOfflineItems(list, query);
  const cachedItems = query.items;
  const filtersJson = JSON.stringify(removeEmptyFilters(filters));

  const items = useMemo(() => {
    if (compactItems.length === 0) return null;
    const activeFilters = JSON.parse(filtersJson);
    const cachedIds = new Set(cachedItems.map(({ id }) => id));
    // The cached items are filtered too, because they may be the previous search's results.
    return [...cachedItems, ...compactItems.filter(({ id }) => !cachedIds.has(id))].filter((item) =>
      matchesFilters(item, activeFilters),
    );
  }, [cachedItems, compactItems, filtersJson, matchesFilters]);

  if (!items) return query;
  const isTruncated = compactItems.length >= COMPACT_LIST_SIZE;
  return { ...query, items, totalCount: items.length, isLoading: false, error: null, isTruncated };
}

/**
 * Offline, the entry of the compact `list` for a record that `query` cannot provide. It lacks most
 * fields, so it must never be the base of an edit.
 */
export function useCompactRecordFallback(query, { list, id }) {
  const compactItems = useOfflineItems(list, query);
  const hasAnswer = query.data || isAccessError(query.error);
  return hasAnswer ? undefined : compactItems.find((item) => item.id === id);
}
