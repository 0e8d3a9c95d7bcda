import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Animated, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "../../../components/common/AppText";
import IconButton from "../../../components/common/IconButton";
import { colors, spacing } from "../../../styles/theme";

const FADE_SCROLL_RANGE = [80, 150];

/** Floats over the gallery, and becomes the dark header as the gallery scrolls away. */
export default function GalleryHeader({ title, scrollY, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const opacity = scrollY.interpolate({
    inputRange: FADE_SCROLL_RANGE,
    outputRange: [0, 1],
    extrapolate: "clamp",
  });

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.background, { opacity }]} />
      <IconButton
        icon="arrow-back"
        tone="overlay"
        label={t("common.back")}
        onPress={() => navigation.goBack()}
      />
      <Animated.View aria-hidden style={[styles.title, { opacity }]}>
        <AppText variant="row" bold color="inverseText" numberOfLines={1}>
          {title}
        </AppText>
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  background: { backgroundColor: colors.header },
  title: { flex: 1 },
});
