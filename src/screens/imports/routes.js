import ExportScreen from "./ExportScreen";
import ImportResultScreen from "./ImportResultScreen";
import ImportReviewScreen from "./ImportReviewScreen";
import ImportScreen from "./ImportScreen";

const permission = "administration";

export default [
  { name: "Import", component: ImportScreen, permission },
  { name: "ImportReview", component: ImportReviewScreen, permission },
  { name: "ImportResult", component: ImportResultScreen, permission },
  { name: "Export", component: ExportScreen, permission },
];
