import { useContext } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import { ContentInsetContext } from "./ContentInsetContext";
import HeaderOverlap from "./HeaderOverlap";
import KeyboardScrollView from "./KeyboardScrollView";
import PullToRefresh from "./PullToRefresh";

/** The scrolling body of a Screen. With `overlap`, the first child must be a card. */
export default function ScrollContent({
  overlap = false,
  onRefresh,
  contentStyle,
  children,
  ...scrollViewProps
}) {
  const paddingBottom = useContext(ContentInsetContext);
  return (
    <KeyboardScrollView
      contentContainerStyle={[styles.container, { paddingBottom }]}
      refreshControl={onRefresh && <PullToRefresh overlap={overlap} onRefresh={onRefresh} />}
      {...scrollViewProps}
    >
      {overlap && <HeaderOverlap />}
      <View style={[styles.content, !overlap && styles.topPadding, contentStyle]}>{children}</View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  content: { gap: spacing.lg },
  topPadding: { paddingTop: spacing.lg },
});
