import { v4 as createUuid } from "uuid";

import { insertRecord, mergeRecords, removeRecords } from "../../offline/effects";

/**
 * Builders of queued writes for routes that follow the REST conventions. Their common options:
 * - `label`: names the record on the unsent-changes screen.
 * - `preview`: fields that the server will compute, displayed until it answers.
 * - `parent`: a record that embeds this one in an array field.
 * - `effects`: changes to other resources.
 * - `sendsEventTime`: adds the current time as `at`, for routes that record history.
 *
 * @typedef {import("../../offline/queueEntry").Write} Write
 */

/** Forms hold an empty field as "", null or undefined; the API holds it as null. */
function normalizeValue(value) {
  return value === "" || value === undefined ? null : value;
}

export function normalizeValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([field, value]) => [field, normalizeValue(value)]),
  );
}

export function getChangedValues(record, values) {
  const serializeValue = (value) => JSON.stringify(normalizeValue(value));
  return Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .filter(([field, value]) => serializeValue(value) !== serializeValue(record[field]))
      .map(([field, value]) => [field, normalizeValue(value)]),
  );
}

function getEventTime({ sendsEventTime }) {
  return sendsEventTime ? { at: new Date().toISOString() } : {};
}

/** Gives `values` its permanent id, and leaves empty fields to the server's defaults. */
export function buildCreateBody(values) {
  return { id: createUuid(), ...getChangedValues({}, values) };
}

/** @returns {Write} */
export function buildCreate(options) {
  const { resource, values, label, preview, parent, effects = [], url } = options;
  const body = { ...getEventTime(options), ...buildCreateBody(values) };
  const createdAt = new Date().toISOString();
  const record = { createdAt, updatedAt: createdAt, ...preview, ...body };
  return {
    type: `${resource}.create`,
    label,
    recordId: body.id,
    method: "POST",
    url: url ?? `/${resource}`,
    body,
    effects: [insertRecord(resource, record, parent), ...effects],
  };
}

/**
 * Sends only the fields of `values` that differ from `record`, so that a colleague's edits of
 * other fields survive. `preconditions` are sent but not displayed.
 *
 * @returns {Write}
 */
export function buildUpdate(options) {
  const { resource, record, values, label, preview, parent, preconditions, effects = [] } = options;
  const changes = getChangedValues(record, values);
  return {
    type: `${resource}.update`,
    label,
    recordId: record.id,
    method: "PATCH",
    url: `/${resource}/${record.id}`,
    body: { ...getEventTime(options), ...changes, ...preconditions },
    isEmpty: Object.keys(changes).length === 0,
    preconditionFields: preconditions && Object.keys(preconditions),
    effects: [
      mergeRecords(resource, { id: record.id }, { ...preview, ...changes }, parent),
      ...effects,
    ],
  };
}

/** @returns {Write} */
export function buildDelete({ resource, record, label, parent, effects = [], url }) {
  return {
    type: `${resource}.delete`,
    label,
    recordId: record.id,
    method: "DELETE",
    url: url ?? `/${resource}/${record.id}`,
    effects: [removeRecords(resource, { id: record.id }, parent), ...effects],
  };
}

/**
 * `POST /<resource>/<id>/<command>`, such as a status change.
 *
 * @returns {Write}
 */
export function buildCommand(options) {
  const { resource, record, command, body, label, preview, parent, effects = [] } = options;
  return {
    type: `${resource}.${command}`,
    label,
    recordId: record.id,
    method: "POST",
    url: `/${resource}/${record.id}/${command}`,
    body: { ...getEventTime(options), ...body },
    effects: [mergeRecords(resource, { id: record.id }, preview, parent), ...effects],
  };
}
