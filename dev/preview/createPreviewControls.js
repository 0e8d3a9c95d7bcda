import { createI18n } from "../../src/i18n/createI18n";
import { tabs } from "../../src/navigation/tabs";

/** What the fault switch and the e2e helpers may do to the running app, as `window.preview`. */
export function createPreviewControls({ services, navigationRef }) {
  return {
    services,
    isReady: () => navigationRef.isReady(),

    navigate(routeName, params = {}) {
      const isTab = tabs.some(({ name }) => name === routeName);
      if (isTab) navigationRef.navigate("Tabs", { screen: routeName, params }, { pop: true });
      else navigationRef.navigate(routeName, params);
    },

    /** Uses the vocabulary of the demo agency's country. */
    translate: (language, key, options) => createI18n(language, "AR").t(key, options),

    async setFaults(faults) {
      await fetch(`${services.apiUrl}/_fake/faults`, {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify(faults),
      });
      services.network.setConnected(!faults.offline);
    },
  };
}
