import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../styles/theme";
import AppText from "../common/AppText";
import ErrorState from "../common/ErrorState";
import Icon from "../common/Icon";
import ListRow from "../common/ListRow";
import SearchField from "../common/SearchField";
import Skeleton from "../common/Skeleton";

/** The content of a picker's sheet. `getRowProps(record)` returns ListRow props. */
export default function RecordOptions({
  query,
  searchText,
  onChangeSearchText,
  searchPlaceholder,
  emptyMessage,
  getRowProps,
  selectedId,
  onSelect,
  createLabel,
  onCreate,
}) {
  const { t } = useTranslation();

  function renderOption({ item }) {
    const isSelected = item.id === selectedId;
    return (
      <ListRow
        {...getRowProps(item)}
        isPending={item.isPending && !isSelected}
        right={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        accessibilityRole="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(item)}
        style={styles.row}
      />
    );
  }

  function renderPlaceholder() {
    if (query.error) return <ErrorState error={query.error} onRetry={query.refresh} />;
    if (query.isLoading) return <Skeleton variant="rows" />;
    return (
      <AppText centered color="secondaryText" style={styles.message}>
        {searchText ? t("pickers.noResults", { searchText }) : emptyMessage}
      </AppText>
    );
  }

  return (
    <View style={styles.content}>
      <SearchField
        outlined
        value={searchText}
        onChangeText={onChangeSearchText}
        placeholder={searchPlaceholder}
      />
      {onCreate && (
        <ListRow
          icon="add"
          title={createLabel}
          titleColor="primary"
          onPress={onCreate}
          style={styles.row}
        />
      )}
      <FlashList
        data={query.items}
        extraData={selectedId}
        keyExtractor={(item) => item.id}
        renderItem={renderOption}
        ListEmptyComponent={renderPlaceholder()}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm },
  row: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  message: { padding: spacing.xl },
});
