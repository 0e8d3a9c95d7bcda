import { StyleSheet, View } from "react-native";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import Touchable from "./Touchable";

export default function Card({ padded = true, onPress, style, ...viewProps }) {
  const cardStyle = [styles.card, padded && styles.padded, style];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...viewProps} />;
  return <View style={cardStyle} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { ...shadows.card, borderRadius: radii.card, backgroundColor: colors.card },
  padded: { gap: spacing.md, padding: spacing.lg },
});
