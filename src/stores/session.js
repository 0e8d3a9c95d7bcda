import { createContext, useContext } from "react";
import { createStore, useStore } from "zustand";

export const SIGNED_OUT_STATE = {
  status: "signedOut",
  member: null,
  agency: null,
  credentials: null,
  hasExpired: false,
};

export function createSessionStore(initialState) {
  return createStore(() => ({ ...SIGNED_OUT_STATE, status: "loading", ...initialState }));
}

export const SessionContext = createContext(null);

export function useSessionSelector(selector) {
  return useStore(useContext(SessionContext), selector);
}

/** `status` is "loading", "signedOut" or "signedIn". `member` and `agency` need "signedIn". */
export function useSession() {
  return {
    status: useSessionSelector((session) => session.status),
    member: useSessionSelector((session) => session.member),
    agency: useAgency(),
  };
}

export function useAgency() {
  return useSessionSelector((session) => session.agency);
}

export function useHasPermission(name) {
  return useSessionSelector((session) => session.member?.permissions.includes(name) ?? false);
}
