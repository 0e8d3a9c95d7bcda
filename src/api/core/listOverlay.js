import { applyPendingWrites } from "../../offline/overlay";

/** The default test of whether a changed record belongs in a filtered list: equal fields. */
export function matchesEqualFilters(record, filters) {
  return Object.entries(filters).every(
    ([field, value]) => record[field] === undefined || record[field] === value,
  );
}

/** Flattens `pages`, overlays `entries` and keeps the changed records that pass the filters. */
export function buildListItems(pages, entries, list) {
  const { resource, filters, matchesFilters = matchesEqualFilters, deriveFields, compare } = list;
  const serverItems = pages.flatMap((page) => page.body.items);
  // Without server data, old acknowledged writes would pass for the whole list.
  const requestedAt = pages[0]?.requestedAt ?? Infinity;
  const overlaidItems = applyPendingWrites(serverItems, { resource, entries, requestedAt });
  const serverCount = pages[0]?.body.totalCount ?? serverItems.length;
  if (overlaidItems === serverItems) return { items: serverItems, totalCount: serverCount };

  const unchangedItems = new Set(serverItems);
  const items = overlaidItems.flatMap((item) => {
    if (unchangedItems.has(item)) return [item];
    return matchesFilters(item, filters) ? [{ ...item, ...deriveFields?.(item) }] : [];
  });
  if (compare) items.sort(compare);
  return { items, totalCount: serverCount + items.length - serverItems.length };
}
