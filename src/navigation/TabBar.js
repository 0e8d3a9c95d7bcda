import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, StyleSheet, useWindowDimensions, View } from "react-native";

import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import Touchable from "../components/common/Touchable";
import { colors, radii, spacing, typography } from "../styles/theme";

const INDICATOR_WIDTH = 36;
const SLIDE_DURATION_MS = 200;
// Below this, "Propiedades" in bold does not fit at the regular size.
const MIN_REGULAR_TAB_WIDTH = 72;

function TabIndicator({ tabIndex, tabWidth }) {
  const [position] = useState(() => new Animated.Value(tabIndex));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      const duration = isMotionReduced ? 0 : SLIDE_DURATION_MS;
      Animated.timing(position, { toValue: tabIndex, duration, useNativeDriver: true }).start();
    });
  }, [position, tabIndex]);

  const translateX = position.interpolate({ inputRange: [0, 1], outputRange: [0, tabWidth] });
  const left = (tabWidth - INDICATOR_WIDTH) / 2;
  return <Animated.View style={[styles.indicator, { left, transform: [{ translateX }] }]} />;
}

export default function TabBar({ state, descriptors, navigation, insets }) {
  const tabWidth = useWindowDimensions().width / state.routes.length;

  function selectTab(route) {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? "text" : "secondaryText";
        return (
          <Touchable
            key={route.key}
            accessibilityRole="tab"
            accessibilityLabel={title}
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText
              bold={isSelected}
              variant="caption"
              color={color}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={tabWidth < MIN_REGULAR_TAB_WIDTH ? styles.compactLabel : styles.label}
            >
              {title}
            </AppText>
          </Touchable>
        );
      })}
      <TabIndicator tabIndex={state.index} tabWidth={tabWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: "center", paddingTop: 10, paddingBottom: spacing.xs },
  label: { fontSize: typography.badge.fontSize },
  compactLabel: { fontSize: 10.5 },
  indicator: {
    position: "absolute",
    top: 0,
    width: INDICATOR_WIDTH,
    height: 4,
    borderBottomLeftRadius: radii.round,
    borderBottomRightRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
