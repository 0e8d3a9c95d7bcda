import { StyleSheet, View } from "react-native";

import { colors, sizes } from "../../styles/theme";
import AppText from "./AppText";
import Touchable from "./Touchable";

/** `stats` is a list of `{value, label, color?, onPress?}`. */
export default function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color, onPress }, index) => {
        const Container = onPress ? Touchable : View;
        return (
          <Container
            key={label}
            accessible
            accessibilityLabel={`${value} ${label}`}
            onPress={onPress}
            style={[styles.stat, index > 0 && styles.divided]}
          >
            <AppText variant="heading" color={color} numberOfLines={1} adjustsFontSizeToFit>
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

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  stat: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: 56,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    paddingHorizontal: 2,
  },
  divided: { borderLeftWidth: 1, borderLeftColor: colors.divider },
});
