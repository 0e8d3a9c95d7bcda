import { StyleSheet, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { colors, spacing } from "../../styles/theme";
import { layOutBars } from "../../utils/charts";
import AppText from "../common/AppText";

const BAR_HEIGHT = 10;

/** Horizontal bars, which leave room for long labels. Values are not negative. */
export default function BarChart({ points }) {
  return (
    <View style={styles.chart}>
      {layOutBars(points).map(({ key, label, text, length, color }) => (
        <View key={key} accessible accessibilityLabel={`${label}: ${text}`} style={styles.bar}>
          <View style={styles.texts}>
            <AppText variant="label" numberOfLines={1} style={styles.label}>
              {label}
            </AppText>
            <AppText variant="caption" color="secondaryText" tabular>
              {text}
            </AppText>
          </View>
          <Svg width="100%" height={BAR_HEIGHT}>
            <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.primaryTint} />
            <Rect
              width={`${length}%`}
              height={BAR_HEIGHT}
              rx={BAR_HEIGHT / 2}
              fill={colors[color]}
            />
          </Svg>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  bar: { gap: spacing.xs },
  texts: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  label: { flex: 1 },
});
