import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";

import TabBar from "./TabBar";
import { tabs } from "./tabs";
import { usePermittedItems } from "./usePermittedItems";

const Tabs = createBottomTabNavigator();

export default function TabNavigator() {
  const { t } = useTranslation();
  const permittedTabs = usePermittedItems(tabs);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {permittedTabs.map(({ name, component, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(`navigation.tabs.${name}`), icon }}
        />
      ))}
    </Tabs.Navigator>
  );
}
