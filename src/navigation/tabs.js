import ClientsScreen from "../screens/clients/ClientsScreen";
import MoreScreen from "../screens/more/MoreScreen";
import PropertiesScreen from "../screens/properties/PropertiesScreen";
import RentalsScreen from "../screens/rentals/RentalsScreen";
import TodayScreen from "../screens/today/TodayScreen";

/**
 * A tab is `{name, component, icon, permission?}`. `icon` names a filled Ionicons glyph that has
 * an outline variant, and the label is the translation `navigation.tabs.<name>`.
 */
export const tabs = [
  { name: "Today", component: TodayScreen, icon: "today" },
  { name: "Properties", component: PropertiesScreen, icon: "home" },
  { name: "Clients", component: ClientsScreen, icon: "people" },
  { name: "Rentals", component: RentalsScreen, icon: "key", permission: "rentals" },
  { name: "More", component: MoreScreen, icon: "grid" },
];
