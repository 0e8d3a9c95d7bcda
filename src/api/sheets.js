import { insertRecord } from "../offline/effects";
import { useSession } from "../stores/session";
import { useRecordQuery } from "./core/useRecordQuery";
import { useOnlineWrite, useQueuedWrite } from "./core/useWrite";
import { buildCreate, buildCreateBody, normalizeValues } from "./core/writes";

/** Records in the timelines that the phone sent the sheet of `property` to `client`. */
export function useRecordSheetDelivery() {
  const { member } = useSession();
  return useQueuedWrite(({ property, client, channel }) => {
    const values = buildCreateBody({ clientId: client.id, channel, at: new Date().toISOString() });
    const entry = {
      ...values,
      kind: "sheetSent",
      propertyId: property.id,
      propertyAddress: property.address,
      clientName: client.name,
      memberName: member.name,
      details: { channel },
    };
    return buildCreate({
      resource: "sheetDeliveries",
      url: `/properties/${property.id}/sheet-deliveries`,
      values,
      label: client.name,
      effects: [insertRecord("timeline", entry)],
    });
  });
}

/** Repeating `idempotencyKey` after a lost response sends no second message. */
export function useSendSheetMail() {
  return useOnlineWrite((property, values, idempotencyKey) => ({
    method: "POST",
    url: `/properties/${property.id}/sheet-mails`,
    data: normalizeValues(values),
    headers: { "Idempotency-Key": idempotencyKey },
  }));
}

/** @returns {import("./types").RecordQuery<"OwnerReport">} */
export function useOwnerReport(propertyId, filters) {
  const url = `/properties/${propertyId}/owner-report`;
  return useRecordQuery({ resource: "ownerReports", url, filters });
}
