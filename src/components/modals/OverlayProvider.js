import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";

import { OverlayContext } from "./OverlayContext";
import ToastHost from "./ToastHost";

/**
 * Draws sheets, dialogs and toasts above the navigator. React Native's Modal is not used: on iOS
 * it cannot open while another one is open or closing, and it covers toasts.
 */
export default function OverlayProvider({ children }) {
  const [layers, setLayers] = useState(() => new Map());
  const overlay = useMemo(
    () => ({
      setLayer: (id, element) => setLayers((current) => new Map(current).set(id, element)),
      removeLayer: (id) =>
        setLayers((current) => new Map([...current].filter(([layerId]) => layerId !== id))),
    }),
    [],
  );
  const topLayerId = [...layers].filter(([, element]) => !element.props.isHidden).pop()?.[0];

  return (
    <OverlayContext.Provider value={overlay}>
      <View aria-hidden={topLayerId !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, element]) => (
        <View
          key={id}
          aria-hidden={id !== topLayerId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, element.props.isHidden && styles.hidden]}
        >
          {element}
        </View>
      ))}
      <ToastHost />
    </OverlayContext.Provider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { display: "none" },
});
