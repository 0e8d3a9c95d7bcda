import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../../components/common/AppText";
import Avatar from "../../../components/common/Avatar";
import PendingMark from "../../../components/common/PendingMark";
import { spacing } from "../../../styles/theme";
import { joinParts } from "../../../utils/text";
import { formatRoles } from "../clientOptions";

const MAX_TITLE_LENGTH = 24;

export default function ClientIdentity({ client }) {
  const { t } = useTranslation();
  const caption = joinParts([
    formatRoles(t, client.roles),
    client.leadSource && t(`clients.leadSources.${client.leadSource}`),
  ]);

  return (
    <View style={styles.row}>
      <Avatar name={client.name} size={64} />
      <View style={styles.texts}>
        <AppText
          variant={client.name.length > MAX_TITLE_LENGTH ? "heading" : "title"}
          color="inverseText"
          accessibilityRole="header"
          numberOfLines={3}
        >
          {client.name}
        </AppText>
        {Boolean(caption) && (
          <AppText variant="caption" color="headerSecondaryText">
            {caption}
          </AppText>
        )}
        {client.isPending && <PendingMark style={styles.pendingMark} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, marginTop: -spacing.xs },
  texts: { flex: 1 },
  pendingMark: { alignSelf: "flex-start", marginTop: spacing.xs },
});
