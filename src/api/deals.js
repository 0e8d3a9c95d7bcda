import { includeRecord, mergeRecords } from "../offline/effects";
import { estimateCommission, isBindingDeal, isOpenDeal } from "../utils/deals";
import { joinParts } from "../utils/text";
import { matchesEqualFilters } from "./core/listOverlay";
import { useCompactListFallback } from "./core/useCompactFallback";
import { useCurrencyTotals } from "./core/useCurrencyTotals";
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
import { OPEN_DEALS } from "./prefetchedLists";

const resource = "deals";

const LIST_DEFAULTS = {};
const TOTAL_FIELDS = { price: "price", commission: "commission" };
const TODAY_PARENT = { resource: "today", where: {}, field: "expiringReservations" };

const getLabel = (deal) => joinParts([deal.propertyAddress, deal.clientName]);

/**
 * Offline, a list that was never opened shows its part of the prefetched open deals.
 *
 * @returns {import("./types").ListQuery<"DealResponse">}
 */
export function useDeals(filters, { enabled = true } = {}) {
  const query = useListQuery({ resource, url: "/deals", filters, enabled });
  const fallbackQuery = useCompactListFallback(query, {
    list: OPEN_DEALS,
    filters,
    matchesFilters: matchesEqualFilters,
  });
  const usesFallback = enabled && !query.firstPage && (!filters.stage || isOpenDeal(filters));
  return usesFallback ? fallbackQuery : query;
}

/** The price and commission per currency of `listQuery`, which holds the deals of one stage. */
export function useDealTotals(listQuery, filters) {
  return useCurrencyTotals(listQuery, { resource, filters, fields: TOTAL_FIELDS });
}

/** Returns `getCount(stage)`, which is undefined until the server has answered. */
export function useDealCounts(filters) {
  const { data } = useRecordQuery({ resource: "dealsTotals", url: "/deals/totals", filters });
  return (stage) =>
    data?.items.reduce((sum, total) => sum + (total.stage === stage ? total.count : 0), 0);
}

/** @returns {import("./types").RecordQuery<"DealResponse">} */
export function useDeal(id) {
  return useRecordQuery({ resource, id, listDefaults: LIST_DEFAULTS });
}

/** @returns {import("./types").ListQuery<"DealStageChangeResponse">} */
export function useDealHistory(dealId) {
  return useListQuery({ resource: "dealHistory", url: `/deals/${dealId}/history` });
}

/** `property` and `client` only name the pending deal, and may be unknown. */
export function useCreateDeal() {
  return useQueuedWrite(({ property, client }, values) => {
    const names = { propertyAddress: property?.address, clientName: client?.name };
    return buildCreate({
      resource,
      values,
      sendsEventTime: true,
      label: getLabel(names),
      preview: {
        ...names,
        operation: property?.operation ?? "sale",
        stage: "offer",
        stageChangedAt: new Date().toISOString(),
        commission: estimateCommission(values),
      },
      effects: [mergeRecords("clients", { id: values.clientId }, { stage: "negotiating" })],
    });
  });
}

export function useUpdateDeal() {
  return useQueuedWrite((deal, values) =>
    buildUpdate({
      resource,
      record: deal,
      values,
      label: getLabel(deal),
      preview: { commission: estimateCommission({ ...deal, ...values }) },
    }),
  );
}

function buildStageEffects(deal, stage) {
  const mergeProperty = (values) =>
    mergeRecords("properties", { id: deal.propertyId }, { ...values, allowedStatuses: [] });
  if (stage === "cancelled") {
    return isBindingDeal(deal) ? [mergeProperty({ status: "available" })] : [];
  }
  if (stage !== "closed") return [mergeProperty({ status: "reserved" })];
  return [
    mergeProperty({ status: deal.operation === "rent" ? "rented" : "sold", publishWeb: false }),
    mergeRecords("clients", { id: deal.clientId }, { stage: "closed" }),
    mergeRecords(resource, { propertyId: deal.propertyId, stage: "offer" }, { stage: "cancelled" }),
  ];
}

/** `values` holds the terms that were shown with the change, and `reason` for a cancellation. */
export function useChangeDealStage() {
  return useQueuedWrite((deal, stage, values) => {
    const changes = getChangedValues(deal, values);
    const preview = {
      ...changes,
      stage,
      stageChangedAt: new Date().toISOString(),
      cancellationReason: values.reason,
      commission: estimateCommission({ ...deal, ...changes }),
    };
    return buildCommand({
      resource,
      record: deal,
      command: "stage",
      body: { stage, ...changes },
      sendsEventTime: true,
      label: getLabel(deal),
      preview,
      parent: TODAY_PARENT,
      effects: [
        includeRecord(resource, { ...deal, ...preview }),
        ...buildStageEffects(deal, stage),
      ],
    });
  });
}

export function useDeleteDeal() {
  return useQueuedWrite((deal) => buildDelete({ resource, record: deal, label: getLabel(deal) }));
}
