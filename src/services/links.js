import { Linking, Platform } from "react-native";

export const links = {
  /** Resolves false if the user cancels. Rejects when no installed app handles `url`. */
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch (error) {
      // iOS asks before it dials, and reports "Cancel" as a URL that it cannot open.
      if (Platform.OS === "ios" && url.startsWith("tel:")) return false;
      throw error;
    }
  },

  openSettings: () => Linking.openSettings(),
};
