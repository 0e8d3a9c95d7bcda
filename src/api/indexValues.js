import { removeRecords } from "../offline/effects";
import { compareByDateDescending } from "../utils/dates";
import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate } from "./core/writes";

// The write builders derive each URL from this name.
const resource = "index-values";

/** @returns {import("./types").ListQuery<"IndexValueResponse">} */
export function useIndexValues(filters) {
  return useListQuery({
    resource,
    url: "/index-values",
    filters,
    compare: compareByDateDescending,
  });
}

/** @returns {import("./types").ListQuery<"AgencyMissingValue">} */
export function useMissingIndexValues() {
  return useListQuery({ resource: "missingIndexValues", url: "/index-values/missing" });
}

export function useCreateIndexValue() {
  return useQueuedWrite(({ indexName, date, value }) =>
    buildCreate({
      resource,
      values: { indexName, date, value },
      label: indexName,
      effects: [removeRecords("missingIndexValues", { indexName, date })],
    }),
  );
}

export function useUpdateIndexValue() {
  return useQueuedWrite((record, value) =>
    buildUpdate({ resource, record, values: { value }, label: record.indexName }),
  );
}

export function useDeleteIndexValue() {
  return useQueuedWrite((record) => buildDelete({ resource, record, label: record.indexName }));
}
