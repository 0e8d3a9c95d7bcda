import { useMemo } from "react";

import { mergeRecords, removeRecords } from "../offline/effects";
import { matchesSearchQuery } from "../utils/matchesSearchQuery";
import { useCompactClient } from "./clients";
import { matchesEqualFilters } from "./core/listOverlay";
import { useCompactRecord } from "./core/useCompactRecord";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import {
  buildCommand,
  buildCreate,
  buildDelete,
  buildUpdate,
  getChangedValues,
} from "./core/writes";
import { COMPACT_PROPERTIES } from "./prefetchedLists";

const resource = "properties";

// Only the server knows the allowed transitions, so none is offered until it has answered.
const DETAIL_DEFAULTS = { photos: [], owner: null, agentName: null, allowedStatuses: [] };

export function matchesPropertySearch(property, query) {
  const { address, unitNumber, zone, referenceNumber } = property;
  return matchesSearchQuery([address, unitNumber, zone, referenceNumber], query);
}

function matchesFilters(property, { q, minPrice, maxPrice, hasLocation, ...filters }) {
  return (
    matchesEqualFilters(property, filters) &&
    matchesPropertySearch(property, q) &&
    (minPrice === undefined || property.price >= minPrice) &&
    (maxPrice === undefined || property.price <= maxPrice) &&
    (hasLocation === undefined || hasLocation === (property.lat != null))
  );
}

function deriveFields({ photos }) {
  return photos && { coverThumbnailUrl: photos[0]?.thumbnailUrl ?? null };
}

/** @returns {import("./types").ListQuery<"PropertySummary">} */
export function useProperties(filters, { enabled } = {}) {
  const url = "/properties";
  return useListQuery({ resource, url, filters, enabled, matchesFilters, deriveFields });
}

export function useCompactProperties() {
  return useListQuery(COMPACT_PROPERTIES);
}

/** The address and price of a referenced property, also offline; undefined while unknown. */
export function useCompactProperty(id) {
  return useCompactRecord(COMPACT_PROPERTIES, id);
}

/** @returns {import("./types").RecordQuery<"PropertyDetail">} */
export function useProperty(id) {
  const query = useRecordQuery({ resource, id, listDefaults: DETAIL_DEFAULTS });
  const property = query.data;
  // A queued write changes `ownerClientId`, but not the embedded owner.
  const hasStaleOwner =
    Boolean(property) && property.ownerClientId !== (property.owner?.id ?? null);
  const owner = useCompactClient(hasStaleOwner ? property.ownerClientId : undefined) ?? null;
  const data = useMemo(
    () => (hasStaleOwner ? { ...property, owner } : property),
    [hasStaleOwner, property, owner],
  );
  return { ...query, data };
}

export function useCreateProperty() {
  return useQueuedWrite((values) =>
    buildCreate({
      resource,
      values,
      label: values.address,
      sendsEventTime: true,
      preview: { ...DETAIL_DEFAULTS, status: "available", ownerClientId: null, matchCount: 0 },
      effects: [mergeRecords("today", {}, { hasProperties: true })],
    }),
  );
}

/**
 * `property` is the record as it was when the form opened. If a colleague has changed the price
 * since then, the write gets 409 `price_conflict` unless `overwritePrice` is set.
 */
export function useUpdateProperty() {
  return useQueuedWrite((property, values, { overwritePrice } = {}) => {
    const changes = getChangedValues(property, values);
    const checksPrice = !overwritePrice && ("price" in changes || "currency" in changes);
    const previous = {
      previousPrice: property.price ?? null,
      previousCurrency: property.currency ?? null,
    };
    return buildUpdate({
      resource,
      record: property,
      values,
      label: property.address,
      sendsEventTime: true,
      preconditions: checksPrice ? previous : undefined,
    });
  });
}

export function useChangePropertyStatus() {
  return useQueuedWrite((property, status) =>
    buildCommand({
      resource,
      record: property,
      command: "status",
      body: { status },
      sendsEventTime: true,
      label: property.address,
      preview: { status, allowedStatuses: [] },
    }),
  );
}

export function useDeleteProperty() {
  return useQueuedWrite((property) =>
    buildDelete({
      resource,
      record: property,
      label: property.address,
      effects: [removeRecords("matches", { propertyId: property.id })],
    }),
  );
}
