import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import useAction from "../../components/modals/useAction";
import useFormatters from "../../i18n/useFormatters";
import { useMemberSync } from "../../offline/DataContext";
import { spacing } from "../../styles/theme";
import { joinParts } from "../../utils/text";
import RejectedWriteActions from "./RejectedWriteActions";
import RejectionNotice from "./RejectionNotice";
import { getEditableFields } from "./writeFields";

const ICON_PROPS_BY_STATUS = {
  rejected: { icon: "alert-circle-outline", tone: "error" },
  blocked: { icon: "pause-outline", tone: "attention" },
  queued: { icon: "cloud-upload-outline", tone: "primary" },
};

function ChangedFields({ entry }) {
  const { i18n } = useTranslation();
  const { formatNumber } = useFormatters();
  const changes = getEditableFields(entry, i18n).map(({ label, value }) =>
    typeof value === "number" ? `${label}: ${formatNumber(value)}` : label,
  );
  return changes.length > 0 && <AppText variant="caption">{joinParts(changes)}</AppText>;
}

export default function UnsentWriteCard({ entry, onEdit }) {
  const { t } = useTranslation();
  const { formatRelativeTime } = useFormatters();
  const { queue } = useMemberSync();
  const typeTitle = t([`writeTypes.${entry.type}`, "offline.change"]);
  const [discardEntry] = useAction(() => queue.discard(entry), {
    confirmation: {
      title: t("offline.discard.title"),
      message: t(entry.method === "POST" ? "offline.discard.creation" : "offline.discard.change"),
      confirmLabel: t("common.form.discard"),
      isDestructive: true,
    },
    successMessage: t("offline.discard.done"),
  });

  return (
    <Card padded={false}>
      <ListRow
        {...ICON_PROPS_BY_STATUS[entry.status]}
        title={entry.label ?? typeTitle}
        subtitle={joinParts([entry.label && typeTitle, formatRelativeTime(entry.createdAt)])}
        action={
          <IconButton
            icon="trash-outline"
            color="secondaryText"
            label={t("offline.discard.label", { name: entry.label ?? typeTitle })}
            onPress={() => discardEntry()}
          />
        }
      >
        {entry.method === "PATCH" && <ChangedFields entry={entry} />}
      </ListRow>
      {entry.status === "rejected" && (
        <View style={styles.rejection}>
          <RejectionNotice error={entry.error} />
          <RejectedWriteActions entry={entry} onEdit={onEdit} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rejection: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
