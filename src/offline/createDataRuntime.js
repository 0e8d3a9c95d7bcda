import { AppState } from "react-native";
import { createStore } from "zustand";

import { createApiClient } from "../api/core/createApiClient";
import { SIGNED_OUT_STATE, createSessionStore } from "../stores/session";
import { createSessionStorage, parseSession } from "../stores/sessionStorage";
import { createMemberSync } from "./createMemberSync";

/** Owns the session, and starts and stops the signed-in member's synchronization with it. */
export function createDataRuntime(services) {
  const session = createSessionStore({ sync: null });
  const sessionStorage = createSessionStorage(services);
  // `isConnected` is the device's report; `isReachable` is the result of the last request.
  const connectivity = createStore(() => ({ isConnected: true, isReachable: true }));
  const credentials = {
    get: () => session.getState().credentials,
    replace: (response) => updateSession(parseSession(response)),
    expire: () => closeSession({ hasExpired: true }),
  };
  const api = createApiClient({ apiUrl: services.apiUrl, credentials, connectivity });

  async function updateSession(values) {
    const current = session.getState();
    // Comparing by value keeps `member` and `agency` stable, so that screens do not render again.
    const changes = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(current[name]),
    );
    if (changes.length === 0) return;
    session.setState(Object.fromEntries(changes));
    await sessionStorage.save(session.getState());
  }

  /** Takes `member`, `agency` or both. A response that outlives its session is ignored. */
  async function updateProfile(profile) {
    const current = session.getState();
    const isCurrent = Object.entries(profile).every(([name, { id }]) => current[name]?.id === id);
    if (isCurrent) await updateSession(profile);
  }

  async function openSession(values, signal) {
    const sync = createMemberSync({
      memberId: values.member.id,
      services,
      api,
      connectivity,
      credentials,
      hasPermission: (name) => session.getState().member?.permissions.includes(name),
      onProfile: updateSession,
    });
    await sync.restore();
    if (signal?.aborted) return;
    session.setState({ ...values, sync, status: "signedIn", hasExpired: false });
    sync.start();
  }

  /** Unsent writes stay in storage, and are sent when the same member signs in again. */
  async function closeSession({ hasExpired }) {
    const { sync } = session.getState();
    sync.stop();
    session.setState({ ...SIGNED_OUT_STATE, hasExpired });
    await Promise.all([sessionStorage.clear(), sync.clearCache()]);
  }

  async function signIn(response) {
    const values = parseSession(response);
    await sessionStorage.save(values);
    await openSession(values);
  }

  async function signOut() {
    const { refreshToken } = credentials.get();
    await closeSession({ hasExpired: false });
    // Signing out works offline too: the token is then left to expire.
    const request = { method: "POST", url: "/auth/logout", data: { refreshToken } };
    await Promise.allSettled([api.sendAnonymous(request)]);
  }

  /** Removes all that the device holds of the deleted member who owns `sync`, unsent writes too. */
  async function eraseSession(sync) {
    // The closed socket may have ended the session before the deletion's response arrived.
    if (session.getState().status === "signedIn") await closeSession({ hasExpired: false });
    else session.setState({ hasExpired: false });
    await sync.queue.clear();
  }

  async function restoreSession(signal) {
    try {
      const values = await sessionStorage.load();
      if (values) await openSession(values, signal);
      else session.setState(SIGNED_OUT_STATE);
    } catch {
      // Android cannot decrypt keychain values that were restored from another device's backup.
      session.setState(SIGNED_OUT_STATE);
    }
  }

  /** Returns the function that stops the runtime. */
  function start() {
    const abortController = new AbortController();
    const unsubscribeNetwork = services.network.subscribe((isConnected) =>
      connectivity.setState({ isConnected }),
    );
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      const { status, sync } = session.getState();
      if (appState === "active" && status === "signedIn") sync.reconnect();
    });
    restoreSession(abortController.signal);
    return function stop() {
      abortController.abort();
      unsubscribeNetwork();
      appStateSubscription.remove();
      session.getState().sync?.stop();
      session.setState({ credentials: null });
    };
  }

  return { session, connectivity, api, start, signIn, signOut, updateProfile, eraseSession };
}
