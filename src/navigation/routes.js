import newsRoutes from "../screens/news/routes";
import TabNavigator from "./TabNavigator";

// A route is `{name, component, permission?}`. The first route of each list is its initial screen.

export const signedOutRoutes = [];

export const signedInRoutes = [{ name: "Tabs", component: TabNavigator }, ...newsRoutes];
