import { INDEX_NAMES } from "../../../utils/rentals";

export const DEFAULT_INDEX_NAMES = { AR: "ICL", UY: "IPC", CL: "IPC", PY: "IPC" };

/** A form holds an index as one of the usual names, or as "other" and a typed name. */
export function toIndexChoice(indexName) {
  return INDEX_NAMES.includes(indexName)
    ? { indexChoice: indexName, customIndexName: "" }
    : { indexChoice: "other", customIndexName: indexName };
}

export function toIndexName({ indexChoice, customIndexName }) {
  return indexChoice === "other" ? customIndexName.trim().toUpperCase() : indexChoice;
}
