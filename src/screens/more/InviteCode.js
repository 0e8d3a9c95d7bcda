import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import useAction from "../../components/modals/useAction";
import useFormatters from "../../i18n/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { useAgency } from "../../stores/session";
import { colors, radii, spacing } from "../../styles/theme";

export default function InviteCode({ invite: { code, expiresAt } }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const { clipboard, sharing } = useServices();
  const agency = useAgency();
  const date = formatLongDate(expiresAt);

  const [shareCode] = useAction(() =>
    sharing.shareText(t("more.invite.message", { agency: agency.name, code, date })),
  );
  const [copyCode] = useAction(() => clipboard.copyText(code), {
    successMessage: t("more.invite.copied"),
  });

  return (
    <>
      <View style={styles.panel}>
        <AppText selectable centered variant="title" color="primaryText" style={styles.code}>
          {code}
        </AppText>
        <AppText centered variant="caption" color="primaryText">
          {t("more.invite.expiry", { date })}
        </AppText>
      </View>
      <Button icon="share-outline" title={t("more.invite.share")} onPress={shareCode} />
      <Button
        variant="outline"
        icon="copy-outline"
        title={t("more.invite.copy")}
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
