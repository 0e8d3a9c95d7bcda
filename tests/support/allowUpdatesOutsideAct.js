import { registerCleanup } from "./cleanup";

/** Real responses arrive at any time, so React must not expect every update inside act(). */
export function allowUpdatesOutsideAct() {
  const environmentFlag = jest.replaceProperty(globalThis, "IS_REACT_ACT_ENVIRONMENT", false);
  registerCleanup(() => environmentFlag.restore());
}
