import { useMemo } from "react";

import { insertRecord, mergeRecords, removeRecords } from "../offline/effects";
import { useAgency } from "../stores/session";
import { compareByStart, mergeAgendaItems } from "../utils/agenda";
import { toCalendarDate } from "../utils/dates";
import { useDateRangeMatcher } from "./core/useDateRangeMatcher";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildDelete, buildUpdate, normalizeValues } from "./core/writes";
import { UPCOMING_AGENDA } from "./prefetchedLists";
import { buildTimelineEntry } from "./timeline";

const resource = "agenda";

export const AGENDA_ITEM_DEFAULTS = {
  clientId: null,
  propertyId: null,
  done: false,
  remind: false,
};
export const TODAY_AGENDA = { resource: "today", where: {}, field: "agenda" };

const MAX_PAGE_SIZE = 200;
const compareByStartDescending = (a, b) => compareByStart(b, a);

/** @returns {import("./types").ListQuery<"AgendaItemResponse">} */
export function useAgendaItems(filters) {
  return useListQuery({
    resource,
    url: "/agenda",
    filters,
    matchesFilters: useDateRangeMatcher("start"),
    compare: filters.order === "desc" ? compareByStartDescending : compareByStart,
  });
}

/** The member's prefetched items from this week on. Queued items of colleagues are included. */
export function useUpcomingAgenda() {
  return useListQuery(UPCOMING_AGENDA);
}

/** The items from `from` to `to`. Offline, a range that was never opened shows the member's own. */
export function useAgendaRange({ from, to, memberId }) {
  const query = useAgendaItems({ from, to, memberId, limit: MAX_PAGE_SIZE });
  const upcoming = useUpcomingAgenda();
  const matchesFilters = useDateRangeMatcher("start");
  const items = useMemo(() => {
    const ownItems = upcoming.items.filter((item) => matchesFilters(item, { from, to, memberId }));
    return mergeAgendaItems(ownItems, query.items);
  }, [upcoming.items, query.items, matchesFilters, from, to, memberId]);

  const isServedByUpcoming = query.error?.code === "network_error" && !upcoming.error;
  return {
    ...query,
    items,
    hasMore: query.totalCount > query.items.length,
    isServedByUpcoming,
    error: isServedByUpcoming ? null : query.error,
  };
}

/** @returns {import("./types").RecordQuery<"AgendaItemResponse">} */
export function useAgendaItem(id) {
  const query = useRecordQuery({ resource, id, listDefaults: AGENDA_ITEM_DEFAULTS });
  const upcomingItem = useUpcomingAgenda().items.find((item) => item.id === id);
  const isDeleted = query.error?.status === 404;
  if (query.data || !upcomingItem || isDeleted) return query;
  return { ...query, data: upcomingItem, isLoading: false, error: null };
}

function getItemLabel({ clientName, propertyAddress, notes }) {
  return clientName ?? propertyAddress ?? notes;
}

/** A completed visit is a timeline entry with the id of its item. */
function buildTimelineEffects(item) {
  const { id, outcome, feedback } = item;
  if (!item.done || item.type !== "visit") return [removeRecords("timeline", { id })];
  const at = new Date(Math.min(Date.parse(item.start), Date.now())).toISOString();
  const entry = buildTimelineEntry(item, { kind: "visit", at, details: { outcome, feedback } });
  return [insertRecord("timeline", entry), mergeRecords("timeline", { id }, entry)];
}

/** `names` comes from `useReferenceNames`, and labels the item until the server answers. */
export function useCreateAgendaItem() {
  return useQueuedWrite((values, names) =>
    buildCreate({
      resource,
      values,
      label: getItemLabel({ ...values, ...names }),
      preview: { ...AGENDA_ITEM_DEFAULTS, ...names },
      parent: TODAY_AGENDA,
    }),
  );
}

/** `item` is the record as it was when the form opened. */
export function useUpdateAgendaItem() {
  const { timeZone } = useAgency();
  return useQueuedWrite((item, values, names) => {
    const updatedItem = { ...item, ...names, ...normalizeValues(values) };
    const followUp = toCalendarDate(updatedItem.start, timeZone);
    const movesFollowUp = item.callId && values.start;
    return buildUpdate({
      resource,
      record: item,
      values,
      label: getItemLabel(updatedItem),
      preview: names,
      parent: TODAY_AGENDA,
      effects: [
        ...buildTimelineEffects(updatedItem),
        ...(movesFollowUp ? [mergeRecords("calls", { id: item.callId }, { followUp })] : []),
      ],
    });
  });
}

export function useDeleteAgendaItem() {
  return useQueuedWrite((item) =>
    buildDelete({
      resource,
      record: item,
      label: getItemLabel(item),
      parent: TODAY_AGENDA,
      effects: [
        removeRecords("timeline", { id: item.id }),
        ...(item.callId ? [mergeRecords("calls", { id: item.callId }, { followUp: null })] : []),
      ],
    }),
  );
}
