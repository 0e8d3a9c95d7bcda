import { renderHook } from "@testing-library/react-native";

import { DataContext } from "../../src/offline/DataContext";
import { SessionContext } from "../../src/stores/session";
import { allowUpdatesOutsideAct } from "./allowUpdatesOutsideAct";
import { registerCleanup } from "./cleanup";
import { createDevice } from "./createDevice";
import { startRuntime } from "./startRuntime";

/** Renders a hook of src/api without screens, signed in as the agency's administrator. */
export async function renderDataHook(agency, useHook) {
  const { proxy, services } = await createDevice({ member: agency.admin });
  const runtime = await startRuntime(services);
  const wrapper = ({ children }) => (
    <DataContext value={runtime}>
      <SessionContext value={runtime.session}>{children}</SessionContext>
    </DataContext>
  );
  allowUpdatesOutsideAct();
  const { result, unmount } = renderHook(useHook, { wrapper });
  registerCleanup(unmount);
  return { result, proxy, runtime };
}
