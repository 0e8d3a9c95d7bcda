import { includeRecord } from "../offline/effects";
import { compareByDateDescending, getMonthRange } from "../utils/dates";
import { foldText } from "../utils/text";
import { sumByCurrency } from "./core/useCurrencyTotals";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";

const resource = "expenses";
// Most months fit in one page, and are then summed on the device, queued writes included.
const PAGE_SIZE = 200;

function matchesFilters({ date, category }, filters) {
  const hasCategory = !filters.category || foldText(category) === foldText(filters.category);
  return hasCategory && date >= filters.from && date <= filters.to;
}

function sumByCategory(expenses) {
  const categories = [...new Set(expenses.map((expense) => expense.category))];
  return categories.flatMap((category) => {
    const group = expenses.filter((expense) => expense.category === category);
    return sumByCurrency(group, { amount: "amount" }).map((total) => ({ ...total, category }));
  });
}

/**
 * The expenses of `period`, with `totals` per category and currency.
 *
 * @returns {import("./types").ListQuery<"ExpenseResponse"> & { totals: object[] }}
 */
export function useExpenses({ period, category }) {
  const filters = { ...getMonthRange(period), category };
  const query = useListQuery({
    resource,
    url: "/expenses",
    filters: { ...filters, limit: PAGE_SIZE },
    matchesFilters,
    compare: compareByDateDescending,
  });
  const { data } = useRecordQuery({
    resource: "expensesTotals",
    url: "/expenses/totals",
    filters,
    enabled: query.items.length > 0 && !query.isComplete,
  });
  return { ...query, totals: query.isComplete ? sumByCategory(query.items) : (data?.items ?? []) };
}

export function useExpense(id) {
  return useRecordQuery({ resource, id });
}

/** The categories that the agency uses, as strings, the most frequent first. */
export function useExpenseCategories({ enabled } = {}) {
  return useListQuery({ resource: "expenseCategories", url: "/expenses/categories", enabled });
}

export function useCreateExpense() {
  return useQueuedWrite((values) => buildCreate({ resource, values, label: values.category }));
}

export function useUpdateExpense() {
  return useQueuedWrite((expense, values) =>
    buildUpdate({
      resource,
      record: expense,
      values,
      label: expense.category,
      effects: [includeRecord(resource, { ...expense, ...values })],
    }),
  );
}

export function useDeleteExpense() {
  return useQueuedWrite((expense) =>
    buildDelete({ resource, record: expense, label: expense.category }),
  );
}
