import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useReportCatalog } from "../../api/reports";
import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import IconButton from "../../components/common/IconButton";
import ListRow from "../../components/common/ListRow";
import PagedList from "../../components/common/PagedList";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import { spacing } from "../../styles/theme";
import { matchesSearchQuery } from "../../utils/matchesSearchQuery";
import useFavoriteReports from "./useFavoriteReports";

export default function ReportsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const query = useReportCatalog();
  const { favoriteIds, toggleFavorite } = useFavoriteReports();
  const [searchText, setSearchText] = useState("");
  const [selectedArea, setSelectedArea] = useState(null);

  // A newer server may have reports that this version of the app cannot name.
  const reports = query.items
    .filter(({ id }) => i18n.exists(`reportCatalog.${id}.title`))
    .map(({ id, area }) => ({
      id,
      reportId: id,
      area,
      group: t(`reports.areas.${area}`),
      title: t(`reportCatalog.${id}.title`),
      description: t(`reportCatalog.${id}.description`),
      isFavorite: favoriteIds.includes(id),
    }));
  const areas = [...new Set(reports.map((report) => report.area))];
  const isFiltered = Boolean(searchText || selectedArea);
  const favorites = reports
    .filter((report) => report.isFavorite && !isFiltered)
    .map((report) => ({ ...report, id: `favorite:${report.id}`, group: t("reports.favorites") }));
  const matchingReports = reports.filter(
    ({ area, group, title, description }) =>
      (!selectedArea || area === selectedArea) &&
      matchesSearchQuery([title, description, group], searchText),
  );

  function clearFilters() {
    setSearchText("");
    setSelectedArea(null);
  }

  return (
    <Screen
      title={t("reports.entry.title")}
      subtitle={reports.length > 0 && t("reports.available", { count: reports.length })}
      headerContent={
        <>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t("reports.searchPlaceholder")}
          />
          <ChipRow>
            {areas.map((area) => (
              <Chip
                key={area}
                label={t(`reports.areas.${area}`)}
                isSelected={area === selectedArea}
                onPress={() => setSelectedArea(area === selectedArea ? null : area)}
              />
            ))}
          </ChipRow>
        </>
      }
    >
      <PagedList
        key={selectedArea}
        query={{ ...query, items: [...favorites, ...matchingReports] }}
        getGroupTitle={(item) => item.group}
        dividerInset={spacing.lg}
        isFiltered={isFiltered}
        onClearFilters={clearFilters}
        renderItem={({ item }) => (
          <ListRow
            title={item.title}
            subtitle={item.description}
            onPress={() => navigation.navigate("Report", { reportId: item.reportId })}
            action={
              <IconButton
                icon={item.isFavorite ? "star" : "star-outline"}
                color={item.isFavorite ? "attentionText" : "secondaryText"}
                label={`${t(item.isFavorite ? "reports.removeFavorite" : "reports.addFavorite")}: ${item.title}`}
                onPress={() => toggleFavorite(item.reportId)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
