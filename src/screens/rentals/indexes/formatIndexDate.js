import { toPeriod } from "../../../utils/dates";

/** A monthly index is dated on the first of its month, and named by the month. */
export default function formatIndexDate({ indexName, frequency, date }, formatters) {
  const isMonthly = frequency === "monthly" || indexName === "IPC";
  return isMonthly ? formatters.formatPeriod(toPeriod(date)) : formatters.formatNumericDate(date);
}
