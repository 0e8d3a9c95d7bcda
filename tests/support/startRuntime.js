import { waitFor } from "@testing-library/react-native";

import { createDataRuntime } from "../../src/offline/createDataRuntime";
import { registerCleanup } from "./cleanup";

/** Starts the data layer without screens, on the services of `createDevice`. */
export async function startRuntime(services) {
  const runtime = createDataRuntime(services);
  const stop = runtime.start();
  registerCleanup(stop);
  const getSession = runtime.session.getState;
  await waitFor(() => expect(getSession().status).not.toBe("loading"), { interval: 5 });
  return {
    ...runtime,
    stop,
    getSession,
    getQueue: () => getSession().sync.queue,
    getEntries: () => getSession().sync.queue.store.getState().entries,
  };
}
