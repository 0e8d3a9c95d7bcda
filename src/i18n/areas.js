/** Each area's translations are available under its name: `t("common.save")`. */
export const areas = {
  common: { es: require("./es/common.json"), en: require("./en/common.json") },
  auth: { es: require("./es/auth.json"), en: require("./en/auth.json") },
  offline: { es: require("./es/offline.json"), en: require("./en/offline.json") },
  pickers: { es: require("./es/pickers.json"), en: require("./en/pickers.json") },
};
