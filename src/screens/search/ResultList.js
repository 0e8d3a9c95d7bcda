import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyState from "../../components/common/EmptyState";
import PagedList from "../../components/common/PagedList";
import SectionLabel from "../../components/common/SectionLabel";
import OptionSheet from "../../components/modals/OptionSheet";
import { buildOptions } from "../../i18n/buildOptions";
import { spacing } from "../../styles/theme";
import IgnoredTextNotice from "./IgnoredTextNotice";
import OfflineResults from "./OfflineResults";
import PriceMap from "./PriceMap";
import SearchError from "./SearchError";
import SearchFilters from "./SearchFilters";
import SearchResultRow from "./SearchResultRow";
import useResultCountText from "./useResultCountText";

const ORDERS = ["distance", "relevance", "lowestPrice", "highestPrice"];

function ResultCount({ search: { query, area, order, setOrder } }) {
  const { t } = useTranslation();
  const countText = useResultCountText(query.totalCount);
  const [isOpen, setIsOpen] = useState(false);
  const orders = ORDERS.filter((value) => area || value !== "distance");
  return (
    <>
      <SectionLabel
        title={countText}
        actionLabel={t(`search.orders.${order}`)}
        onAction={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        title={t("search.order")}
        options={buildOptions(t, "search.orders", orders)}
        value={order}
        onSelect={setOrder}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function NoResults({ search }) {
  const { t } = useTranslation();
  const { query, q } = search;
  if (query.error) {
    return (
      <View style={styles.error}>
        <SearchError query={query} />
        {query.error.code === "network_error" && Boolean(q) && <OfflineResults text={q} />}
      </View>
    );
  }
  return (
    <EmptyState
      icon="search-outline"
      title={t("common.states.noResultsTitle")}
      message={t(search.hasCriteria ? "search.noResults" : "search.noProperties")}
      actionLabel={t("common.clearFilters")}
      actionVariant="outline"
      onAction={search.hasCriteria ? search.clearSearch : undefined}
    />
  );
}

export default function ResultList({ search, onOpenMap }) {
  const { t } = useTranslation();
  const { query, filters, area } = search;
  const locatedProperties = query.items.filter(({ lat }) => lat != null);
  const hasMap = Boolean(area) || (filters.zones?.length > 0 && locatedProperties.length > 0);

  return (
    <PagedList
      query={{ ...query, error: null }}
      dividerInset={spacing.md}
      header={
        <>
          <SearchFilters search={search} />
          <IgnoredTextNotice phrases={filters.ignoredText} />
          {hasMap && (
            <PriceMap
              label={t("search.openMap")}
              properties={locatedProperties}
              area={area}
              onOpen={onOpenMap}
            />
          )}
          {query.items.length > 0 && <ResultCount search={search} />}
        </>
      }
      renderItem={({ item }) => <SearchResultRow property={item} area={area} />}
      emptyState={<NoResults search={search} />}
    />
  );
}

const styles = StyleSheet.create({
  error: { gap: spacing.md },
});
