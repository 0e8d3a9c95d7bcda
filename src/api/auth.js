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

export function useSignOut() {
  return useDataRuntime().signOut;
}
