import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import Divider from "./Divider";

/** One row's slice of a grouped card, for virtualized lists, whose rows share no parent view. */
export default function GroupedItem({ isFirst, isLast, dividerInset, children }) {
  return (
    <View style={[styles.clip, isFirst && styles.firstClip, isLast && styles.lastClip]}>
      <View
        style={[
          styles.slice,
          isFirst ? styles.first : styles.extendedUp,
          isLast ? styles.last : styles.extendedDown,
        ]}
      >
        {!isFirst && <Divider inset={dividerInset} />}
        {children}
      </View>
    </View>
  );
}

// A slice extends past its clipping view, so that its shadow is continuous along the sides.
const styles = StyleSheet.create({
  clip: { overflow: "hidden", marginHorizontal: -spacing.sm, paddingHorizontal: spacing.sm },
  firstClip: { paddingTop: spacing.xs },
  lastClip: { paddingBottom: spacing.sm },
  slice: { ...shadows.card, backgroundColor: colors.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  extendedUp: { marginTop: -spacing.sm, paddingTop: spacing.sm },
  extendedDown: { marginBottom: -spacing.sm, paddingBottom: spacing.sm },
});
