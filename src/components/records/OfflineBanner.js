import { useNavigation, useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline, useUnsentEntries } from "../../offline/DataContext";
import { sizes, spacing, tones } from "../../styles/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

/** Shows while the server is unreachable, and while a rejected write needs a decision. */
export default function OfflineBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnUnsentChanges = useRoute().name === "UnsentChanges";
  const isOnline = useIsOnline();
  const entries = useUnsentEntries();
  const rejectedCount = entries.filter((entry) => entry.status === "rejected").length;
  if (isOnline && (rejectedCount === 0 || isOnUnsentChanges)) return null;

  const { background, foreground } = isOnline ? tones.error : tones.attention;
  const textStyle = { color: foreground };
  const isLink = entries.length > 0 && !isOnUnsentChanges;
  const Container = isLink ? Touchable : View;
  return (
    <Container
      accessibilityLiveRegion="polite"
      onPress={isLink ? () => navigation.navigate("UnsentChanges") : undefined}
      style={[styles.banner, { backgroundColor: background }]}
    >
      <Icon
        name={isOnline ? "alert-circle-outline" : "cloud-offline-outline"}
        size={20}
        style={textStyle}
      />
      <View style={styles.texts}>
        <AppText bold variant="label" style={textStyle}>
          {isOnline ? t("offline.rejectedCount", { count: rejectedCount }) : t("offline.offline")}
        </AppText>
        {!isOnline && entries.length > 0 && (
          <AppText variant="label" style={textStyle}>
            {t("offline.unsentCount", { count: entries.length })}
          </AppText>
        )}
      </View>
      {isLink && (
        <AppText bold variant="label" style={textStyle}>
          {t("offline.view")}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
});
