import { useEffect, useEffectEvent, useState } from "react";

import { useIsOnline, useMemberSync } from "../../offline/DataContext";
import { moveRefetchWindow } from "./refetchWindow";

/**
 * Refetches an outdated page once it is on screen. Returns the function through which the list
 * reports its first visible item; until it is called, the list counts as showing its first page.
 */
export function useRefetchWindow(query, queryKey, { enabled, subscribed }) {
  const { queryClient } = useMemberSync();
  const isOnline = useIsOnline();
  const [visiblePageIndex, setVisiblePageIndex] = useState(0);
  const pages = query.data?.pages ?? [];
  // Offline, the dropped pages could not be loaded again.
  const canRefetch = enabled && subscribed && isOnline && !query.isFetching && !query.isError;
  const needsRefetch = canRefetch && Boolean(pages[visiblePageIndex]?.isOutdated);

  const refetchVisiblePages = useEffectEvent(() => {
    queryClient.setQueryData(queryKey, (data) => data && moveRefetchWindow(data, visiblePageIndex));
    query.refetch();
  });

  useEffect(() => {
    if (needsRefetch) refetchVisiblePages();
  }, [needsRefetch]);

  return function reportVisibleItem({ id }) {
    const index = pages.findIndex((page) => page.body.items.some((item) => item.id === id));
    // An item that is in no page is a queued creation, which is displayed at the top.
    setVisiblePageIndex(Math.max(index, 0));
  };
}
