import { useMemo } from "react";

import { mergeRecords, removeRecords } from "../offline/effects";
import { matchesSearchQuery } from "../utils/matchesSearchQuery";
import { getAllowedStatuses } from "../utils/properties";
import { useCompactClient } from "./clients";
import { matchesEqualFilters } from "./core/listOverlay";
import { useCompactListFallback, useCompactRecordFallback } from "./core/useCompactFallback";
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

const DETAIL_DEFAULTS = { photos: [], owner: null, agentName: null, allowedStatuses: null };

export function matchesPropertySearch(property, query) {
  const { address, unitNumber, zone, referenceNumber } = property;
  return matchesSearchQuery([address, unitNumber, zone, referenceNumber], query);
}

function matchesFilters(property, { q, minPrice, maxPrice, hasLocation, ...filters }) {
  return (
    matchesEqualFilters(property, filters) &&
    matchesPropertySearch(property, q) &&
    (minPrice === undefined || (property.price ?? -Infinity) >= minPrice) &&
    (maxPrice === undefined || (property.price ?? Infinity) <= maxPrice) &&
    (hasLocation === undefined || hasLocation === (property.lat != null))
  );
}

/** The server's list is absent from list items, and does not account for queued writes. */
function addAllowedStatuses(property) {
  if (property.allowedStatuses && !property.isPending) return property;
  return { ...property, allowedStatuses: getAllowedStatuses(property) };
}

function deriveFields({ photos }) {
  return photos && { coverThumbnailUrl: photos[0]?.thumbnailUrl ?? null };
}

/** @returns {import("./types").ListQuery<"PropertySummary">} */
export function useProperties(filters, { enabled } = {}) {
  const url = "/properties";
  return useListQuery({ resource, url, filters, enabled, matchesFilters, deriveFields });
}

/** Like `useProperties`, but offline it also searches the compact list, whose items lack fields. */
export function usePropertiesWithFallback(filters) {
  return useCompactListFallback(useProperties(filters), {
    list: COMPACT_PROPERTIES,
    filters,
    matchesFilters,
  });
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
    () => property && addAllowedStatuses(hasStaleOwner ? { ...property, owner } : property),
    [hasStaleOwner, property, owner],
  );
  return { ...query, data };
}

/** Like `useProperty`, with `compactRecord` when that is all that the phone has offline. */
export function usePropertyWithFallback(id) {
  const query = useProperty(id);
  return {
    ...query,
    compactRecord: useCompactRecordFallback(query, { list: COMPACT_PROPERTIES, id }),
  };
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
    const changesPrice = "price" in changes || "currency" in changes;
    // An amount is sent with its currency, since a colleague may have changed either one.
    const { price, currency } = { ...property, ...changes };
    const sendsBoth = changesPrice && price !== null;
    const previous = {
      previousPrice: property.price ?? null,
      previousCurrency: property.currency ?? null,
    };
    return buildUpdate({
      resource,
      record: sendsBoth ? { ...property, price: null, currency: null } : property,
      values: sendsBoth ? { ...values, price, currency } : values,
      label: property.address,
      sendsEventTime: true,
      preconditions: changesPrice && !overwritePrice ? previous : undefined,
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
      preview: { status, allowedStatuses: null },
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
