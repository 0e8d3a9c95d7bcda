import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useInvites, useRevokeInvite } from "../../../api/members";
import IconButton from "../../../components/common/IconButton";
import ListRow from "../../../components/common/ListRow";
import QueryState from "../../../components/common/QueryState";
import RowGroup from "../../../components/common/RowGroup";
import Section from "../../../components/common/Section";
import useAction from "../../../components/modals/useAction";
import useFormatters from "../../../i18n/useFormatters";
import { spacing } from "../../../styles/theme";

function InviteRow({ invite }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatters();
  const role = t(`more.roles.${invite.role}.name`);
  const [revokeInvite] = useAction(useRevokeInvite(), {
    confirmation: {
      title: t("settings.invites.revokeTitle"),
      message: t("settings.invites.revokeMessage"),
      confirmLabel: t("settings.invites.revoke"),
      isDestructive: true,
    },
    successMessage: t("settings.invites.revoked"),
  });

  return (
    <ListRow
      icon="ticket-outline"
      tone="attention"
      title={role}
      subtitle={t("more.invite.expiry", { date: formatLongDate(invite.expiresAt) })}
      action={
        <IconButton
          icon="trash-outline"
          label={t("settings.invites.revokeLabel", { role })}
          onPress={() => revokeInvite(invite)}
        />
      }
    />
  );
}

export default function InvitesSection() {
  const { t } = useTranslation();
  const query = useInvites();
  if (query.items.length === 0 && !query.error) return null;
  return (
    <View style={styles.section}>
      <Section title={t("settings.invites.title")}>
        <QueryState query={query}>
          {(invites) => (
            <RowGroup>
              {invites.map((invite) => (
                <InviteRow key={invite.id} invite={invite} />
              ))}
            </RowGroup>
          )}
        </QueryState>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingTop: spacing.xs },
});
