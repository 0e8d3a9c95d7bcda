import SharedPropertyScreen from "./SharedPropertyScreen";
import SharingScreen from "./SharingScreen";

export default [
  { name: "Sharing", component: SharingScreen, permission: "sales" },
  { name: "SharedProperty", component: SharedPropertyScreen, permission: "sales" },
];
