import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

import NativeMap from "./NativeMap";

// Mounting a map in an Android build without a Google Maps key crashes. Expo Go has its own key.
const hasAndroidKey =
  Boolean(Constants.expoConfig?.extra?.hasAndroidMapsKey) ||
  Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

export const map = {
  isAvailable: Platform.OS === "ios" || hasAndroidKey,
  View: NativeMap,

  /** `destination` is "lat,lng" or an address. The URL opens the phone's maps app. */
  buildDirectionsUrl(destination) {
    const encodedDestination = encodeURIComponent(destination);
    return Platform.select({
      ios: `https://maps.apple.com/?daddr=${encodedDestination}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${encodedDestination}`,
    });
  },
};
