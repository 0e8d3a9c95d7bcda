import { useCallback } from "react";

import { includeRecord } from "../offline/effects";
import { useAgency } from "../stores/session";
import { getAdState } from "../utils/ads";
import { getToday } from "../utils/dates";
import { joinParts } from "../utils/text";
import { matchesEqualFilters } from "./core/listOverlay";
import { useCurrencyTotals } from "./core/useCurrencyTotals";
import { useListQuery } from "./core/useListQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCommand, buildCreate, buildDelete, buildUpdate } from "./core/writes";

const resource = "ads";

const getLabel = (ad) => joinParts([ad.medium, ad.propertyAddress]);

/** The "running" filter holds every ad that is not finished. */
function matchesState(ad, state, today) {
  const adState = getAdState(ad, today);
  return !state || state === adState || (state === "running" && adState !== "finished");
}

/** @returns {import("./types").ListQuery<"AdResponse"> & { totals: object[] }} */
export function useAds(filters) {
  const { timeZone } = useAgency();
  const matchesFilters = useCallback(
    (ad, { state, ...otherFilters }) =>
      matchesEqualFilters(ad, otherFilters) && matchesState(ad, state, getToday(timeZone)),
    [timeZone],
  );
  const query = useListQuery({ resource, url: "/ads", filters, matchesFilters });
  const totals = useCurrencyTotals(query, { resource, filters, fields: { amount: "cost" } });
  return { ...query, totals };
}

export function useCreateAd() {
  return useQueuedWrite((property, values) =>
    buildCreate({
      resource,
      values: { ...values, propertyId: property.id },
      label: joinParts([values.medium, property.address]),
      preview: { propertyAddress: property.address, end: null, stopped: false },
    }),
  );
}

export function useUpdateAd() {
  return useQueuedWrite((ad, values) => {
    const preview = values.end === ad.end ? {} : { stopped: false };
    return buildUpdate({
      resource,
      record: ad,
      values,
      label: getLabel(ad),
      preview,
      effects: [includeRecord(resource, { ...ad, ...values, ...preview })],
    });
  });
}

export function useStopAd() {
  const { timeZone } = useAgency();
  return useQueuedWrite((ad) => {
    const stoppedOn = getToday(timeZone);
    const preview = { stopped: true, end: ad.start > stoppedOn ? ad.start : stoppedOn };
    return buildCommand({
      resource,
      record: ad,
      command: "stop",
      body: { stoppedOn },
      label: getLabel(ad),
      preview,
      effects: [includeRecord(resource, { ...ad, ...preview })],
    });
  });
}

export function useDeleteAd() {
  return useQueuedWrite((ad) => buildDelete({ resource, record: ad, label: getLabel(ad) }));
}
