import { useDataRuntime, useMemberSync } from "../offline/DataContext";
import { useOnlineWrite } from "./core/useWrite";

/** Takes `{ name }`. */
export function useUpdateOwnMember() {
  const { updateProfile } = useDataRuntime();
  const sendRequest = useOnlineWrite((data) => ({ method: "PATCH", url: "/me", data }));
  return async (values) => updateProfile({ member: await sendRequest(values) });
}

/** Takes `{ currentPassword, newPassword }`. */
export function useChangePassword() {
  return useOnlineWrite((data) => ({ method: "POST", url: "/me/password", data }));
}

/** Takes `{ password }`; the last admin adds `agencyName`, which deletes the whole agency. */
export function useDeleteAccount() {
  const { eraseSession } = useDataRuntime();
  const sync = useMemberSync();
  const sendRequest = useOnlineWrite((data) => ({ method: "POST", url: "/me/deletion", data }));
  return async (values) => {
    await sendRequest(values);
    await eraseSession(sync);
  };
}
