import { Pressable } from "react-native";

import { pressedStyle } from "../../styles/theme";

/** A Pressable with the app's pressed feedback and a default accessibility role. */
export default function Touchable({ style, accessibilityRole = "button", ...pressableProps }) {
  return (
    <Pressable
      accessibilityRole={accessibilityRole}
      style={({ pressed }) => [style, pressed && pressedStyle]}
      {...pressableProps}
    />
  );
}
