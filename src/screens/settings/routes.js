import ChangePasswordScreen from "./account/ChangePasswordScreen";
import DeleteAccountScreen from "./account/DeleteAccountScreen";
import ProfileScreen from "./account/ProfileScreen";
import AgencyProfileScreen from "./agency/AgencyProfileScreen";
import CurrenciesScreen from "./agency/CurrenciesScreen";
import SettingsScreen from "./SettingsScreen";
import StaffScreen from "./staff/StaffScreen";

const permission = "administration";

export default [
  { name: "Settings", component: SettingsScreen },
  { name: "Profile", component: ProfileScreen },
  { name: "ChangePassword", component: ChangePasswordScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
  { name: "AgencyProfile", component: AgencyProfileScreen, permission },
  { name: "Currencies", component: CurrenciesScreen, permission },
  { name: "Staff", component: StaffScreen, permission },
];
