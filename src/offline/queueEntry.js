import { v4 as createUuid } from "uuid";

/**
 * A write is plain JSON, so that it can be stored and sent by a later version of the app.
 *
 * @typedef {object} Write
 * @property {string} type `<resource>.<action>`; its title is `writeTypes.<type>` in i18n.
 * @property {string} [label] Names the record for the user, such as an address.
 * @property {string} recordId Writes with equal values are always applied in order.
 * @property {"POST" | "PATCH" | "PUT" | "DELETE"} method
 * @property {string} url
 * @property {object} [body]
 * @property {string[]} [preconditionFields] Fields of `body` to omit to overwrite after a 409.
 * @property {string} [fileUri] Makes the write a multipart upload. The queue deletes the file.
 * @property {import("./effects").Effect[]} effects How cached data looks once it is applied.
 * @property {boolean} [isEmpty] An update without changes, which is not sent.
 * @property {boolean} [isSilent] Bookkeeping, such as a read mark: never shown as unsent.
 *
 * @typedef {Write & {
 *   idempotencyKey: string,
 *   sequence: number,
 *   createdAt: string,
 *   status: "queued" | "rejected" | "acknowledged",
 *   serverErrorCount: number,
 *   isEdited?: boolean,
 *   error?: { status: number, code: string, fields: object[] },
 *   acknowledgedAt?: number,
 * }} QueueEntry
 */

export function createEntry(write, sequence) {
  const createdAt = new Date().toISOString();
  return resetEntry({ ...write, sequence, createdAt, idempotencyKey: createUuid() });
}

export function resetEntry(entry) {
  return { ...entry, status: "queued", serverErrorCount: 0, error: undefined };
}

function mergeIntoOwnEffects(entry, values) {
  return entry.effects.map((effect) =>
    effect.where.id === entry.recordId
      ? { ...effect, values: { ...effect.values, ...values } }
      : effect,
  );
}

/** The server refuses a known key with another body, so an edited entry gets a new key. */
export function editEntry(entry, body) {
  const effects = mergeIntoOwnEffects(entry, body);
  return resetEntry({ ...entry, body, effects, isEdited: true, idempotencyKey: createUuid() });
}

export function rejectEntry(entry, { status, code, fields }) {
  return { ...entry, status: "rejected", error: { status, code, fields } };
}

/** Keeps the server's version of the record, which is displayed until the next refetch. */
export function acknowledgeEntry(entry, response) {
  const effects = mergeIntoOwnEffects(entry, response?.id === entry.recordId ? response : {});
  return { ...entry, effects, status: "acknowledged", acknowledgedAt: Date.now() };
}

export function isUnsent(entry) {
  return entry.status !== "acknowledged";
}
