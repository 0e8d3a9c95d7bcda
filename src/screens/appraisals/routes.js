import AppraisalDetailScreen from "./AppraisalDetailScreen";
import AppraisalFormScreen from "./AppraisalFormScreen";

export default [
  { name: "AppraisalDetail", component: AppraisalDetailScreen, permission: "sales" },
  { name: "AppraisalForm", component: AppraisalFormScreen, permission: "sales" },
];
