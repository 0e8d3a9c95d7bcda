import { useTranslation } from "react-i18next";

import { useAgendaItem } from "../../api/agenda";
import PendingMark from "../../components/common/PendingMark";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import { goBackIfFocused } from "../../navigation/goBackIfFocused";
import AgendaItemDetails from "./AgendaItemDetails";
import useAgendaActions from "./useAgendaActions";
import useAgendaText from "./useAgendaText";

/** Opened by a reminder or a timeline entry. Lists open the item in a sheet instead. */
export default function AgendaItemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatSchedule, formatTitle } = useAgendaText();
  const query = useAgendaItem(route.params.agendaItemId);
  const [actions, sheets] = useAgendaActions({
    onDeleted: () => goBackIfFocused(navigation),
  });

  return (
    <Screen
      title={query.data ? formatTitle(query.data) : t("agenda.title")}
      subtitle={query.data && formatSchedule(query.data)}
      headerRight={query.data?.isPending && <PendingMark />}
    >
      <ScrollContent overlap>
        <QueryState query={query}>
          {(item) => <AgendaItemDetails item={item} actions={actions} />}
        </QueryState>
      </ScrollContent>
      {sheets}
    </Screen>
  );
}
