import { Jost_500Medium } from "@expo-google-fonts/jost/500Medium";
import { Jost_700Bold } from "@expo-google-fonts/jost/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

import { fonts } from "./theme";

export const fontAssets = {
  [fonts.medium]: Jost_500Medium,
  [fonts.bold]: Jost_700Bold,
  ...Ionicons.font,
};
