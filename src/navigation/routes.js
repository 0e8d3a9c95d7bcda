import adRoutes from "../screens/advertising/routes";
import appraisalRoutes from "../screens/appraisals/routes";
import costRoutes from "../screens/costs/routes";
import dealRoutes from "../screens/deals/routes";
import signboardRoutes from "../screens/signboards/routes";
import agendaRoutes from "../screens/agenda/routes";
import authRoutes from "../screens/auth/routes";
import callRoutes from "../screens/calls/routes";
import clientRoutes from "../screens/clients/routes";
import expenseRoutes from "../screens/expenses/routes";
import reportRoutes from "../screens/reports/routes";
import importRoutes from "../screens/imports/routes";
import newsRoutes from "../screens/news/routes";
import ownerReportRoutes from "../screens/ownerReport/routes";
import propertyRoutes from "../screens/properties/routes";
import rentalRoutes from "../screens/rentals/routes";
import settingsRoutes from "../screens/settings/routes";
import searchRoutes from "../screens/search/routes";
import sharingRoutes from "../screens/sharing/routes";
import websiteRoutes from "../screens/website/routes";
import unsentChangesRoutes from "../screens/unsentChanges/routes";
import TabNavigator from "./TabNavigator";

// A route is `{name, component, permission?}`. The first route of each list is its initial screen.

export const signedOutRoutes = authRoutes;

export const signedInRoutes = [
  { name: "Tabs", component: TabNavigator },
  ...adRoutes,
  ...agendaRoutes,
  ...appraisalRoutes,
  ...callRoutes,
  ...clientRoutes,
  ...costRoutes,
  ...dealRoutes,
  ...expenseRoutes,
  ...reportRoutes,
  ...importRoutes,
  ...newsRoutes,
  ...ownerReportRoutes,
  ...propertyRoutes,
  ...rentalRoutes,
  ...settingsRoutes,
  ...signboardRoutes,
  ...searchRoutes,
  ...sharingRoutes,
  ...unsentChangesRoutes,
  ...websiteRoutes,
];
