import { StyleSheet, View } from "react-native";

import { radii, spacing, tones } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

export default function Badge({ label, tone = "primary", icon, style }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }, style]}>
      {icon && <Icon name={icon} size={14} style={{ color: foreground }} />}
      <AppText variant="badge" maxFontSizeMultiplier={1.3} style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
