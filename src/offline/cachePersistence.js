import { createSerialExecutor } from "../utils/createSerialExecutor";

// Android's AsyncStorage allows about 2 MB per key and 6 MB in all, which the queue shares.
const DEFAULT_LIMITS = { maxKeyBytes: 1_500_000, maxTotalBytes: 4_000_000 };
const MAX_PAGE_COUNT = 3;
const CACHE_PREFIX = "cache:";

const countBytes = (text) => new TextEncoder().encode(text).length;

function truncatePages(data) {
  if (!data.pages) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** 403 and 404 mean that the member may no longer see what was cached. */
export function isAccessError(error) {
  return error?.status === 403 || error?.status === 404;
}

/**
 * Mirrors each query with `meta.persist` to its own storage key. When the total passes the limit,
 * the least recently fetched queries are evicted, those with `meta.isPinned` last.
 */
export function createCachePersistence({
  storage,
  queryClient,
  memberId,
  limits = DEFAULT_LIMITS,
}) {
  const prefix = `${CACHE_PREFIX}${memberId}:`;
  const executeSerially = createSerialExecutor();
  const metadataByKey = new Map();
  let unsubscribe;

  async function removeKeys(keys) {
    keys.forEach((key) => metadataByKey.delete(key));
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  function findKeysToEvict() {
    const byPriority = [...metadataByKey].sort(
      ([, a], [, b]) => b.isPinned - a.isPinned || b.updatedAt - a.updatedAt,
    );
    let totalBytes = 0;
    return byPriority
      .filter(([, { byteCount }]) => (totalBytes += byteCount) > limits.maxTotalBytes)
      .map(([key]) => key);
  }

  async function saveQuery({ queryHash, queryKey, state, meta }) {
    const key = prefix + queryHash;
    const metadata = { updatedAt: state.dataUpdatedAt, isPinned: Boolean(meta.isPinned) };
    const json = JSON.stringify({ queryKey, data: truncatePages(state.data), ...metadata });
    const byteCount = countBytes(json);
    if (byteCount > limits.maxKeyBytes) return removeKeys([key]);
    metadataByKey.set(key, { ...metadata, byteCount });
    await removeKeys(findKeysToEvict());
    if (metadataByKey.has(key)) await storage.setItem(key, json);
  }

  function handleCacheEvent({ action, query }) {
    if (!query.meta?.persist) return;
    // A failed cache write loses nothing: the server has the data, and the next fetch tries again.
    const executeTask = (task) => Promise.allSettled([executeSerially(task)]);
    if (action?.type === "success") executeTask(() => saveQuery(query));
    if (action?.type === "error" && isAccessError(action.error)) {
      executeTask(() => removeKeys([prefix + query.queryHash]));
    }
  }

  async function restore() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_PREFIX));
    await removeKeys(keys.filter((key) => !key.startsWith(prefix)));
    for (const [key, json] of await storage.multiGet(keys.filter((k) => k.startsWith(prefix)))) {
      const { queryKey, data, updatedAt, isPinned } = JSON.parse(json);
      metadataByKey.set(key, { updatedAt, isPinned, byteCount: countBytes(json) });
      queryClient.setQueryData(queryKey, data, { updatedAt });
    }
    await queryClient.invalidateQueries({ refetchType: "none" });
  }

  return {
    restore,
    start() {
      unsubscribe = queryClient.getQueryCache().subscribe(handleCacheEvent);
    },
    stop: () => unsubscribe?.(),
    clear: () => executeSerially(() => removeKeys([...metadataByKey.keys()])),
  };
}
