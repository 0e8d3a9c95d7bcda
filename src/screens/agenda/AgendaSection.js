import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAgendaItems } from "../../api/agenda";
import RecordSection from "../../components/common/RecordSection";
import AgendaRow from "./AgendaRow";
import useAgendaActions from "./useAgendaActions";

/** The open items of a client or a property. Completed visits are in its timeline. */
export default function AgendaSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAgendaItems({ clientId, propertyId, done: false });
  const [actions, sheets] = useAgendaActions();

  return (
    <>
      <RecordSection
        title={t("agenda.title")}
        query={query}
        renderRow={(item) => <AgendaRow key={item.id} showsDate item={item} actions={actions} />}
        addLabel={t("agenda.newTitle")}
        onAdd={() => navigation.push("AgendaItemForm", { clientId, propertyId })}
      />
      {sheets}
    </>
  );
}
