import { useListQuery } from "./useListQuery";
import { useRecordQuery } from "./useRecordQuery";

/** Looks up a referenced record in a prefetched list, or on the server when the list lacks it. */
export function useCompactRecord(list, id) {
  // "static" keeps a lookup from downloading the whole list again after each change.
  const { items, isLoading } = useListQuery({ ...list, enabled: Boolean(id), staleTime: "static" });
  const item = items.find((candidate) => candidate.id === id);
  const { data } = useRecordQuery({ resource: list.resource, id, enabled: !item && !isLoading });
  return item ?? data;
}
