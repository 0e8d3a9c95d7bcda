import AgendaItemFormScreen from "./AgendaItemFormScreen";
import AgendaItemScreen from "./AgendaItemScreen";
import AgendaScreen from "./AgendaScreen";
import OverdueScreen from "./OverdueScreen";

export default [
  { name: "Agenda", component: AgendaScreen },
  { name: "AgendaItem", component: AgendaItemScreen },
  { name: "AgendaItemForm", component: AgendaItemFormScreen },
  { name: "Overdue", component: OverdueScreen },
];
