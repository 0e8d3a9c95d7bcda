import { joinParts } from "../../utils/text";

export const RESOURCE_ICONS = { properties: "home-outline", clients: "people-outline" };

/** The arguments of `navigation.navigate` for the tab that lists the imported records. */
export function getListDestination(resourceType) {
  return ["Tabs", { screen: resourceType === "clients" ? "Clients" : "Properties" }, { pop: true }];
}

/** "1.200 propiedades". `noun` is `properties`, `clients` or `rows`. */
export function formatRecordCount({ t, formatNumber }, noun, count) {
  return t(`imports.counts.${noun}`, { count, number: formatNumber(count) });
}

/** "Fila 12 · Precio". A field that has no column is named by its label. */
export function formatErrorLocation(t, job, { row, column, field }) {
  const hasColumn = field in job.columnMapping;
  const name = field && (hasColumn ? column : t(`imports.fields.${field}`, column));
  return joinParts([t("imports.row", { number: row }), name]);
}

/** The row of a news entry about an import, in the form of newsKinds.js. */
export function describeImportNews({ details }, context) {
  const { resourceType, importedCount, matchCount } = details;
  const { t, formatNumber } = context;
  return {
    icon: "download-outline",
    title: t("imports.news", { records: formatRecordCount(context, resourceType, importedCount) }),
    detail:
      matchCount > 0 &&
      t("imports.newsMatches", { count: matchCount, number: formatNumber(matchCount) }),
    // Every role sees the entry, but only an admin may open the import itself.
    destination: matchCount > 0 ? ["Matches", {}] : getListDestination(resourceType),
  };
}
