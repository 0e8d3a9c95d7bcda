import DealDetailScreen from "./DealDetailScreen";
import DealFormScreen from "./DealFormScreen";
import DealsScreen from "./DealsScreen";

export default [
  { name: "Deals", component: DealsScreen, permission: "sales" },
  { name: "DealDetail", component: DealDetailScreen, permission: "sales" },
  { name: "DealForm", component: DealFormScreen, permission: "sales" },
];
