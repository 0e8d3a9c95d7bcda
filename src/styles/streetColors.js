/** The palette of the street illustration. */
export const streetColors = {
  sky: "#D0E3DA",
  neighbor: "#EADAC4",
  facade: "#D98E6B",
  window: "#3F5F6B",
  litWindow: "#F4C873",
  balcony: "#6B4F45",
  lightTree: "#5E9174",
  darkTree: "#487A61",
};
