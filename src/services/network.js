import NetInfo from "@react-native-community/netinfo";

// Only the link state is used. The default reachability probe would contact a third-party host,
// and would report a server on the local network as unreachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isConnected)` with the current state and on each change. */
  subscribe(listener) {
    // `isConnected` is null while unknown; a request may succeed then.
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};
