import { StyleSheet, View } from "react-native";

import { colors, radii } from "../../styles/theme";

/** `progress` is between 0 and 1. Without `label`, the bar is decorative. */
export default function ProgressBar({ progress, label, color = "primary", style }) {
  const percentage = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      accessibilityValue={label ? { min: 0, max: 100, now: percentage } : undefined}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: radii.round,
    backgroundColor: colors.divider,
  },
  fill: { height: "100%" },
});
