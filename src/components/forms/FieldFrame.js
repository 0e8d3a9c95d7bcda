import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "../common/AppText";

/** The label above a control, and the error or hint below it. */
export default function FieldFrame({ label, hint, errorText, children }) {
  return (
    <View style={styles.frame}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(errorText || hint) && (
        <AppText
          variant="caption"
          color={errorText ? "error" : "secondaryText"}
          accessibilityLiveRegion="polite"
        >
          {errorText || hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
});
