const { withEntitlementsPlist } = require("expo/config-plugins");

const brandColors = require("./assets/brandColors.json");

const APPLICATION_ID = "app.ochava.mobile";
const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;

/** Reminders are local, but expo-notifications always requests the push entitlement. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = {
  name: "Ochava",
  slug: "ochava",
  scheme: "ochava",
  version: require("./package.json").version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    userInterfaceStyle: "light",
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: "es", CFBundleLocalizations: ["es", "en"] },
  },
  android: {
    package: APPLICATION_ID,
    // The cache and the write queue hold clients' personal data.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: brandColors.background,
    },
    // Without it, Android 12 and later may deliver a reminder up to an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CONTACTS",
    ],
  },
  extra: { hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  // Each `false` removes a permission that the plugin would otherwise declare.
  plugins: [
    // Plugins modify native files in reverse order, so this one runs last.
    withoutPushEntitlement,
    "@react-native-community/datetimepicker",
    [
      "expo-contacts",
      { contactsPermission: "Ochava copia los datos del contacto elegido a la ficha del cliente." },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: "Ochava usa la cámara para fotografiar las propiedades.",
        photosPermission: "Ochava usa las fotos elegidas para mostrar las propiedades.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Ochava usa tu ubicación para situar una propiedad y buscar otras cercanas.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: brandColors.building }],
    ["react-native-maps", { androidGoogleMapsApiKey }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: brandColors.background,
      },
    ],
  ],
};
