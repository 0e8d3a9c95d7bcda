import { findSkippedPage } from "./refetchWindow";

const UNPERSISTED_GC_TIME_MS = 5 * 60_000;

/** Drops unset filters, so that equal requests share one cache entry. */
export function removeEmptyFilters(filters = {}) {
  return Object.fromEntries(
    Object.entries(filters).filter(([, value]) => value != null && value !== ""),
  );
}

// The overlay compares `requestedAt` with each write's acknowledgement time.
async function fetchSnapshot(api, config, parseBody = (body) => body) {
  const requestedAt = Date.now();
  return { requestedAt, body: parseBody(await api.send(config)) };
}

function getPersistenceOptions({ persist, isPinned }) {
  return { meta: { persist, isPinned }, gcTime: persist ? Infinity : UNPERSISTED_GC_TIME_MS };
}

export function getRecordQueryOptions(api, { resource, url, filters, persist = true }) {
  const params = removeEmptyFilters(filters);
  return {
    queryKey: ["record", resource, url, params],
    queryFn: () => fetchSnapshot(api, { url, params }),
    ...getPersistenceOptions({ persist }),
  };
}

export function getListQueryOptions(api, list) {
  const { resource, url, filters, persist = true, isPinned, staleTime, parsePage } = list;
  const params = removeEmptyFilters(filters);
  return {
    queryKey: ["list", resource, url, params],
    queryFn: ({ client, queryKey, pageParam }) =>
      findSkippedPage(client.getQueryData(queryKey), pageParam) ??
      fetchSnapshot(
        api,
        { url, params: { ...params, cursor: pageParam } },
        parsePage && ((body) => parsePage(body, pageParam)),
      ),
    ...(staleTime && { staleTime }),
    initialPageParam: null,
    getNextPageParam: (page) => page.body.nextCursor,
    // Each keystroke of a search is a query, and would evict data that is needed offline.
    ...getPersistenceOptions({ persist: persist && !params.q, isPinned }),
  };
}
