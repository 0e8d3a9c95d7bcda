import { StyleSheet, Switch, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import Touchable from "../common/Touchable";

/** A labelled switch that is not bound to a form. The whole row is the touch target. */
export default function SwitchRow({ label, hint, value, onChange, disabled }) {
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.texts}>
        <AppText variant="row" color={disabled ? "secondaryText" : "text"}>
          {label}
        </AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={disabled}
          thumbColor={colors.card}
          trackColor={{ false: colors.inputBorder, true: colors.primary }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.lg },
  texts: { flex: 1 },
  indicator: { pointerEvents: "none" },
});
