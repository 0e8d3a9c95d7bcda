import { insertRecord, mergeRecords, removeRecords } from "../offline/effects";
import { useSession } from "../stores/session";
import { useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildCreateBody, buildDelete, buildUpdate } from "./core/writes";

// Notes are read through the timeline, where an entry has the id of its note.
const resource = "notes";

export function useCreateNote() {
  const { member } = useSession();
  return useQueuedWrite(({ clientId, text }) => {
    const values = buildCreateBody({ clientId, text, at: new Date().toISOString() });
    const entry = { ...values, kind: "note", memberName: member.name, details: { text } };
    return buildCreate({
      resource,
      values,
      label: text,
      effects: [insertRecord("timeline", entry)],
    });
  });
}

export function useUpdateNote() {
  return useQueuedWrite(({ id, details }, text) =>
    buildUpdate({
      resource,
      record: { id, text: details.text },
      values: { text },
      label: text,
      effects: [mergeRecords("timeline", { id }, { details: { text } })],
    }),
  );
}

export function useDeleteNote() {
  return useQueuedWrite((entry) =>
    buildDelete({
      resource,
      record: entry,
      label: entry.details.text,
      effects: [removeRecords("timeline", { id: entry.id })],
    }),
  );
}
