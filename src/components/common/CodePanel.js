import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useServices } from "../../services/ServicesContext";
import { colors, radii, spacing } from "../../styles/theme";
import useAction from "../modals/useAction";
import AppText from "./AppText";
import Button from "./Button";

/** A code for another person, with buttons that share `shareMessage` and copy the code. */
export default function CodePanel({ code, note, shareLabel, shareMessage }) {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const [shareCode] = useAction(() => sharing.shareText(shareMessage));
  const [copyCode] = useAction(() => clipboard.copyText(code), {
    successMessage: t("common.code.copied"),
  });

  return (
    <>
      <View style={styles.panel}>
        <AppText selectable centered variant="title" color="primaryText" style={styles.code}>
          {code}
        </AppText>
        <AppText centered variant="caption" color="primaryText">
          {note}
        </AppText>
      </View>
      <Button icon="share-outline" title={shareLabel} onPress={shareCode} />
      <Button
        variant="outline"
        icon="copy-outline"
        title={t("common.code.copy")}
        onPress={copyCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primaryTint,
  },
  code: { letterSpacing: 2 },
});
