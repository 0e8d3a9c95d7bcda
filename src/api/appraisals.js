import { mergeRecords } from "../offline/effects";
import { useSession } from "../stores/session";
import { computeSuggestedValue, getAreaField } from "../utils/appraisals";
import { isSimilarProperty, listStockComparables } from "../utils/comparables";
import { useOfflineItems } from "./core/useCompactFallback";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";
import { COMPACT_PROPERTIES } from "./prefetchedLists";
import { matchesPropertySearch } from "./properties";

const resource = "appraisals";

const LIST_DEFAULTS = {};

/** @returns {import("./types").ListQuery<"AppraisalResponse">} */
export function useAppraisals(filters) {
  return useListQuery({ resource, url: "/appraisals", filters });
}

/** @returns {import("./types").RecordQuery<"AppraisalResponse">} */
export function useAppraisal(id) {
  return useRecordQuery({ resource, id, listDefaults: LIST_DEFAULTS });
}

/**
 * Similar nearby properties priced in `currency`, or those that match `q`. Offline they come from
 * the compact list, and `isOffline` is true.
 *
 * @returns {import("./types").ListQuery<"StockComparable"> & { isOffline?: boolean }}
 */
export function useComparables(property, { currency, q }) {
  const url = `/properties/${property.id}/comparables`;
  const query = useListQuery({ resource: "comparables", url, filters: { currency, q } });
  const stock = useOfflineItems(COMPACT_PROPERTIES, query);
  const hasServerAnswer = query.isComplete && !query.hasPreviousResults;
  if (hasServerAnswer || stock.length === 0) return query;

  const candidates = q
    ? stock.filter((candidate) => matchesPropertySearch(candidate, q))
    : stock.filter((candidate) => isSimilarProperty(property, candidate));
  const items = listStockComparables(candidates, { property, currency });
  return { ...query, items, isLoading: false, error: null, isOffline: true };
}

/** A changed area is also saved on the property. */
function buildAreaEffects(property, previousAreaM2, areaM2) {
  if (areaM2 === previousAreaM2) return [];
  return [mergeRecords("properties", { id: property.id }, { [getAreaField(property)]: areaM2 })];
}

export function useCreateAppraisal() {
  const { member } = useSession();
  return useQueuedWrite((property, values) =>
    buildCreate({
      resource,
      values: { ...values, propertyId: property.id },
      label: property.address,
      preview: { suggestedValue: computeSuggestedValue(values), memberName: member.name },
      effects: buildAreaEffects(property, property[getAreaField(property)], values.areaM2),
    }),
  );
}

export function useUpdateAppraisal() {
  return useQueuedWrite((property, appraisal, values) =>
    buildUpdate({
      resource,
      record: appraisal,
      values,
      label: property.address,
      preview: { suggestedValue: computeSuggestedValue(values) },
      effects: buildAreaEffects(property, appraisal.areaM2, values.areaM2),
    }),
  );
}

export function useDeleteAppraisal() {
  return useQueuedWrite((property, appraisal) =>
    buildDelete({ resource, record: appraisal, label: property.address }),
  );
}
