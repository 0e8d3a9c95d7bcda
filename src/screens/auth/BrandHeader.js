import { useTranslation } from "react-i18next";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import Svg, { Path } from "react-native-svg";

import AppText from "../../components/common/AppText";
import { colors, spacing } from "../../styles/theme";

const COMPACT_WINDOW_HEIGHT = 700;

export default function BrandHeader() {
  const { t } = useTranslation();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.header, isCompact && styles.compact]}>
      <Svg width={56} height={56} viewBox="0 0 56 56" aria-hidden style={styles.mark}>
        <Path
          d="M21 0h30a5 5 0 0 1 5 5v46a5 5 0 0 1-5 5H5a5 5 0 0 1-5-5V21z"
          fill={colors.primary}
        />
        <Path d="M22 56V36a9 9 0 0 1 18 0v20z" fill={colors.attention} />
      </Svg>
      <AppText variant="hero" color="inverseText" accessibilityRole="header">
        Ochava
      </AppText>
      <AppText variant="row" color="headerSecondaryText">
        {t("auth.tagline")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingTop: 64,
    paddingBottom: spacing.xxl,
    backgroundColor: colors.header,
  },
  compact: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  mark: { marginBottom: spacing.lg },
});
