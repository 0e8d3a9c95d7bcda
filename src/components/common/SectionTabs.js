import { StyleSheet, useWindowDimensions, View } from "react-native";

import { spacing } from "../../styles/theme";
import SegmentedControl from "./SegmentedControl";

/**
 * Groups the secondary sections of a detail screen. A tab is `{value, label, content}`. Only the
 * selected tab is mounted, so the others make no requests.
 */
export default function SectionTabs({ tabs, value, onChange }) {
  const { height } = useWindowDimensions();
  return (
    // The minimum height limits how far the screen scrolls back when a shorter tab is selected.
    <View style={[styles.container, { minHeight: height / 2 }]}>
      <SegmentedControl options={tabs} value={value} onChange={onChange} />
      {tabs.find((tab) => tab.value === value).content}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.lg, marginTop: spacing.sm },
});
