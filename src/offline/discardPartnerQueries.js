const PARTNER_RESOURCES = ["shared-properties", "search"];

/**
 * Empties the off-screen queries that can hold a partner's property. Marking them stale is not
 * enough: a stale response is displayed until its refetch succeeds, and so for as long as the phone
 * is offline.
 */
export function discardPartnerQueries(queryClient) {
  const queries = queryClient.getQueryCache().findAll({
    type: "inactive",
    predicate: ({ queryKey: [, resource] }) => PARTNER_RESOURCES.includes(resource),
  });
  for (const query of queries) query.reset();
}
