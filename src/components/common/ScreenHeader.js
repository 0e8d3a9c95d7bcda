import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, sizes, spacing } from "../../styles/theme";
import AppText from "./AppText";
import IconButton from "./IconButton";
import useIsTabScreen from "./useIsTabScreen";

/**
 * `headerActions` is a list of IconButton props. `headerLeft` and `headerRight` flank the title;
 * `headerContent` (a search field, a segmented control) goes below it.
 */
export default function ScreenHeader({
  title,
  subtitle,
  headerLeft,
  headerRight,
  headerActions = [],
  headerContent,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const hasBackButton = !isTabScreen && navigation.canGoBack();
  const titleVariant = headerLeft ? "row" : hasBackButton ? "heading" : "title";

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            color="inverseText"
            label={t("common.back")}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        {headerLeft && <View style={styles.left}>{headerLeft}</View>}
        <View style={styles.titles}>
          {Boolean(title) && (
            <AppText
              variant={titleVariant}
              color="inverseText"
              accessibilityRole="header"
              numberOfLines={2}
            >
              {title}
            </AppText>
          )}
          {Boolean(subtitle) && (
            <AppText variant="caption" color="headerSecondaryText" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {headerRight}
        {headerActions.length > 0 && (
          <View style={styles.actions}>
            {headerActions.map((action) => (
              <IconButton key={action.icon} color="inverseText" {...action} />
            ))}
          </View>
        )}
      </View>
      {headerContent && (
        <View style={[styles.content, Boolean(subtitle) && styles.contentAfterSubtitle]}>
          {headerContent}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    backgroundColor: colors.header,
  },
  titleRow: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  backButton: { marginLeft: -10, marginRight: 2 },
  left: { marginRight: spacing.md },
  titles: { flex: 1 },
  actions: { flexDirection: "row", marginRight: -10 },
  content: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  contentAfterSubtitle: { paddingTop: spacing.md },
});
