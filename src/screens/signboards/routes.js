import SignboardDetailScreen from "./SignboardDetailScreen";
import SignboardsScreen from "./SignboardsScreen";

export default [
  { name: "Signboards", component: SignboardsScreen, permission: "sales" },
  { name: "SignboardDetail", component: SignboardDetailScreen, permission: "sales" },
];
