import { StyleSheet, View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { colors, radii, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/**
 * The map service's view in a rounded frame, or nothing where the device cannot show a map. With
 * `onOpen` the whole card is one button. The remaining props go to the map.
 */
export default function MapCard({ label, caption, onOpen, style, children, ...mapProps }) {
  const { map } = useServices();
  if (!map.isAvailable) return null;

  return (
    <View style={[styles.frame, style]}>
      <View style={[StyleSheet.absoluteFill, onOpen && styles.inert]} aria-hidden={Boolean(onOpen)}>
        <map.View {...mapProps} />
      </View>
      {Boolean(caption) && (
        <View style={[styles.caption, styles.inert]}>
          <AppText variant="badge">{caption}</AppText>
        </View>
      )}
      {onOpen && (
        <Touchable accessibilityLabel={label} onPress={onOpen} style={StyleSheet.absoluteFill} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 170,
    overflow: "hidden",
    borderRadius: radii.card,
    backgroundColor: colors.mapBackground,
  },
  inert: { pointerEvents: "none" },
  // At the top, because the map's provider puts its credit at the bottom.
  caption: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: "78%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.card,
  },
});
