import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "./AppText";
import Card from "./Card";

const MAX_HERO_LENGTH = 14;

/** A card led by one large figure. `children` (a progress bar, stats, a chart) go below it. */
export default function FigurePanel({ label, value, note, color, children }) {
  const variant = String(value).length > MAX_HERO_LENGTH ? "title" : "hero";
  return (
    <Card>
      <View>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <View style={styles.figureRow}>
          <AppText variant={variant} color={color} maxFontSizeMultiplier={1.2}>
            {value}
          </AppText>
          {Boolean(note) && (
            <AppText variant="caption" color="secondaryText">
              {note}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  figureRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: spacing.sm,
  },
});
