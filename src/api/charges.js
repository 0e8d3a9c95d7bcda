import { useMemo } from "react";

import { useUnsentEntries } from "../offline/DataContext";
import { applyPendingWrites } from "../offline/overlay";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite, useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete } from "./core/writes";

const resource = "charges";
const LIST_DEFAULTS = { lines: [] };

// A row with a queued payment stays in a filtered list until the server has answered.
const keepRecord = () => true;

/** @returns {import("./types").ListQuery<"ChargeSummary">} */
export function useCharges(filters) {
  return useListQuery({ resource, url: "/charges", filters, matchesFilters: keepRecord });
}

/** @returns {import("./types").RecordQuery<"ChargeDetail">} */
export function useCharge(id) {
  return useRecordQuery({ resource, id, listDefaults: LIST_DEFAULTS });
}

/** Overlays queued payments on charges that another response embeds. */
export function useOverlaidCharges(charges) {
  const entries = useUnsentEntries();
  return useMemo(
    () => applyPendingWrites(charges, { resource, entries, requestedAt: Infinity }),
    [charges, entries],
  );
}

/** @returns {import("./types").ListQuery<"GridRow">} */
export function useChargeGrid(filters) {
  const url = "/charges/grid";
  return useListQuery({ resource: "chargeGrid", url, filters, matchesFilters: keepRecord });
}

/** @returns {import("./types").RecordQuery<"MonthSummary">} */
export function useMonthSummary(period) {
  return useRecordQuery({ resource: "monthSummary", url: "/charges/summary", filters: { period } });
}

/**
 * The server knows nothing of a charge's queued writes, so such a charge has no quote.
 *
 * @returns {import("./types").RecordQuery<"QuoteResponse">}
 */
export function useQuote(charge, paidOn) {
  return useRecordQuery({
    // The balance is part of the cache key, so a quote from before a payment is never reused.
    resource: `quotes/${charge.balance}`,
    url: `/charges/${charge.id}/quote`,
    filters: { paidOn },
    enabled: !charge.isPending,
    persist: false,
  });
}

export function useCreateNextCharge() {
  return useOnlineWrite((lease) => ({
    method: "POST",
    url: "/charges",
    data: { leaseId: lease.id },
  }));
}

function getLineOptions(charge) {
  return {
    resource: "chargeLines",
    label: charge.propertyAddress,
    parent: { resource, where: { id: charge.id }, field: "lines" },
  };
}

export function useCreateChargeLine() {
  return useQueuedWrite((charge, values) =>
    buildCreate({
      ...getLineOptions(charge),
      url: "/charge-lines",
      values: { ...values, chargeId: charge.id },
    }),
  );
}

export function useDeleteChargeLine() {
  return useQueuedWrite((charge, line) =>
    buildDelete({ ...getLineOptions(charge), url: `/charge-lines/${line.id}`, record: line }),
  );
}
