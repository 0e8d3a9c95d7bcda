import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Animated, KeyboardAvoidingView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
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

  // The screen reader does not notice a layer that appears in the same window.
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.xs)
    .onUpdate(({ translationY }) => translateY.setValue(Math.max(translationY, 0)))
    .onEnd(({ translationY }, isCompleted) => {
      animateToRest(translateY);
      if (isCompleted && translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Animated.View
        style={[
          styles.sheet,
          !scrollable && styles.filled,
          { marginTop, paddingBottom, transform: [{ translateY }] },
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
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
        </GestureDetector>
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
