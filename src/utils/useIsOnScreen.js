import { NavigationContext } from "@react-navigation/native";
import { useCallback, useContext, useSyncExternalStore } from "react";

/** Like React Navigation's `useIsFocused`, but true outside a screen, as in the tab bar. */
export function useIsOnScreen() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const removers = ["focus", "blur"].map((event) => navigation?.addListener(event, listener));
      return () => removers.forEach((removeListener) => removeListener?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
