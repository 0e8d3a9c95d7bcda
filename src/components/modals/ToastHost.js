import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast from "react-native-toast-message";

import { colors, radii, shadows, spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import TintedIcon from "../common/TintedIcon";

function renderToast(icon, tone, { text1, isVisible }) {
  return (
    <View aria-hidden={!isVisible} style={styles.toast}>
      <TintedIcon name={icon} tone={tone} size={32} />
      <AppText style={styles.message}>{text1}</AppText>
    </View>
  );
}

const TOAST_CONFIG = {
  success: (toast) => renderToast("checkmark", "solid", toast),
  pending: (toast) => renderToast("cloud-upload-outline", "attention", toast),
  error: (toast) => renderToast("alert", "error", toast),
};

export default function ToastHost() {
  const insets = useSafeAreaInsets();
  // The offset keeps the header's buttons reachable.
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + 60} />;
}

const styles = StyleSheet.create({
  toast: {
    ...shadows.floating,
    maxWidth: "90%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  message: { flexShrink: 1 },
});
