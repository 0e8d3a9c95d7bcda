import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import DetailRow from "../../components/common/DetailRow";
import ListRow from "../../components/common/ListRow";
import QuickActions from "../../components/common/QuickActions";
import RowGroup from "../../components/common/RowGroup";
import ReferenceRows from "../../components/records/ReferenceRows";
import usePhoneLinks from "../../components/records/usePhoneLinks";
import { spacing } from "../../styles/theme";

/** The content of an item's sheet and of its screen. `actions` comes from `useAgendaActions`. */
export default function AgendaItemDetails({ item, actions }) {
  const { t } = useTranslation();
  const { openWhatsApp } = usePhoneLinks();

  const quickActions = [
    {
      icon: item.done ? "arrow-undo-outline" : "checkmark-outline",
      label: t(item.done ? "agenda.actions.reopen" : "agenda.actions.complete"),
      onPress: () => actions.toggleDone(item),
    },
    !item.done && {
      icon: "time-outline",
      label: t("agenda.actions.reschedule"),
      onPress: () => actions.rescheduleItem(item),
    },
    item.phone && {
      icon: "call-outline",
      label: t("clients.detail.call"),
      onPress: () => actions.callItem(item),
    },
    item.phone && {
      icon: "logo-whatsapp",
      label: t("clients.detail.whatsApp"),
      onPress: () => openWhatsApp(item.phone),
    },
  ];

  return (
    <>
      <Card style={styles.actions}>
        <QuickActions actions={quickActions} />
      </Card>
      {item.done && item.type === "visit" && (
        <RowGroup>
          <ListRow
            hasChevron
            icon="chatbubble-ellipses-outline"
            title={item.outcome ? t(`agenda.outcomes.${item.outcome}`) : t("agenda.feedback.title")}
            subtitle={item.feedback}
            onPress={() => actions.editFeedback(item)}
          />
        </RowGroup>
      )}
      <ReferenceRows record={item} />
      <RowGroup dividerInset={spacing.lg}>
        <DetailRow label={t("agenda.fields.member")} value={item.memberName} />
        {item.notes ? <DetailRow label={t("agenda.fields.notes")} value={item.notes} /> : null}
      </RowGroup>
      <Button
        variant="outline"
        icon="create-outline"
        title={t("common.edit")}
        onPress={() => actions.editItem(item)}
      />
      <Button
        variant="dangerText"
        title={t("agenda.actions.delete")}
        onPress={() => actions.deleteItem(item)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { paddingHorizontal: 0 },
});
