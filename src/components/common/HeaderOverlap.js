import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";

const OVERSCROLL_HEIGHT = 600;

/** Continues the header's colour under the first card, and above it during overscroll. */
export default function HeaderOverlap() {
  return <View style={styles.band} />;
}

const styles = StyleSheet.create({
  band: {
    height: OVERSCROLL_HEIGHT + sizes.headerOverlap,
    marginTop: -OVERSCROLL_HEIGHT,
    marginBottom: -sizes.headerOverlap + spacing.xs,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.header,
  },
});
