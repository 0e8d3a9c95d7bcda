import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useAgendaItems } from "../../api/agenda";
import ExpandableRows from "../../components/common/ExpandableRows";
import ListRow from "../../components/common/ListRow";
import Section from "../../components/common/Section";
import AgendaRow from "./AgendaRow";
import useAgendaActions from "./useAgendaActions";

/** The open items of a client or a property. Completed visits are in its timeline. */
export default function AgendaSection({ clientId, propertyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useAgendaItems({ clientId, propertyId, done: false });
  const [actions, sheets] = useAgendaActions();

  return (
    <Section
      title={t("agenda.title")}
      actionLabel={t("common.add")}
      actionAccessibilityLabel={t("agenda.newTitle")}
      onAction={() => navigation.push("AgendaItemForm", { clientId, propertyId })}
    >
      <ExpandableRows
        query={query}
        renderRow={(item) => <AgendaRow key={item.id} showsDate item={item} actions={actions} />}
        emptyRow={
          <ListRow icon="calendar-outline" tone="neutral" title={t("agenda.empty.section")} />
        }
      />
      {sheets}
    </Section>
  );
}
