import { StyleSheet } from "react-native";

import { colors, radii, shadows, sizes, spacing } from "../../styles/theme";
import Icon from "./Icon";
import Touchable from "./Touchable";
import useBottomInset from "./useBottomInset";

export default function FloatingButton({ label, onPress, icon = "add" }) {
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="inverseText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.floating,
    position: "absolute",
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
    backgroundColor: colors.primary,
  },
});
