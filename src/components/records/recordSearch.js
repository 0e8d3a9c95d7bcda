import { useState } from "react";

import useDebouncedValue from "../../utils/useDebouncedValue";

/** `serverSearch` is the debounced `[filters, options]` of a list hook. */
export function useSearchText() {
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  return { searchText, setSearchText, serverSearch: [{ q }, { enabled: q !== "" }] };
}

/**
 * The compact list answers at once and offline. The server's results add the records that are too
 * old, or too new, to be in it.
 */
export function combineResults(compactQuery, serverQuery, isIncluded) {
  const compactIds = new Set(compactQuery.items.map((item) => item.id));
  const otherItems = serverQuery.items.filter((item) => !compactIds.has(item.id));
  return {
    ...compactQuery,
    items: [...compactQuery.items, ...otherItems].filter(isIncluded),
    isLoading: compactQuery.isLoading || serverQuery.isLoading,
  };
}
