import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import ErrorRow from "./ErrorRow";
import ErrorState from "./ErrorState";
import Skeleton from "./Skeleton";

/**
 * Calls `children` with the data of a record query, or with the items of a list query. Cached data
 * takes precedence over an error, unless the record was deleted or forbidden. `padded` adds the
 * screen's margins to the placeholder, for use as the direct child of a Screen. `compact` is for one
 * section of a screen: its placeholders are a single row.
 */
export default function QueryState({
  query,
  compact = false,
  skeleton = <Skeleton count={compact ? 1 : 3} />,
  padded = false,
  children,
}) {
  const { data, items, error, isLoading, refresh } = query;
  const isUnavailable = [403, 404].includes(error?.status) && !data?.isPending;
  const hasContent = items ? items.length > 0 || (!isLoading && !error) : data != null;
  if (hasContent && !isUnavailable) return children(items ?? data);

  const ErrorView = compact ? ErrorRow : ErrorState;
  return (
    <View style={padded && styles.padded}>
      {error ? <ErrorView error={error} onRetry={refresh} /> : skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { padding: spacing.lg },
});
