// uuid needs crypto.getRandomValues, which Hermes lacks, so this import comes first.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import App from "./src/App";
import { createDeviceServices } from "./src/services/createDeviceServices";

SplashScreen.preventAutoHideAsync();

const services = createDeviceServices();

registerRootComponent(function Root() {
  return <App services={services} onReady={SplashScreen.hide} />;
});
