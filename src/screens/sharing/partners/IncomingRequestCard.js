import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAcceptPartnership, useRevokePartnership } from "../../../api/sharing";
import AppText from "../../../components/common/AppText";
import Avatar from "../../../components/common/Avatar";
import Button from "../../../components/common/Button";
import Card from "../../../components/common/Card";
import ListRow from "../../../components/common/ListRow";
import useAction from "../../../components/modals/useAction";
import { useHasPermission } from "../../../stores/session";
import { spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";

export default function IncomingRequestCard({ partnership }) {
  const { t } = useTranslation();
  const isAdmin = useHasPermission("administration");
  const { name, phone, email } = partnership.agency;
  const [accept, isAccepting] = useAction(useAcceptPartnership(), {
    successMessage: t("sharing.partners.accepted"),
  });
  const [decline, isDeclining] = useAction(useRevokePartnership(), {
    confirmation: {
      title: t("sharing.partners.declineTitle", { name }),
      message: t("sharing.partners.declineMessage"),
      confirmLabel: t("sharing.partners.decline"),
      isDestructive: true,
    },
    successMessage: t("sharing.partners.declined"),
  });

  return (
    <Card padded={false}>
      <ListRow
        left={<Avatar name={name} />}
        title={name}
        subtitle={t("sharing.partners.incomingNote")}
      >
        {Boolean(phone || email) && (
          <AppText variant="caption" color="secondaryText">
            {joinParts([phone, email])}
          </AppText>
        )}
      </ListRow>
      {isAdmin && (
        <View style={styles.buttons}>
          <Button
            variant="outline"
            title={t("sharing.partners.decline")}
            isLoading={isDeclining}
            onPress={() => decline(partnership)}
            style={styles.button}
          />
          <Button
            title={t("sharing.partners.accept")}
            isLoading={isAccepting}
            onPress={() => accept(partnership)}
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  button: { flex: 1 },
});
