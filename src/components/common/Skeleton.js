import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import Card from "./Card";
import RowGroup from "./RowGroup";

/** The placeholder of loading content. `variant` is "rows" or "cards" (with a photo). */
export default function Skeleton({ variant = "rows", count = variant === "rows" ? 5 : 2 }) {
  const { t } = useTranslation();
  const indexes = Array.from({ length: count }, (_, index) => index);
  const lines = (
    <View style={styles.lines}>
      <View style={[styles.line, styles.titleLine]} />
      <View style={styles.line} />
    </View>
  );

  return (
    <View accessible accessibilityLabel={t("common.loading")} aria-busy style={styles.container}>
      {variant === "rows" ? (
        <RowGroup>
          {indexes.map((index) => (
            <View key={index} style={styles.row}>
              <View style={styles.circle} />
              {lines}
            </View>
          ))}
        </RowGroup>
      ) : (
        indexes.map((index) => (
          <Card key={index} padded={false}>
            <View style={styles.photo} />
            <View style={styles.row}>{lines}</View>
          </Card>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: {
    minHeight: 68,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  circle: { width: 44, height: 44, borderRadius: radii.round, backgroundColor: colors.divider },
  photo: {
    height: 164,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: "75%", height: 10, borderRadius: radii.round, backgroundColor: colors.divider },
  titleLine: { width: "50%", height: 14 },
});
