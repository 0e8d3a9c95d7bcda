import { useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Animated,
  KeyboardAvoidingView,
  PanResponder,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import IconButton from "../common/IconButton";
import KeyboardScrollView from "../common/KeyboardScrollView";
import useBottomInset from "../common/useBottomInset";

const ENTRY_DISTANCE = 64;
const DISMISS_DISTANCE = 80;

function animateToRest(translateY) {
  Animated.timing(translateY, { toValue: 0, duration: 160, useNativeDriver: true }).start();
}

export default function SheetPanel({
  title,
  subtitle,
  onClose,
  footer,
  scrollable = true,
  contentStyle,
  children,
}) {
  const { t } = useTranslation();
  const marginTop = useSafeAreaInsets().top + spacing.xl;
  const paddingBottom = Math.max(useBottomInset(), spacing.lg);
  const [translateY] = useState(() => new Animated.Value(ENTRY_DISTANCE));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      isReduced ? translateY.setValue(0) : animateToRest(translateY),
    );
  }, [translateY]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dy }) => dy > spacing.xs,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(dy, 0)),
        onPanResponderEnd: (_, { dy }) => {
          animateToRest(translateY);
          if (dy > DISMISS_DISTANCE) onClose();
        },
      }),
    [translateY, onClose],
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        style={[
          styles.sheet,
          !scrollable && styles.filled,
          { marginTop, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <View {...dragResponder.panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.filled}>
              <AppText variant="heading" accessibilityRole="header">
                {title}
              </AppText>
              {Boolean(subtitle) && (
                <AppText variant="caption" color="secondaryText">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton
              icon="close"
              color="secondaryText"
              label={t("common.close")}
              onPress={onClose}
            />
          </View>
        </View>
        {scrollable ? (
          <KeyboardScrollView contentContainerStyle={[styles.content, contentStyle]}>
            {children}
          </KeyboardScrollView>
        ) : (
          <View style={[styles.content, styles.filled, contentStyle]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  filled: { flex: 1 },
  handle: {
    width: 40,
    height: 5,
    alignSelf: "center",
    marginVertical: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.headerSecondaryText,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
