import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDeleteAgendaItem, useUpdateAgendaItem } from "../../api/agenda";
import { showToast } from "../../components/modals/toast";
import useAction from "../../components/modals/useAction";
import { translateError } from "../../i18n/translateError";
import { useServices } from "../../services/ServicesContext";
import useStableCallback from "../../utils/useStableCallback";
import useLoggedCall from "../calls/useLoggedCall";
import AgendaItemSheet from "./AgendaItemSheet";
import RescheduleSheet from "./RescheduleSheet";
import VisitFeedbackSheet from "./VisitFeedbackSheet";

/**
 * Returns `[actions, sheets]`: what can be done with an item, and the sheets that those actions
 * open. Render `sheets` outside the rows, because completing an item can remove its row.
 */
export default function useAgendaActions({ onDeleted } = {}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const updateItem = useUpdateAgendaItem();
  const [startCall, callSheet] = useLoggedCall();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const [deleteItem] = useAction(useDeleteAgendaItem(), {
    confirmation: {
      title: t("agenda.deleteTitle"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    },
    successMessage: t("agenda.deleted"),
    onSuccess() {
      closeSheet();
      onDeleted?.();
    },
  });

  // Not useAction, whose lock would ignore a tap on the next row of a checklist.
  async function setDone(item, done) {
    closeSheet();
    haptics.notifySelection();
    try {
      await updateItem(item, { done });
    } catch (error) {
      showToast(translateError(t, error), "error");
    }
  }

  const handlers = {
    deleteItem,
    openItem: (item) => setSheet({ Component: AgendaItemSheet, item }),
    editFeedback: (item) => setSheet({ Component: VisitFeedbackSheet, item }),
    rescheduleItem: (item) => setSheet({ Component: RescheduleSheet, item }),
    toggleDone(item) {
      if (item.type === "visit" && !item.done) handlers.editFeedback(item);
      else setDone(item, !item.done);
    },
    editItem(item) {
      closeSheet();
      navigation.push("AgendaItemForm", { agendaItemId: item.id });
    },
    callItem(item) {
      closeSheet();
      const { clientId, propertyId, phone } = item;
      const onLogged = item.type === "call" ? () => setDone(item, true) : undefined;
      startCall(phone, { clientId, propertyId, onLogged });
    },
  };

  // `actions` keeps its identity, so that a change of one item does not render the other rows.
  const runHandler = useStableCallback((name, item) => handlers[name](item));
  const [actions] = useState(() =>
    Object.fromEntries(
      Object.keys(handlers).map((name) => [name, (item) => runHandler(name, item)]),
    ),
  );

  const sheets = (
    <>
      {sheet && <sheet.Component item={sheet.item} actions={actions} onClose={closeSheet} />}
      {callSheet}
    </>
  );
  return [actions, sheets];
}
