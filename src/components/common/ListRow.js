import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import PendingMark from "./PendingMark";
import TintedIcon from "./TintedIcon";
import Touchable from "./Touchable";

/**
 * `right` is part of the row's touch target. `action` is a control beside it, which screen
 * readers reach separately; `titleAction` is one that narrows only the title's line.
 * `titleAccessory` (a badge) shares the title's line, and `children` go below the subtitle.
 */
export default function ListRow({
  title,
  titleColor,
  titleAccessory,
  titleAction,
  subtitle,
  subtitleColor = "secondaryText",
  icon,
  tone,
  left,
  value,
  right,
  action,
  isPending,
  hasChevron,
  onPress,
  style,
  children,
  ...touchableProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={[styles.content, style]} {...touchableProps}>
        {icon ? <TintedIcon name={icon} tone={tone} /> : left}
        <View style={styles.texts}>
          <View style={[styles.titleRow, titleAction && styles.titleRowBeforeAction]}>
            <AppText variant="row" color={titleColor} numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            {titleAccessory}
          </View>
          {Boolean(subtitle) && (
            <AppText variant="caption" color={subtitleColor}>
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {value != null && (
          <AppText bold tabular style={styles.value}>
            {value}
          </AppText>
        )}
        {isPending ? <PendingMark /> : right}
        {hasChevron && <Icon name="chevron-forward" size={20} color="secondaryText" />}
      </Container>
      {action && <View style={styles.action}>{action}</View>}
      {titleAction && <View style={styles.titleAction}>{titleAction}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: 2,
  },
  titleRowBeforeAction: { paddingRight: spacing.xl },
  title: { flexShrink: 1 },
  titleAction: { position: "absolute", top: 2, right: 0 },
  value: { maxWidth: "55%", textAlign: "right" },
  action: { flexDirection: "row", marginLeft: -spacing.sm, paddingRight: spacing.md },
});
