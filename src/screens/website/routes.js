import WebsiteScreen from "./WebsiteScreen";

export default [{ name: "Website", component: WebsiteScreen, permission: "administration" }];
