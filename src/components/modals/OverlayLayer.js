import { useEffect, useEffectEvent, useLayoutEffect } from "react";
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from "react-native";

import { colors } from "../../styles/theme";

/** The backdrop of a sheet or dialog. A tap on it, Android's back button and iOS's escape close it. */
export default function OverlayLayer({ isHidden = false, onClose, children }) {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useEffect(() => {
    if (isHidden) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isHidden]);

  return (
    <View style={styles.layer} onAccessibilityEscape={onClose}>
      <Pressable aria-hidden onPress={onClose} style={[StyleSheet.absoluteFill, styles.backdrop]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
});
