import { useCallback } from "react";

import { useAgency } from "../../stores/session";
import { toCalendarDate } from "../../utils/dates";

// Parameters that shape a list without selecting its records.
const LIST_PARAMETERS = ["limit", "order"];

/** Returns the `matchesFilters` of a list whose `from` and `to` dates apply to `timestampField`. */
export function useDateRangeMatcher(timestampField) {
  const timeZone = useAgency()?.timeZone;
  return useCallback(
    (record, { from, to, ...filters }) => {
      const date = toCalendarDate(record[timestampField], timeZone);
      const hasEqualFields = Object.entries(filters).every(
        ([field, value]) =>
          value == null || LIST_PARAMETERS.includes(field) || record[field] === value,
      );
      return hasEqualFields && (!from || date >= from) && (!to || date <= to);
    },
    [timestampField, timeZone],
  );
}
