import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useClientsWithFallback } from "../../api/clients";
import EmptyState from "../../components/common/EmptyState";
import FloatingButton from "../../components/common/FloatingButton";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import TruncatedListNotice from "../../components/records/TruncatedListNotice";
import useFormatters from "../../i18n/useFormatters";
import useDebouncedValue from "../../utils/useDebouncedValue";
import ClientFilters from "./list/ClientFilters";
import ClientRow from "./list/ClientRow";

export default function ClientsScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatters();
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState({});
  const activeFilters = { ...filters, q: useDebouncedValue(searchText.trim()) };
  const query = useClientsWithFallback(activeFilters);
  const openForm = () => navigation.navigate("ClientForm", {});

  function clearFilters() {
    setSearchText("");
    setFilters({});
  }

  return (
    <Screen
      title={t("navigation.tabs.Clients")}
      headerContent={
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t("clients.list.searchPlaceholder")}
        />
      }
      floatingButton={<FloatingButton label={t("clients.form.newTitle")} onPress={openForm} />}
    >
      <PagedList
        query={query}
        header={
          <>
            <ClientFilters filters={filters} onChange={setFilters} />
            <TruncatedListNotice query={query} />
          </>
        }
        title={t("clients.list.count", {
          count: query.totalCount,
          formattedCount: formatCount(query.totalCount),
        })}
        renderItem={({ item }) => <ClientRow client={item} />}
        isFiltered={Object.values(activeFilters).some(Boolean)}
        onClearFilters={clearFilters}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t("clients.list.emptyTitle")}
            message={t("clients.list.emptyMessage")}
            actionIcon="add"
            actionLabel={t("clients.list.add")}
            onAction={openForm}
          />
        }
      />
    </Screen>
  );
}
