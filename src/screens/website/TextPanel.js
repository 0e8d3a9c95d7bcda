import { StyleSheet, View } from "react-native";

import AppText from "../../components/common/AppText";
import { colors, radii, spacing } from "../../styles/theme";

/** A long value that is meant to be copied, such as a link or a key. */
export default function TextPanel({ text }) {
  return (
    <View style={styles.panel}>
      <AppText selectable variant="label" color="primaryText">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.md,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryTint,
  },
});
