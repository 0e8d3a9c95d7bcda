/** Each area's translations are available under its name: `t("common.save")`. */
export const areas = {
  agenda: { es: require("./es/agenda.json"), en: require("./en/agenda.json") },
  calls: { es: require("./es/calls.json"), en: require("./en/calls.json") },
  clients: { es: require("./es/clients.json"), en: require("./en/clients.json") },
  more: { es: require("./es/more.json"), en: require("./en/more.json") },
  navigation: { es: require("./es/navigation.json"), en: require("./en/navigation.json") },
  news: { es: require("./es/news.json"), en: require("./en/news.json") },
  timeline: { es: require("./es/timeline.json"), en: require("./en/timeline.json") },
  today: { es: require("./es/today.json"), en: require("./en/today.json") },
  rentals: { es: require("./es/rentals.json"), en: require("./en/rentals.json") },
  settings: { es: require("./es/settings.json"), en: require("./en/settings.json") },
  common: { es: require("./es/common.json"), en: require("./en/common.json") },
  auth: { es: require("./es/auth.json"), en: require("./en/auth.json") },
  offline: { es: require("./es/offline.json"), en: require("./en/offline.json") },
  pickers: { es: require("./es/pickers.json"), en: require("./en/pickers.json") },
  properties: { es: require("./es/properties.json"), en: require("./en/properties.json") },
};
