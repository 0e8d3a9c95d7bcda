export const colors = {
  primary: "#377473",
  primaryTint: "#E9EFEF",
  primaryText: "#2C5D5C",
  primaryMuted: "#9FBCBB",
  header: "#0E1D1D",
  headerControl: "#273434",
  headerSecondaryText: "#A9A9A9",
  page: "#F6F6F6",
  card: "#FDFDFD",
  divider: "#E8E8E8",
  inputBorder: "#8A8A8A",
  text: "#1D2327",
  secondaryText: "#666666",
  inverseText: "#FDFDFD",
  attention: "#F0913A",
  attentionText: "#A8520A",
  attentionTint: "#FCE9D8",
  attentionTintText: "#8F4506",
  error: "#A20E0E",
  errorTint: "#F4E2E2",
  ownAvatar: "#2271B1",
  avatar: "#4D4D4D",
  backdrop: "rgba(0, 0, 0, 0.55)",
  photoOverlay: "rgba(14, 29, 29, 0.72)",
  mapBackground: "#E4E9E6",
  mapArea: "rgba(55, 116, 115, 0.16)",
  transparent: "transparent",
};

/** Background and foreground pairs, each with a contrast of at least 4.5:1. */
export const tones = {
  solid: { background: colors.primary, foreground: colors.inverseText },
  primary: { background: colors.primaryTint, foreground: colors.primaryText },
  attention: { background: colors.attentionTint, foreground: colors.attentionTintText },
  error: { background: colors.errorTint, foreground: colors.error },
  neutral: { background: colors.divider, foreground: colors.avatar },
  overlay: { background: colors.photoOverlay, foreground: colors.inverseText },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { badge: 6, input: 8, thumbnail: 12, card: 16, sheet: 20, round: 999 };

export const sizes = { touchTarget: 44, control: 48, floatingButton: 56, headerOverlap: 56 };

export const fonts = { medium: "Jost_500Medium", bold: "Jost_700Bold" };

export const typography = {
  hero: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  row: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 23 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: "uppercase",
  },
};

export const shadows = {
  card: { boxShadow: "0 1px 4px rgba(14, 29, 29, 0.14)" },
  floating: { boxShadow: "0 4px 10px rgba(14, 29, 29, 0.3)" },
};

export const pressedStyle = { opacity: 0.65 };
