/** Each area's translations are available under its name: `t("common.save")`. */
export const areas = {
  common: { es: require("./es/common.json"), en: require("./en/common.json") },
};
