import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import Card from "../../components/common/Card";
import { spacing } from "../../styles/theme";
import IgnoredTextNotice from "./IgnoredTextNotice";
import PriceMap from "./PriceMap";
import SearchError from "./SearchError";
import SearchFilters from "./SearchFilters";
import SearchResultRow from "./SearchResultRow";
import useResultCountText from "./useResultCountText";

export default function ResultMap({ search }) {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState(null);
  const { query, area, filters } = search;
  const properties = query.items.filter(({ lat }) => lat != null);
  const selected = properties.find(({ id }) => id === selectedId);
  // Properties with one position, such as a building's units, hide each other's pins.
  const selectedProperties = properties.filter(
    ({ lat, lng }) => lat === selected?.lat && lng === selected?.lng,
  );
  const countText = useResultCountText(query.totalCount, properties.length);

  return (
    <View style={styles.container}>
      <View style={styles.filters}>
        <SearchFilters search={search} />
        <IgnoredTextNotice phrases={filters.ignoredText} />
        {query.error && <SearchError query={query} />}
      </View>
      {!query.error && (
        <PriceMap
          isInteractive
          properties={properties}
          area={area}
          selectedId={selectedId}
          caption={query.isLoading ? t("common.loading") : countText}
          onPress={() => setSelectedId(null)}
          onPressMarker={setSelectedId}
          style={styles.map}
        >
          {selected && (
            <Card padded={false} style={styles.selection}>
              <ScrollView>
                {selectedProperties.map((property) => (
                  <SearchResultRow key={property.id} property={property} area={area} />
                ))}
              </ScrollView>
            </Card>
          )}
        </PriceMap>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  filters: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  map: { flex: 1, height: undefined, borderRadius: 0 },
  selection: {
    position: "absolute",
    right: spacing.lg,
    bottom: spacing.xxl,
    left: spacing.lg,
    maxHeight: "60%",
  },
});
