import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePropertiesWithFallback } from "../../api/properties";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import TruncatedListNotice from "../../components/records/TruncatedListNotice";
import useDebouncedValue from "../../utils/useDebouncedValue";
import PropertyCard from "./list/PropertyCard";
import PropertyFilters from "./list/PropertyFilters";

export default function PropertiesScreen({ navigation }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState({});
  const activeFilters = { ...filters, q: useDebouncedValue(searchText.trim()) };
  const query = usePropertiesWithFallback(activeFilters);
  const openForm = () => navigation.navigate("PropertyForm");

  function clearFilters() {
    setSearchText("");
    setFilters({});
  }

  return (
    <Screen
      title={t("properties.list.title")}
      headerContent={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("properties.list.searchPlaceholder")}
        />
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
        isFiltered={Object.values(activeFilters).some(Boolean)}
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
