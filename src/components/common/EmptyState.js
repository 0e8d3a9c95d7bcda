import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import TintedIcon from "./TintedIcon";

/** A card that explains why there is no content and offers the next action. */
export default function EmptyState({
  icon,
  tone,
  illustration,
  title,
  message,
  actionLabel,
  actionIcon,
  actionVariant,
  onAction,
}) {
  return (
    <Card style={styles.card}>
      {illustration ?? (
        <View style={styles.icon}>
          <TintedIcon name={icon} tone={tone} size={64} />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="heading" centered accessibilityRole="header">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="secondaryText" centered>
            {message}
          </AppText>
        )}
      </View>
      {onAction && (
        <Button title={actionLabel} icon={actionIcon} variant={actionVariant} onPress={onAction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.xl },
  icon: { alignItems: "center" },
  texts: { gap: spacing.xs },
});
