import { useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { isAccessError } from "../../offline/cachePersistence";
import { applyPendingWrites } from "../../offline/overlay";
import { getRecordQueryOptions } from "./queryOptions";
import { useQueryContext } from "./useQueryContext";

function findListSnapshot(queryClient, { resource, id, listDefaults }) {
  const lists = queryClient.getQueriesData({ queryKey: ["list", resource, `/${resource}`] });
  const [snapshot] = lists
    .flatMap(([, data]) => data?.pages ?? [])
    .map((page) => ({ ...page, body: page.body.items.find((item) => item.id === id) }))
    .filter((candidate) => candidate.body)
    .sort((a, b) => b.requestedAt - a.requestedAt);
  return snapshot && { ...snapshot, body: { ...listDefaults, ...snapshot.body } };
}

/**
 * Reads one record, with queued writes overlaid. With `url` and no `id` it reads any other GET
 * route, such as /today.
 *
 * @param {object} record
 * @param {string} record.resource The name that effects use for this record.
 * @param {string} [record.id] Without `id` and `url` the query is disabled, as in an empty form.
 * @param {string} [record.url] Defaults to `/<resource>/<id>`.
 * @param {object} [record.filters] Query parameters.
 * @param {boolean} [record.enabled]
 * @param {boolean} [record.persist] False for data that must not be stored on the device.
 * @param {object} [record.listDefaults] Lets a record that was only seen in a list open offline,
 *   with these values for the fields that list items lack. Declare it at module level.
 */
export function useRecordQuery(record) {
  const { resource, id, listDefaults, url = `/${resource}/${id}` } = record;
  const enabled = (record.enabled ?? true) && Boolean(id ?? record.url);
  const request = { ...record, url, enabled };
  const { api, queryClient, entries, observerOptions } = useQueryContext(request);
  const query = useQuery(
    { ...getRecordQueryOptions(api, request), ...observerOptions },
    queryClient,
  );

  const { data: fetchedSnapshot, error } = query;
  const usesList = !fetchedSnapshot && Boolean(listDefaults) && error?.code === "network_error";
  const data = useMemo(() => {
    if (!enabled || isAccessError(error)) return undefined;
    const snapshot = usesList
      ? findListSnapshot(queryClient, { resource, id, listDefaults })
      : fetchedSnapshot;
    const records = applyPendingWrites(snapshot ? [snapshot.body] : [], {
      resource,
      entries,
      requestedAt: snapshot?.requestedAt ?? 0,
    });
    return id ? records.find((candidate) => candidate.id === id) : records[0];
  }, [enabled, error, fetchedSnapshot, usesList, listDefaults, queryClient, resource, id, entries]);

  async function refresh() {
    if (observerOptions.enabled) await query.refetch();
  }

  return {
    data,
    isListSnapshot: usesList && Boolean(data) && !data.isPending,
    isLoading: !data && observerOptions.enabled && query.isPending,
    error: data ? null : error,
    refresh,
  };
}
