import { useListQuery } from "./core/useListQuery";
import { useOnlineWrite } from "./core/useWrite";
import { MEMBERS } from "./prefetchedLists";

/** @returns {import("./types").ListQuery<"MemberResponse">} */
export function useMembers() {
  return useListQuery(MEMBERS);
}

/** Resolves with `{ code, expiresAt }`. */
export function useCreateInvite() {
  return useOnlineWrite(({ role }) => ({ method: "POST", url: "/invites", data: { role } }));
}

/** @returns {import("./types").ListQuery<"InviteResponse">} */
export function useInvites() {
  return useListQuery({ resource: "invites", url: "/invites", filters: { limit: 200 } });
}

export function useRevokeInvite() {
  return useOnlineWrite(({ id }) => ({ method: "DELETE", url: `/invites/${id}` }));
}

/** `values` has any of `role`, `active` and `successorId`. */
export function useUpdateMember() {
  return useOnlineWrite(({ id }, values) => ({
    method: "PATCH",
    url: `/members/${id}`,
    data: values,
  }));
}

/** Resolves with `{ code, expiresAt }`. */
export function useCreateResetCode() {
  return useOnlineWrite(({ id }) => ({ method: "POST", url: `/members/${id}/reset-code` }));
}
