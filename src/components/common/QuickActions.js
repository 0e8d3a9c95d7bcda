import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "./AppText";
import TintedIcon from "./TintedIcon";
import Touchable from "./Touchable";

/** `actions` is a list of `{icon, label, onPress, disabled?}`; falsy entries are skipped. */
export default function QuickActions({ actions, style }) {
  return (
    <View style={[styles.row, style]}>
      {actions.filter(Boolean).map(({ icon, label, onPress, disabled }) => (
        <Touchable
          key={label}
          accessibilityLabel={label}
          disabled={disabled}
          onPress={onPress}
          style={[styles.action, disabled && styles.disabled]}
        >
          <TintedIcon name={icon} />
          <AppText variant="caption" centered maxFontSizeMultiplier={1.2}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-evenly",
    rowGap: spacing.md,
  },
  action: { minWidth: "17%", alignItems: "center", gap: spacing.xs },
  disabled: { opacity: 0.4 },
});
