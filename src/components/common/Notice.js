import { StyleSheet, View } from "react-native";

import { radii, sizes, spacing, tones } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** An inline message with an optional action: a warning, a denied permission, a failed save. */
export default function Notice({
  message,
  tone = "attention",
  icon = "alert-circle-outline",
  actionLabel,
  onAction,
  style,
}) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon name={icon} size={20} style={{ color: foreground }} />
      <AppText
        variant="label"
        accessibilityRole="alert"
        accessibilityLiveRegion="polite"
        style={[styles.message, { color: foreground }]}
      >
        {message}
      </AppText>
      {onAction && (
        <Touchable accessibilityLabel={actionLabel} onPress={onAction} style={styles.action}>
          <AppText bold centered variant="label" style={{ color: foreground }}>
            {actionLabel}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.thumbnail,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "35%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
});
