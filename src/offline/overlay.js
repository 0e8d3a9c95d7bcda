import { isUnsent } from "./queueEntry";

function matchesWhere(record, where) {
  return Object.entries(where).every(([field, value]) => record[field] === value);
}

function updateWhere(records, where, getValues) {
  return records.map((record) =>
    matchesWhere(record, where) ? { ...record, ...getValues(record) } : record,
  );
}

function getMarks(entry) {
  if (entry.isSilent || !isUnsent(entry)) return {};
  return entry.status === "rejected" ? { isPending: true, isRejected: true } : { isPending: true };
}

function applyEffect(records, effect, { entry, isEmbedded }) {
  const marks = getMarks(entry);
  const isTarget = (record) => matchesWhere(record, effect.where);
  if (effect.operation === "insert") {
    if (records.some(isTarget)) return updateWhere(records, effect.where, () => marks);
    const record = { ...effect.values, ...marks };
    return isEmbedded ? [...records, record] : [record, ...records];
  }
  // The server refused this change, so the record keeps its real values and only gets the marks.
  if (entry.status === "rejected") return updateWhere(records, effect.where, () => marks);
  if (effect.operation === "include") {
    return records.some(isTarget) ? records : [{ ...effect.values, ...marks }, ...records];
  }
  if (effect.operation === "remove") return records.filter((record) => !isTarget(record));
  if (effect.operation === "sort") {
    const getIndex = ({ id }) =>
      effect.ids.includes(id) ? effect.ids.indexOf(id) : records.length;
    return [...records].sort((a, b) => getIndex(a) - getIndex(b));
  }
  return updateWhere(records, effect.where, () => ({ ...effect.values, ...marks }));
}

function applyEmbeddedEffect(records, effect, entry) {
  const { where, field } = effect.parent;
  return updateWhere(records, where, (record) => ({
    ...getMarks(entry),
    ...(record[field] && {
      [field]: applyEffect(record[field], effect, { entry, isEmbedded: true }),
    }),
  }));
}

/**
 * Returns `records` as they will be once the server has applied `entries`. Unchanged records keep
 * their identity. An acknowledged entry still applies to data requested before its
 * acknowledgement, so that a change does not disappear until the refetch arrives.
 *
 * @param {object[]} records Server data of `resource`, requested at `requestedAt` (epoch ms).
 */
export function applyPendingWrites(records, { resource, entries, requestedAt }) {
  const acknowledgedEntries = entries
    .filter((entry) => entry.acknowledgedAt > requestedAt)
    .sort((a, b) => a.acknowledgedAt - b.acknowledgedAt);
  let result = records;
  for (const entry of [...acknowledgedEntries, ...entries.filter(isUnsent)]) {
    for (const effect of entry.effects) {
      if (effect.resource === resource) result = applyEffect(result, effect, { entry });
      if (effect.parent?.resource === resource) result = applyEmbeddedEffect(result, effect, entry);
    }
  }
  return result;
}
