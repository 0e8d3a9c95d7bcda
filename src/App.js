import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import ErrorBoundary from "./components/common/ErrorBoundary";
import OverlayProvider from "./components/modals/OverlayProvider";
import LocaleProvider from "./i18n/LocaleProvider";
import RootNavigator from "./navigation/RootNavigator";
import DataProvider from "./offline/DataProvider";
import { ServicesContext, useServices } from "./services/ServicesContext";
import { useSession } from "./stores/session";
import { fontAssets } from "./styles/fontAssets";

function AppContent({ navigationRef, onReady }) {
  const { storage } = useServices();
  const { status, agency } = useSession();
  // After a font error the system font is used, which is better than an endless splash screen.
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = status !== "loading" && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  return (
    <LocaleProvider agency={agency} storage={storage}>
      <StatusBar style="light" />
      <ErrorBoundary>
        <OverlayProvider>
          {isReady && <RootNavigator navigationRef={navigationRef} />}
        </OverlayProvider>
      </ErrorBoundary>
    </LocaleProvider>
  );
}

/** `onReady` is called once the session and the fonts are loaded and the first screen renders. */
export default function App({ services, navigationRef, onReady }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <DataProvider>
            <AppContent navigationRef={navigationRef} onReady={onReady} />
          </DataProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
