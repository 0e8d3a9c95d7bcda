import { QueryClient } from "@tanstack/react-query";

import { getListQueryOptions } from "../api/core/queryOptions";
import { PREFETCHED_LISTS } from "../api/prefetchedLists";
import { createCachePersistence } from "./cachePersistence";
import { createThrottle } from "./createThrottle";
import { createWriteQueue } from "./createWriteQueue";
import { discardPartnerQueries } from "./discardPartnerQueries";
import { createLiveUpdates } from "./liveUpdates";
import { createQueueStorage } from "./queueStorage";
import { sendEntry } from "./sendEntry";

const INVALIDATION_DELAY_MS = 250;
// The prefetched lists are large, so a busy agency must not download them on every change.
const PREFETCH_INTERVAL_MS = 120_000;

const QUERY_DEFAULTS = {
  staleTime: 60_000,
  gcTime: Infinity,
  // A failed read is repeated when the connection returns; until then the cache is displayed.
  retry: false,
  networkMode: "always",
};

/** Everything that belongs to one signed-in member: cache, write queue and live updates. */
export function createMemberSync({
  memberId,
  services,
  api,
  connectivity,
  credentials,
  hasPermission,
  onProfile,
}) {
  const { storage, photos, apiUrl } = services;
  const queryClient = new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } });
  const cache = createCachePersistence({ storage, queryClient, memberId });
  const invalidation = createThrottle(invalidateQueries, INVALIDATION_DELAY_MS);
  const prefetch = createThrottle(prefetchLists, PREFETCH_INTERVAL_MS);
  let unsubscribeConnectivity;
  let isActive = false;

  const queue = createWriteQueue({
    queueStorage: createQueueStorage(storage, memberId),
    send: (entry, signal) => sendEntry(entry, { api, photos, signal }),
    deleteFile: photos.deleteFile,
    isConnected: () => connectivity.getState().isConnected,
    onAcknowledge: scheduleInvalidation,
  });

  const liveUpdates = createLiveUpdates({
    apiUrl,
    getAccessToken: () => credentials.get().accessToken,
    onChange(resources) {
      if (resources.includes("revoked-shares")) discardPartnerQueries(queryClient);
      scheduleInvalidation();
    },
    // Events sent while the socket was closed are lost, so everything is stale.
    onReady() {
      connectivity.setState({ isReachable: true });
      queue.resume();
      invalidateQueries();
      prefetchLists();
    },
    // If the refresh fails, the next connection attempt is refused and repeats it.
    onUnauthenticated: (token) => Promise.allSettled([api.refreshAccessToken(token)]),
  });

  function scheduleInvalidation() {
    if (!isActive) return;
    invalidation.schedule();
    prefetch.schedule();
  }

  /** Marks every query stale. Only those on the focused screen refetch now. */
  function invalidateQueries() {
    // A response in flight may predate the change. Cancelling it could starve a slow connection.
    for (const query of queryClient.getQueryCache().findAll({ fetchStatus: "fetching" })) {
      Promise.allSettled([query.promise]).then(() =>
        queryClient.invalidateQueries(
          { predicate: (other) => other === query },
          { cancelRefetch: false },
        ),
      );
    }
    queryClient.invalidateQueries({ fetchStatus: "idle" });
    refreshProfile();
  }

  async function refreshProfile() {
    const [result] = await Promise.allSettled([api.send({ url: "/me" })]);
    if (isActive && result.status === "fulfilled") onProfile(result.value);
  }

  function prefetchLists() {
    for (const list of PREFETCHED_LISTS) {
      if (list.permission && !hasPermission(list.permission)) continue;
      const options = getListQueryOptions(api, list);
      const fetchedAt = queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;
      if (Date.now() - fetchedAt < PREFETCH_INTERVAL_MS) prefetch.schedule();
      else queryClient.prefetchInfiniteQuery(options);
    }
  }

  function reconnect() {
    if (!connectivity.getState().isConnected) return liveUpdates.disconnect();
    liveUpdates.connect();
    queue.resume();
    // Not left to the socket alone, because some networks block WebSockets.
    scheduleInvalidation();
  }

  async function restore() {
    // An unreadable cache is only a cache miss. An unreadable queue is an error.
    await Promise.all([queue.open(), Promise.allSettled([cache.restore()])]);
  }

  function start() {
    isActive = true;
    cache.start();
    unsubscribeConnectivity = connectivity.subscribe((state, previousState) => {
      if (state.isConnected !== previousState.isConnected) reconnect();
      else if (state.isReachable && !previousState.isReachable) queue.resume();
      // The socket's backoff doubles as the probe that detects when the server is back.
      else if (!state.isReachable && previousState.isReachable) liveUpdates.scheduleReconnect();
    });
    reconnect();
    prefetchLists();
  }

  function stop() {
    isActive = false;
    unsubscribeConnectivity?.();
    liveUpdates.disconnect();
    invalidation.cancel();
    prefetch.cancel();
    queue.close();
    cache.stop();
    queryClient.clear();
  }

  return {
    queryClient,
    queue,
    restore,
    start,
    stop,
    reconnect,
    scheduleInvalidation,
    clearCache: () => Promise.all([cache.clear(), queue.clearAcknowledged(), photos.clearCache()]),
  };
}
