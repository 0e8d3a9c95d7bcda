/**
 * React Query refetches every loaded page of a list, one after another. Here a refetch requests
 * only the last pages, and the earlier ones are kept and marked `isOutdated`.
 */
const REFETCHED_PAGE_COUNT = 3;

/** Returns the cached page at `cursor` if a refetch skips it, and otherwise undefined. */
export function findSkippedPage(data, cursor) {
  const index = data?.pageParams.indexOf(cursor) ?? -1;
  if (index < 0 || index >= data.pages.length - REFETCHED_PAGE_COUNT) return undefined;
  return { ...data.pages[index], isOutdated: true };
}

/** Drops the pages far below `pageIndex`, so that the next refetch covers it and its neighbours. */
export function moveRefetchWindow({ pages, pageParams }, pageIndex) {
  const pageCount = pageIndex + REFETCHED_PAGE_COUNT - 1;
  return { pages: pages.slice(0, pageCount), pageParams: pageParams.slice(0, pageCount) };
}
