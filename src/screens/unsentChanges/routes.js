import UnsentChangesScreen from "./UnsentChangesScreen";

export default [{ name: "UnsentChanges", component: UnsentChangesScreen }];
