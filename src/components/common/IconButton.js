import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing, tones } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** With `tone`, the icon is drawn on a filled circle. */
export default function IconButton({
  icon,
  label,
  onPress,
  color,
  tone,
  badgeCount = 0,
  disabled,
  style,
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      accessibilityValue={badgeCount > 0 ? { text: String(badgeCount) } : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        tone && { backgroundColor: tones[tone].background },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon
        name={icon}
        size={tone ? 22 : 24}
        color={color}
        style={tone && { color: tones[tone].foreground }}
      />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="badge" maxFontSizeMultiplier={1.2} numberOfLines={1}>
            {badgeCount > 99 ? "99+" : badgeCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  disabled: { opacity: 0.35 },
  badge: {
    position: "absolute",
    top: 3,
    right: 1,
    minWidth: 18,
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.attention,
  },
});
