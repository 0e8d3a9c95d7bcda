import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The pill is 36 high inside a touch target of 44. `onRemove` adds a separate remove button. */
export default function Chip({
  label,
  isSelected = false,
  icon,
  hasChevron,
  onPress,
  onRemove,
  accessibilityRole = "button",
  accessibilityLabel = label,
}) {
  const { t } = useTranslation();
  const color = isSelected ? "inverseText" : "text";
  const stateName = accessibilityRole === "button" ? "aria-selected" : "aria-checked";

  return (
    <View style={styles.container}>
      <Touchable
        accessibilityRole={accessibilityRole}
        accessibilityLabel={accessibilityLabel}
        {...{ [stateName]: isSelected }}
        onPress={onPress ?? onRemove}
        style={styles.target}
      >
        <View style={[styles.pill, isSelected && styles.selected, onRemove && styles.removable]}>
          {icon && <Icon name={icon} size={16} color={color} />}
          <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
          {hasChevron && <Icon name="chevron-down" size={16} color={color} />}
        </View>
      </Touchable>
      {onRemove && (
        <Touchable
          accessibilityLabel={t("common.remove", { name: label })}
          onPress={onRemove}
          style={styles.removeButton}
        >
          <Icon name="close" size={16} color={color} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: "100%" },
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
  pill: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  removable: { paddingRight: 36 },
  label: { flexShrink: 1 },
  removeButton: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    width: sizes.touchTarget,
    alignItems: "flex-end",
    justifyContent: "center",
    paddingRight: spacing.md,
  },
});
