import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import Reminders from "../screens/agenda/Reminders";
import { useSession } from "../stores/session";
import { colors } from "../styles/theme";
import { signedInRoutes, signedOutRoutes } from "./routes";
import { usePermittedItems } from "./usePermittedItems";

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page },
};

export default function RootNavigator({ navigationRef }) {
  const { status } = useSession();
  const routes = usePermittedItems(status === "signedIn" ? signedInRoutes : signedOutRoutes);

  // The key discards the history and every mounted screen when a session starts or ends.
  return (
    <NavigationContainer key={status} ref={navigationRef} theme={NAVIGATION_THEME}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {routes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <Reminders />
    </NavigationContainer>
  );
}
