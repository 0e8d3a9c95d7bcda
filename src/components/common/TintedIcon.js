import { StyleSheet, View } from "react-native";

import { radii, tones } from "../../styles/theme";
import Icon from "./Icon";

export default function TintedIcon({ name, tone = "primary", size = 44 }) {
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: background }]}>
      <Icon name={name} size={Math.round(size * 0.47)} style={{ color: foreground }} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.round },
});
