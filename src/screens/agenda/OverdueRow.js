import { memo } from "react";
import { useTranslation } from "react-i18next";

import AppText from "../../components/common/AppText";
import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import usePhoneLinks from "../../components/records/usePhoneLinks";
import { AGENDA_ICONS } from "../../utils/agenda";
import DoneButton from "./DoneButton";
import useAgendaText from "./useAgendaText";

/** `actions` comes from `useAgendaActions`. */
function OverdueRow({ item, actions }) {
  const { t } = useTranslation();
  const { openWhatsApp } = usePhoneLinks();
  const { formatDelay, formatTitle } = useAgendaText();
  const title = formatTitle(item);

  return (
    <ListRow
      icon={AGENDA_ICONS[item.type]}
      tone="attention"
      title={title}
      subtitle={
        <>
          <AppText variant="caption" color="attentionText">
            {formatDelay(item)}
          </AppText>
          {item.propertyAddress && ` · ${item.propertyAddress}`}
        </>
      }
      isPending={item.isPending}
      onPress={() => actions.openItem(item)}
      action={
        item.type === "call" && item.phone ? (
          <IconButton
            icon="logo-whatsapp"
            tone="primary"
            label={t("agenda.whatsAppLabel", { name: item.clientName ?? item.phone })}
            onPress={() => openWhatsApp(item.phone)}
          />
        ) : (
          <DoneButton title={title} isDone={false} onPress={() => actions.toggleDone(item)} />
        )
      }
    />
  );
}

export default memo(OverdueRow);
