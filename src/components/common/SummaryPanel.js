import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "./AppText";

/** A tinted breakdown. `lines` is a list of `{label, value, isTotal?}`. */
export default function SummaryPanel({ lines }) {
  return (
    <View style={styles.panel}>
      {lines.map(({ label, value, isTotal }, index) => {
        const variant = isTotal ? "heading" : "body";
        return (
          <View key={index} accessible style={styles.line}>
            <AppText variant={variant} color="primaryText">
              {label}
            </AppText>
            <AppText variant={variant} color="primaryText" tabular style={styles.value}>
              {value}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  line: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md },
  value: { flexGrow: 1, textAlign: "right" },
});
