import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import SectionLabel from "./SectionLabel";

/** A SectionLabel and the card below it. */
export default function Section({ children, ...labelProps }) {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: -spacing.xs },
  content: { gap: spacing.md },
});
