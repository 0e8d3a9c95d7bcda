import CallScreen from "./CallScreen";
import CallsScreen from "./CallsScreen";

export default [
  { name: "Calls", component: CallsScreen },
  { name: "Call", component: CallScreen },
];
