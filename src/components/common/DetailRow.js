import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "./AppText";

/** A read-only label and value, for a RowGroup. */
export default function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText selectable style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1, maxWidth: "100%" },
});
