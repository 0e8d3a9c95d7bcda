import { createContext, useContext, useMemo } from "react";
import { createStore, useStore } from "zustand";

import { useSessionSelector } from "../stores/session";
import { isUnsent } from "./queueEntry";

const EMPTY_QUEUE_STORE = createStore(() => ({ entries: [] }));

export const DataContext = createContext(null);

export function useDataRuntime() {
  return useContext(DataContext);
}

/** After a sign-out this is the stopped instance, for screens that have yet to unmount. */
export function useMemberSync() {
  return useSessionSelector((session) => session.sync);
}

export function useQueueEntries() {
  const store = useSessionSelector(({ status, sync }) =>
    status === "signedIn" ? sync.queue.store : EMPTY_QUEUE_STORE,
  );
  return useStore(store, (queue) => queue.entries);
}

/** The queued and rejected writes that the user knows about, oldest first. */
export function useUnsentEntries() {
  const entries = useQueueEntries();
  return useMemo(() => entries.filter((entry) => isUnsent(entry) && !entry.isSilent), [entries]);
}

/** False without a connection, and also when there is one but the server does not answer. */
export function useIsOnline() {
  const { connectivity } = useDataRuntime();
  return useStore(connectivity, (state) => state.isConnected && state.isReachable);
}
