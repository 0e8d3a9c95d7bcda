import { useDataRuntime } from "../offline/DataContext";
import { removeEmptyFilters } from "./core/queryOptions";
import { useListQuery } from "./core/useListQuery";

const SCREEN_PAGE_SIZE = 100;
const EXPORT_PAGE_SIZE = 5000;

function parsePage({ rows, ...page }, cursor) {
  return { ...page, items: rows.map((row, index) => ({ ...row, id: `${cursor}:${index}` })) };
}

/** With a row's `group` among `filters`, the rows are the records of that group. */
function getReportUrl(reportId, filters) {
  return `/reports/${reportId}${"group" in filters ? "/records" : ""}`;
}

/** @returns {import("./types").ListQuery<"ReportEntry">} */
export function useReportCatalog() {
  return useListQuery({ resource: "reports", url: "/reports" });
}

/** The rows of a report as `items`, with its `totals` and `headline`. */
export function useReport(reportId, filters) {
  const query = useListQuery({
    resource: "reportRows",
    url: getReportUrl(reportId, filters),
    filters: { ...filters, limit: SCREEN_PAGE_SIZE },
    parsePage,
  });
  const { totals = [], headline = [] } = query.firstPage ?? {};
  return { ...query, totals, headline };
}

/** Returns a function that resolves `{items, totals, headline}`, stopping past `maxRowCount` rows. */
export function useFetchWholeReport(reportId, filters) {
  const { api } = useDataRuntime();
  const params = { ...removeEmptyFilters(filters), limit: EXPORT_PAGE_SIZE };
  const fetchPage = (cursor) =>
    api.send({ url: getReportUrl(reportId, filters), params: { ...params, cursor } });

  return async function fetchWholeReport(maxRowCount = Infinity) {
    const firstPage = await fetchPage();
    let { rows: items, nextCursor } = firstPage;
    while (nextCursor && items.length <= maxRowCount) {
      const page = await fetchPage(nextCursor);
      items = items.concat(page.rows);
      nextCursor = page.nextCursor;
    }
    return { items, totals: firstPage.totals, headline: firstPage.headline };
  };
}
