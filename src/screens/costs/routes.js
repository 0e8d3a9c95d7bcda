import CostsScreen from "./CostsScreen";

export default [{ name: "Costs", component: CostsScreen }];
