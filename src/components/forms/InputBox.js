import { StyleSheet, View } from "react-native";

import { colors, radii, sizes } from "../../styles/theme";

/** The border of an input. Padding offsets the thicker active border, so the content stays still. */
export default function InputBox({ isFocused, hasError, children }) {
  return (
    <View
      style={[styles.box, (isFocused || hasError) && styles.active, hasError && styles.invalid]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
  active: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
});
