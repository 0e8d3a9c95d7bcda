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
