/**
 * An effect states how a write changes the cached records of one resource. It holds absolute
 * values, never increments: after a lost response the server's data already includes the write.
 *
 * @typedef {object} Effect
 * @property {"insert" | "include" | "merge" | "remove" | "sort"} operation
 * @property {string} resource
 * @property {object} where Field values that select the records; `{}` selects all.
 * @property {object} [values]
 * @property {string[]} [ids] The new order, for "sort".
 * @property {Parent} [parent] A record that also embeds these records, in an array field.
 *
 * @typedef {{ resource: string, where: object, field: string }} Parent
 */

export function insertRecord(resource, values, parent) {
  return { operation: "insert", resource, where: { id: values.id }, values, parent };
}

/** Adds an existing record to the lists that lack it, for a change that moves it between filters. */
export function includeRecord(resource, { isPending, isRejected, ...values }) {
  return { operation: "include", resource, where: { id: values.id }, values };
}

export function mergeRecords(resource, where, values, parent) {
  return { operation: "merge", resource, where, values, parent };
}

export function removeRecords(resource, where, parent) {
  return { operation: "remove", resource, where, parent };
}

export function sortRecords(resource, ids, parent) {
  return { operation: "sort", resource, where: {}, ids, parent };
}
