import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

const TEXT_COLORS = {
  primary: "inverseText",
  danger: "inverseText",
  outline: "primary",
  inverse: "inverseText",
  text: "primary",
  dangerText: "error",
};

export default function Button({
  title,
  onPress,
  icon,
  variant = "primary",
  isLoading = false,
  disabled = false,
  accessibilityLabel = title,
  style,
}) {
  const textColor = TEXT_COLORS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator color={colors[textColor]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={textColor} />}
      <AppText bold centered color={textColor} style={styles.title}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  title: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  danger: { backgroundColor: colors.error },
  outline: { borderWidth: 1, borderColor: colors.primary },
  inverse: { borderWidth: 1, borderColor: colors.inverseText },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  dangerText: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
});
