import { useDataRuntime } from "../offline/DataContext";

function useAuthentication(url) {
  const { api, signIn } = useDataRuntime();
  return async (data) => signIn(await api.sendAnonymous({ method: "POST", url, data }));
}

/** Takes `{ email, password }`. */
export function useSignIn() {
  return useAuthentication("/auth/login");
}

/** Takes `{ name, email, password }` with either `agency` or `inviteCode`. */
export function useRegister() {
  return useAuthentication("/auth/register");
}

/** Takes `{ email, language }`. Resolves with `{ mailEnabled }`, whether or not the account exists. */
export function useRequestPasswordReset() {
  const { api } = useDataRuntime();
  return (data) => api.sendAnonymous({ method: "POST", url: "/auth/password-reset", data });
}

/** Takes `{ email, code, newPassword }`, and signs in. */
export function useResetPassword() {
  return useAuthentication("/auth/password-reset/confirm");
}

export function useSignOut() {
  return useDataRuntime().signOut;
}
