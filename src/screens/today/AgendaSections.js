import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "../../components/common/ListRow";
import RowGroup from "../../components/common/RowGroup";
import Section from "../../components/common/Section";
import AgendaRow from "../agenda/AgendaRow";
import OverdueRow from "../agenda/OverdueRow";
import useAgendaActions from "../agenda/useAgendaActions";

const OVERDUE_ROW_COUNT = 4;

/** The overdue follow-ups and the day's agenda. `agenda` comes from `useTodayAgenda`. */
export default function AgendaSections({ agenda, isFirstRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actions, sheets] = useAgendaActions();
  const { dayItems, overdueItems, overdueCount } = agenda;

  return (
    <>
      {overdueItems.length > 0 && (
        <Section
          title={t("agenda.overdue.title")}
          actionLabel={t("agenda.overdue.seeAll")}
          onAction={
            overdueCount > OVERDUE_ROW_COUNT ? () => navigation.navigate("Overdue") : undefined
          }
        >
          <RowGroup>
            {overdueItems.slice(0, OVERDUE_ROW_COUNT).map((item) => (
              <OverdueRow key={item.id} item={item} actions={actions} />
            ))}
          </RowGroup>
        </Section>
      )}
      {(dayItems.length > 0 || !isFirstRun) && (
        <Section
          title={t("today.agenda.title")}
          actionLabel={t("today.agenda.seeWeek")}
          onAction={() => navigation.navigate("Agenda", { view: "week" })}
        >
          <RowGroup>
            {dayItems.map((item) => (
              <AgendaRow key={item.id} item={item} actions={actions} />
            ))}
            {dayItems.length === 0 && (
              <ListRow
                hasChevron
                icon="calendar-outline"
                tone="neutral"
                title={t("today.agenda.emptyTitle")}
                subtitle={t("today.agenda.emptyMessage")}
                onPress={() => navigation.navigate("AgendaItemForm", {})}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {sheets}
    </>
  );
}
