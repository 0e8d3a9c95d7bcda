import { useSession } from "../stores/session";
import { useCompactClient } from "./clients";
import { useMembers } from "./members";
import { useCompactProperty } from "./properties";

/** The names that the server adds to a call or an agenda item, for display while it is queued. */
export function useReferenceNames({ clientId, propertyId, memberId }) {
  const { member: ownMember } = useSession();
  const client = useCompactClient(clientId);
  const property = useCompactProperty(propertyId);
  const member = useMembers().items.find(({ id }) => id === memberId) ?? ownMember;
  return {
    clientName: client?.name ?? null,
    ...(client && { phone: client.phones[0] ?? null }),
    propertyAddress: property?.address ?? null,
    propertyZone: property?.zone ?? null,
    memberName: member?.name,
  };
}
