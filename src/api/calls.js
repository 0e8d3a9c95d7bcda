import { v5 as deriveUuid } from "uuid";

import { insertRecord, mergeRecords, removeRecords } from "../offline/effects";
import { useSession } from "../stores/session";
import { buildTimestamp } from "../utils/dates";
import { AGENDA_ITEM_DEFAULTS, TODAY_AGENDA } from "./agenda";
import { useDateRangeMatcher } from "./core/useDateRangeMatcher";
import { useListQuery } from "./core/useListQuery";
import { useRecordQuery } from "./core/useRecordQuery";
import { useQueuedWrite } from "./core/useWrite";
import {
  buildCreate,
  buildCreateBody,
  buildDelete,
  buildUpdate,
  normalizeValues,
} from "./core/writes";
import { buildTimelineEntry } from "./timeline";

const resource = "calls";

const CALL_DEFAULTS = { clientId: null, propertyId: null, followUp: null };
// What the server gives to a new follow-up.
const FOLLOW_UP_TIME = "10:00";
const FOLLOW_UP_DEFAULTS = { ...AGENDA_ITEM_DEFAULTS, type: "call", durationMin: 15 };

const compareByRecency = (a, b) => Date.parse(b.at) - Date.parse(a.at);

/** @returns {import("./types").ListQuery<"CallResponse">} */
export function useCalls(filters) {
  const matchesFilters = useDateRangeMatcher("at");
  return useListQuery({
    resource,
    url: "/calls",
    filters,
    matchesFilters,
    compare: compareByRecency,
  });
}

/** @returns {import("./types").RecordQuery<"CallResponse">} */
export function useCall(id) {
  return useRecordQuery({ resource, id, listDefaults: CALL_DEFAULTS });
}

/** The id of a call's agenda item. The server derives the same one. */
export function getFollowUpId(callId) {
  return deriveUuid(`calls/${callId}/follow-up`, deriveUuid.URL);
}

function buildFollowUpItem(call, names, timeZone) {
  return {
    ...FOLLOW_UP_DEFAULTS,
    phone: call.phone,
    ...names,
    id: getFollowUpId(call.id),
    callId: call.id,
    clientId: call.clientId,
    propertyId: call.propertyId,
    memberId: call.memberId,
    start: buildTimestamp(call.followUp, FOLLOW_UP_TIME, timeZone),
  };
}

function removeOpenFollowUp(call) {
  return removeRecords("agenda", { callId: call.id, done: false }, TODAY_AGENDA);
}

function buildFollowUpEffects(previousCall, call, names, timeZone) {
  if (call.followUp === previousCall.followUp) return [];
  if (!call.followUp) return [removeOpenFollowUp(call)];
  const item = buildFollowUpItem(call, names, timeZone);
  return previousCall.followUp
    ? [mergeRecords("agenda", { id: item.id }, { start: item.start, done: false }, TODAY_AGENDA)]
    : [insertRecord("agenda", item, TODAY_AGENDA)];
}

function buildCallEntry(call) {
  const { at, direction, result, notes } = call;
  return buildTimelineEntry(call, { kind: "call", at, details: { direction, result, notes } });
}

// A call's own `phone` is the number that was typed, not its client's.
function getCallNames({ clientName, propertyAddress, memberName }) {
  return { clientName, propertyAddress, memberName };
}

function getCallLabel({ clientName, phone, propertyAddress }) {
  return clientName ?? phone ?? propertyAddress;
}

/** `names` comes from `useReferenceNames`, and labels the call until the server answers. */
export function useCreateCall() {
  const { member, agency } = useSession();
  return useQueuedWrite((values, names) => {
    const body = buildCreateBody({ ...values, at: values.at ?? new Date().toISOString() });
    const preview = { ...CALL_DEFAULTS, ...getCallNames(names), memberId: member.id };
    const call = { ...preview, ...body };
    return buildCreate({
      resource,
      values: body,
      label: getCallLabel(call),
      preview,
      effects: [
        insertRecord("timeline", buildCallEntry(call)),
        ...buildFollowUpEffects(CALL_DEFAULTS, call, names, agency.timeZone),
      ],
    });
  });
}

/** `call` is the record as it was when the form opened. */
export function useUpdateCall() {
  const { agency } = useSession();
  return useQueuedWrite((call, values, names) => {
    const preview = getCallNames(names);
    const updatedCall = { ...call, ...preview, ...normalizeValues(values) };
    return buildUpdate({
      resource,
      record: call,
      values,
      label: getCallLabel(updatedCall),
      preview,
      effects: [
        mergeRecords("timeline", { id: call.id }, buildCallEntry(updatedCall)),
        ...buildFollowUpEffects(call, updatedCall, names, agency.timeZone),
      ],
    });
  });
}

export function useDeleteCall() {
  return useQueuedWrite((call) =>
    buildDelete({
      resource,
      record: call,
      label: getCallLabel(call),
      effects: [removeRecords("timeline", { id: call.id }), removeOpenFollowUp(call)],
    }),
  );
}
