import { useTranslation } from "react-i18next";

import { useAgendaItems } from "../../api/agenda";
import EmptyState from "../../components/common/EmptyState";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { addCalendarDays } from "../../utils/dates";
import OverdueRow from "./OverdueRow";
import useAgendaActions from "./useAgendaActions";

export default function OverdueScreen({ navigation }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { getToday } = useFormatters();
  const [actions, sheets] = useAgendaActions();
  const query = useAgendaItems({
    memberId: member?.id,
    done: false,
    to: addCalendarDays(getToday(), -1),
    order: "desc",
  });

  return (
    <Screen title={t("agenda.overdue.title")}>
      <PagedList
        overlap
        query={query}
        renderItem={({ item }) => <OverdueRow item={item} actions={actions} />}
        emptyState={
          <EmptyState
            icon="checkmark-done-outline"
            title={t("agenda.overdue.emptyTitle")}
            message={t("agenda.overdue.emptyMessage")}
            actionLabel={t("agenda.open")}
            onAction={() => navigation.navigate("Agenda")}
          />
        }
      />
      {sheets}
    </Screen>
  );
}
