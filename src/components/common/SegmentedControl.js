import { StyleSheet, View } from "react-native";

import { colors, radii, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `inverse` is for the dark header. */
export default function SegmentedControl({ options, value, onChange, label, inverse = false }) {
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={label}
      style={[styles.track, inverse && styles.inverseTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                bold
                variant="label"
                color={isSelected || inverse ? "inverseText" : "text"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radii.round, backgroundColor: colors.divider },
  inverseTrack: { backgroundColor: colors.headerControl },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  selected: { backgroundColor: colors.primary },
});
