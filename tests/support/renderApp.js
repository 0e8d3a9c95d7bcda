import { act, render } from "@testing-library/react-native";

import App from "../../src/App";
import { allowUpdatesOutsideAct } from "./allowUpdatesOutsideAct";
import { registerCleanup } from "./cleanup";
import { createDevice } from "./createDevice";

// Jest compiles modules in the middle of a flow, which can outlast the real 3 seconds and turn an
// answered write into a pending one. The queue's own tests cover that timeout.
jest.mock("../../src/offline/responseTimeout", () => ({ RESPONSE_TIMEOUT_MS: 60_000 }));

/**
 * Renders the whole app. With `agency` it starts signed in, as a new member with `role` or as the
 * administrator; without it, as a fresh install. `services` replaces individual fakes.
 */
export async function renderApp({ agency, role = "admin", services: overrides } = {}) {
  const member = role === "admin" ? agency?.admin : await agency.addMember(role);
  const { proxy, services } = await createDevice({ member, services: overrides });
  allowUpdatesOutsideAct();
  let view = render(<App services={services} />);
  registerCleanup(() => view.unmount());

  return {
    member,
    services,
    proxy,
    goOffline: () => act(async () => services.network.setConnected(false)),
    goOnline: () => act(async () => services.network.setConnected(true)),
    /** Only storage survives, as when the system kills the app. */
    async restart() {
      await view.unmountAsync();
      view = render(<App services={services} />);
    },
  };
}
