import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { isAccessError } from "../../offline/cachePersistence";
import { buildListItems } from "./listOverlay";
import { getListQueryOptions, removeEmptyFilters } from "./queryOptions";
import { useQueryContext } from "./useQueryContext";
import { useRefetchWindow } from "./useRefetchWindow";

/**
 * Reads a paged `{items, nextCursor}` route, with queued writes overlaid. Declare the function
 * options at module level, so that they are stable between renders.
 *
 * @param {object} list
 * @param {string} list.resource The name that effects use for these records.
 * @param {string} list.url
 * @param {object} [list.filters] Query parameters.
 * @param {boolean} [list.enabled]
 * @param {boolean} [list.persist] False for data that must not be stored on the device.
 * @param {boolean} [list.keepsPreviousResults] True to show them while other filters load.
 * @param {Function} [list.matchesFilters] Whether a record with queued changes is in the list.
 * @param {Function} [list.deriveFields] Fields to recompute on a record with queued changes.
 * @param {Function} [list.parsePage] Turns a response and its cursor into `{items, nextCursor}`.
 * @param {Function} [list.compare] The list's order, when new records do not come first.
 */
export function useListQuery(list) {
  const { resource, matchesFilters, deriveFields, compare, enabled = true } = list;
  const { api, queryClient, entries, observerOptions } = useQueryContext(list);
  const queryOptions = getListQueryOptions(api, list);
  const query = useInfiniteQuery(
    {
      ...queryOptions,
      ...observerOptions,
      // Results stay on screen while the user types the next letter.
      placeholderData: (previousData) =>
        list.filters?.q || list.keepsPreviousResults ? previousData : undefined,
    },
    queryClient,
  );
  const reportVisibleItem = useRefetchWindow(query, queryOptions.queryKey, observerOptions);

  const isLoading = observerOptions.enabled && query.isPending;
  const isHidden = !enabled || isLoading || isAccessError(query.error);
  const pages = query.data?.pages;
  const filtersJson = JSON.stringify(removeEmptyFilters(list.filters));
  const { items, totalCount } = useMemo(() => {
    if (isHidden) return { items: [], totalCount: 0 };
    const filters = JSON.parse(filtersJson);
    const options = { resource, filters, matchesFilters, deriveFields, compare };
    return buildListItems(pages ?? [], entries, options);
  }, [isHidden, pages, entries, resource, filtersJson, matchesFilters, deriveFields, compare]);

  async function refresh() {
    if (observerOptions.enabled) await query.refetch();
  }

  function loadMore() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page would cancel a refetch in progress, and leave the earlier pages stale.
    query.fetchNextPage({ cancelRefetch: false }).then((result) => {
      if (query.isRefetching && result.hasNextPage) result.fetchNextPage({ cancelRefetch: false });
    });
  }

  const hasContent = !isHidden && (Boolean(pages) || items.length > 0);
  return {
    items,
    totalCount,
    isComplete: !isHidden && Boolean(pages) && !query.hasNextPage,
    firstPage: isHidden ? undefined : pages?.[0].body,
    isLoading,
    error: hasContent || !observerOptions.enabled ? null : query.error,
    hasPreviousResults: query.isPlaceholderData,
    refresh,
    loadMore,
    isLoadingMore: query.isFetchingNextPage,
    reportVisibleItem,
  };
}
