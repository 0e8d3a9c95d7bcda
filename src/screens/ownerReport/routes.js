import OwnerReportScreen from "./OwnerReportScreen";

export default [{ name: "OwnerReport", component: OwnerReportScreen, permission: "sales" }];
