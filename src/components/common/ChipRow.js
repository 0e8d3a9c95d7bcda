import { ScrollView, StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";

/** Scrolls horizontally up to the screen's edges, or wraps onto more lines with `wrap`. */
export default function ChipRow({ wrap = false, children }) {
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
