import { StyleSheet, View } from "react-native";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `stats` is a list of `{value, label, color?, onPress?}`. Those that do not fit wrap. */
export default function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color, onPress }) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            accessibilityLabel={`${value} ${label}`}
            onPress={onPress}
            style={styles.stat}
          >
            <AppText variant="heading" color={color} centered>
              {value}
            </AppText>
            <AppText variant="caption" color="secondaryText" centered maxFontSizeMultiplier={1.2}>
              {label}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}

// The negative margin moves the first divider of each line outside the row, which clips it.
const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", overflow: "hidden", rowGap: spacing.sm },
  stat: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    marginLeft: -1,
    paddingHorizontal: spacing.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.divider,
  },
});
