import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePropertiesWithFallback } from "../../api/properties";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import TruncatedListNotice from "../../components/records/TruncatedListNotice";
import { useIsOnline } from "../../offline/DataContext";
import { useServices } from "../../services/ServicesContext";
import useDebouncedValue from "../../utils/useDebouncedValue";
import SearchLauncher from "../search/SearchLauncher";
import PropertyCard from "./list/PropertyCard";
import PropertyFilters from "./list/PropertyFilters";

export default function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const [filters, setFilters] = useState({});
  const [searchText, setSearchText] = useState("");
  const q = useDebouncedValue(searchText.trim());
  const query = usePropertiesWithFallback({ ...filters, q });
  // The Search screen needs the server. Typed text keeps the field when the connection returns.
  const searchesInPlace = !useIsOnline() || searchText !== "";
  const openForm = () => navigation.navigate("PropertyForm");
  const mapAction = {
    icon: "map-outline",
    label: t("search.showMap"),
    onPress: () => navigation.navigate("Search", { showsMap: true }),
  };

  function clearFilters() {
    setSearchText("");
    setFilters({});
  }

  return (
    <Screen
      title={t("properties.list.title")}
      headerActions={map.isAvailable ? [mapAction] : []}
      headerContent={
        searchesInPlace ? (
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("pickers.property.search")}
          />
        ) : (
          <SearchLauncher />
        )
      }
      floatingButton={<FloatingButton label={t("properties.list.add")} onPress={openForm} />}
    >
      <PagedList
        variant="cards"
        query={query}
        header={
          <>
            <PropertyFilters filters={filters} onChange={setFilters} />
            <TruncatedListNotice query={query} />
          </>
        }
        renderItem={({ item }) => <PropertyCard property={item} />}
        isFiltered={q !== "" || Object.values(filters).some((value) => value != null)}
        onClearFilters={clearFilters}
        emptyState={
          <EmptyState
            icon="home-outline"
            title={t("properties.list.emptyTitle")}
            message={t("properties.list.emptyMessage")}
            actionLabel={t("properties.list.add")}
            actionIcon="add"
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}
