import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, StyleSheet, View } from "react-native";

import { colors, radii, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import Button from "../common/Button";

export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
}) {
  const { t } = useTranslation();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={styles.container}>
      <View role="alertdialog" style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.texts}>
          <AppText variant="heading" centered accessibilityRole="header">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="secondaryText" centered>
              {message}
            </AppText>
          )}
        </ScrollView>
        <Button
          title={confirmLabel ?? t("common.confirm")}
          variant={isDestructive ? "danger" : "primary"}
          onPress={onConfirm}
        />
        <Button title={cancelLabel ?? t("common.cancel")} variant="outline" onPress={onCancel} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xl,
    pointerEvents: "box-none",
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "85%",
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  texts: { gap: spacing.sm, paddingBottom: spacing.md },
});
