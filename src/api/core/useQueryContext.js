import { useDataRuntime, useMemberSync, useQueueEntries } from "../../offline/DataContext";
import { getCreatedIds } from "../../offline/dependencies";
import { isUnsent } from "../../offline/queueEntry";
import { useIsOnScreen } from "../../utils/useIsOnScreen";

/** What the list and record hooks share. */
export function useQueryContext({ url, filters, enabled = true }) {
  const { api } = useDataRuntime();
  const { queryClient } = useMemberSync();
  const entries = useQueueEntries();
  const request = url + JSON.stringify(filters);
  // The server knows nothing about a record whose creation is still queued.
  const refersToUnsentRecord = entries.some(
    (entry) => isUnsent(entry) && getCreatedIds(entry).some((id) => request.includes(id)),
  );
  const observerOptions = {
    enabled: enabled && !refersToUnsentRecord,
    subscribed: useIsOnScreen(),
  };
  return { api, queryClient, entries, observerOptions };
}
