import { getDecimalCount, roundDecimal } from "../../utils/money";
import { useRecordQuery } from "./useRecordQuery";

/** Returns `{currency, count, ...}` with the sum of each of `fields`, ordered by currency. */
export function sumByCurrency(records, fields) {
  const currencies = [...new Set(records.map((record) => record.currency))].sort();
  return currencies.map((currency) => {
    const group = records.filter((record) => record.currency === currency);
    const sums = Object.entries(fields).map(([totalField, recordField]) => {
      const sum = group.reduce((subtotal, record) => subtotal + record[recordField], 0);
      return [totalField, roundDecimal(sum, getDecimalCount(currency))];
    });
    return { currency, count: group.length, ...Object.fromEntries(sums) };
  });
}

/**
 * The totals of `listQuery`. A complete list is summed on the device, so that queued writes count;
 * a longer one needs `/<resource>/totals`. `fields` maps a total's fields to the record's.
 */
export function useCurrencyTotals(listQuery, { resource, filters, fields }) {
  const { items, isComplete } = listQuery;
  const { data } = useRecordQuery({
    resource: `${resource}Totals`,
    url: `/${resource}/totals`,
    filters,
    enabled: items.length > 0 && !isComplete,
  });
  return isComplete ? sumByCurrency(items, fields) : (data?.items ?? []);
}
