import { StyleSheet, Text } from "react-native";

import { colors, fonts, typography } from "../../styles/theme";

/** Prevents a line break between "$" and its amount. */
function joinCurrencySigns(content) {
  return typeof content === "string" ? content.replace(/\$ (?=\d)/g, "$\u00a0") : content;
}

/** `variant` is a key of `typography` and `color` a key of `colors`. */
export default function AppText({
  variant = "body",
  color = "text",
  bold,
  tabular,
  centered,
  style,
  children,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[
        typography[variant],
        { color: colors[color] },
        bold && styles.bold,
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
      {...textProps}
    >
      {joinCurrencySigns(children)}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: fonts.bold },
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
