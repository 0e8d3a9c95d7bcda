import AdsScreen from "./AdsScreen";

export default [{ name: "Ads", component: AdsScreen, permission: "sales" }];
