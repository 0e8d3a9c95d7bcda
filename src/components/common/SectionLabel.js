import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { joinParts } from "../../utils/text";
import AppText from "./AppText";
import Button from "./Button";

export default function SectionLabel({
  title,
  count,
  actionLabel,
  actionAccessibilityLabel,
  onAction,
  right,
}) {
  return (
    <View style={styles.row}>
      <AppText
        variant="section"
        color="secondaryText"
        accessibilityRole="header"
        style={styles.title}
      >
        {joinParts([title, count])}
      </AppText>
      {right}
      {onAction && (
        <Button
          variant="text"
          title={actionLabel}
          accessibilityLabel={actionAccessibilityLabel}
          onPress={onAction}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 32, flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  action: { marginVertical: -6 },
});
