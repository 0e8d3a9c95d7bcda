import { FlashList } from "@shopify/flash-list";
import { useContext } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { colors, spacing } from "../../styles/theme";
import { ContentInsetContext } from "./ContentInsetContext";
import ErrorState from "./ErrorState";
import GroupedItem from "./GroupedItem";
import HeaderOverlap from "./HeaderOverlap";
import NoResultsState from "./NoResultsState";
import PullToRefresh from "./PullToRefresh";
import SectionLabel from "./SectionLabel";
import Skeleton from "./Skeleton";

/**
 * Renders a list query with paging, pull to refresh and every state. `variant` is "rows" (one
 * grouped card) or "cards". `getGroupTitle(item)` starts a labelled card wherever it changes.
 * `heading` replaces the label that `title` gives.
 */
export default function PagedList({
  query,
  renderItem,
  variant = "rows",
  header,
  footer,
  title,
  heading = Boolean(title) && <SectionLabel title={title} />,
  getGroupTitle,
  emptyState,
  isFiltered = false,
  onClearFilters,
  overlap = false,
  dividerInset,
  ...listProps
}) {
  const paddingBottom = useContext(ContentInsetContext);
  const { items, error, isLoading, isLoadingMore, refresh, loadMore } = query;
  const visibleItems = error?.status === 403 ? [] : items;

  function isGroupStart(index) {
    if (index === 0 || index >= items.length) return true;
    return getGroupTitle?.(items[index]) !== getGroupTitle?.(items[index - 1]);
  }

  function renderListItem({ item, index }) {
    const content = renderItem({ item, index });
    return (
      <>
        {getGroupTitle && isGroupStart(index) && <SectionLabel title={getGroupTitle(item)} />}
        {variant === "cards" ? (
          <View style={styles.card}>{content}</View>
        ) : (
          <GroupedItem
            isFirst={isGroupStart(index)}
            isLast={isGroupStart(index + 1)}
            dividerInset={dividerInset}
          >
            {content}
          </GroupedItem>
        )}
      </>
    );
  }

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    if (isLoading) return <Skeleton variant={variant} />;
    return isFiltered ? <NoResultsState onClearFilters={onClearFilters} /> : emptyState;
  }

  return (
    <FlashList
      data={visibleItems}
      keyExtractor={(item) => item.id}
      renderItem={renderListItem}
      ListHeaderComponent={
        <View style={!overlap && styles.topPadding}>
          {overlap && <HeaderOverlap />}
          {header && <View style={styles.header}>{header}</View>}
          {visibleItems.length > 0 && heading}
        </View>
      }
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={
        isLoadingMore ? (
          <ActivityIndicator color={colors.primary} style={styles.footer} />
        ) : (
          Boolean(footer) && <View style={styles.topMargin}>{footer}</View>
        )
      }
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      // The default would keep a record that is added at the top outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      onViewableItemsChanged={({ viewableItems: [first] }) =>
        first?.item && query.reportVisibleItem?.(first.item)
      }
      refreshControl={refresh && <PullToRefresh overlap={overlap} onRefresh={refresh} />}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  topPadding: { paddingTop: spacing.sm },
  topMargin: { marginTop: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  card: { paddingBottom: spacing.md },
  placeholder: { paddingTop: spacing.xs },
  footer: { padding: spacing.lg },
});
