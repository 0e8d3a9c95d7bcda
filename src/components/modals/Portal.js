import { NavigationContext, NavigationRouteContext } from "@react-navigation/native";
import { useContext, useId, useLayoutEffect } from "react";

import { useIsOnScreen } from "../../utils/useIsOnScreen";
import { OverlayContext } from "./OverlayContext";
import OverlayLayer from "./OverlayLayer";

/**
 * Renders `children` in the OverlayProvider, with the navigation contexts of the current screen.
 * While another screen is focused they are hidden and keep their state.
 *
 * `children` arrive one commit late, so the state of a text input must live inside them. Otherwise
 * React Native restores the previous text on each keystroke, which moves the cursor.
 */
export default function Portal({ onClose, children }) {
  const id = useId();
  const { setLayer, removeLayer } = useContext(OverlayContext);
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const isFocused = useIsOnScreen();

  useLayoutEffect(() => {
    setLayer(
      id,
      <OverlayLayer isHidden={!isFocused} onClose={onClose}>
        <NavigationContext.Provider value={navigation}>
          <NavigationRouteContext.Provider value={route}>
            {children}
          </NavigationRouteContext.Provider>
        </NavigationContext.Provider>
      </OverlayLayer>,
    );
  }, [id, setLayer, isFocused, onClose, navigation, route, children]);
  useLayoutEffect(() => () => removeLayer(id), [id, removeLayer]);

  return null;
}
