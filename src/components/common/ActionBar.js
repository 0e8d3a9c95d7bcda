import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import useBottomInset from "./useBottomInset";

/** The fixed dark bar of a Screen. Its buttons share the width; a secondary one is "inverse". */
export default function ActionBar({ children }) {
  const paddingBottom = Math.max(useBottomInset(), spacing.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={styles.slot}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.header,
  },
  slot: { flex: 1 },
});
