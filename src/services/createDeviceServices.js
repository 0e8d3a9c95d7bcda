import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { resolveApiUrl } from "./apiUrl";
import { clipboard } from "./clipboard";
import { contacts } from "./contacts";
import DatePicker from "./DatePicker";
import { documentPicker } from "./documentPicker";
import { haptics } from "./haptics";
import { links } from "./links";
import { mail } from "./mail";
import { location } from "./location";
import { map } from "./map";
import { network } from "./network";
import { photos } from "./photos";
import { printing } from "./printing";
import { reminders } from "./reminders";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";

/** Builds the device capabilities of `useServices()`. Each has a counterpart in dev/fakes. */
export function createDeviceServices() {
  return {
    apiUrl: resolveApiUrl({
      configuredUrl: process.env.EXPO_PUBLIC_API_URL,
      expoHostUri: Constants.expoConfig?.hostUri,
      developmentPort: process.env.EXPO_PUBLIC_API_PORT,
    }),
    storage: AsyncStorage,
    secureStorage,
    network,
    photos,
    contacts,
    documentPicker,
    links,
    location,
    map,
    clipboard,
    sharing,
    printing,
    mail,
    reminders,
    haptics,
    datePicker: { Picker: DatePicker },
  };
}
