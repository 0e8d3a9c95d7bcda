import { createContext, useContext, useMemo } from "react";
import { createStore, useStore } from "zustand";

import { useSessionSelector } from "../stores/session";
import { isUnsent } from "./queueEntry";

const EMPTY_QUEUE_STORE = createStore(() => ({ entries: [] }));

export const DataContext = createContext(null);

export function useDataRuntime() {
  return useContext(DataContext);
}

export function useMemberSync() {
  return useSessionSelector((session) => session.sync);
}

export function useQueueEntries() {
  return useStore(useMemberSync()?.queue.store ?? EMPTY_QUEUE_STORE, (queue) => queue.entries);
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
