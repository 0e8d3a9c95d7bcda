import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

/** Lays out short fields side by side, with equal widths. */
export default function FieldRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((field) => (
        <View key={field.key} style={styles.cell}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  cell: { flex: 1 },
});
