import { useState } from "react";
import { RefreshControl, StyleSheet } from "react-native";

import { colors } from "../../styles/theme";

/** A `refreshControl` that spins until `onRefresh` settles. `overlap` puts it on the header's colour. */
export default function PullToRefresh({ overlap, onRefresh, ...refreshControlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={overlap ? colors.inverseText : colors.primary}
      colors={[colors.primary]}
      style={styles.control}
      {...refreshControlProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS draws the spinner behind the content, where HeaderOverlap would cover it.
  control: { zIndex: 1 },
});
