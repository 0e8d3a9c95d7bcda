import BottomSheet from "../../components/modals/BottomSheet";
import AgendaItemDetails from "./AgendaItemDetails";
import useAgendaText from "./useAgendaText";

export default function AgendaItemSheet({ item, actions, onClose }) {
  const { formatSchedule, formatTitle } = useAgendaText();
  return (
    <BottomSheet title={formatTitle(item)} subtitle={formatSchedule(item)} onClose={onClose}>
      <AgendaItemDetails item={item} actions={actions} />
    </BottomSheet>
  );
}
