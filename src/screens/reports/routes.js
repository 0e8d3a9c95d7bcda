import ReportGroupScreen from "./ReportGroupScreen";
import ReportScreen from "./ReportScreen";
import ReportsScreen from "./ReportsScreen";

export default [
  { name: "Reports", component: ReportsScreen },
  { name: "Report", component: ReportScreen },
  { name: "ReportGroup", component: ReportGroupScreen },
];
