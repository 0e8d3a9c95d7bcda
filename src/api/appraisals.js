import { mergeRecords } from "../offline/effects";
import { useSession } from "../stores/session";
import { computeSuggestedValue, getAreaField } from "../utils/appraisals";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";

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
 * Similar nearby properties priced in `filters.currency`, or those that match `filters.q`.
 *
 * @returns {import("./types").ListQuery<"StockComparable">}
 */
export function useComparables(propertyId, filters) {
  const url = `/properties/${propertyId}/comparables`;
  return useListQuery({ resource: "comparables", url, filters });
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
