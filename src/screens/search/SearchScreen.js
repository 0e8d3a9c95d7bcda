import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import ActionBar from "../../components/common/ActionBar";
import Button from "../../components/common/Button";
import Screen from "../../components/common/Screen";
import SearchField from "../../components/common/SearchField";
import { useServices } from "../../services/ServicesContext";
import ResultList from "./ResultList";
import ResultMap from "./ResultMap";
import SaveInterestSheet from "./SaveInterestSheet";
import useSearch from "./useSearch";
import useSearchPlaceholder from "./useSearchPlaceholder";

/** Params: `showsMap` to start on the map. */
export default function SearchScreen({ route }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const placeholder = useSearchPlaceholder();
  const startsOnMap = Boolean(route.params?.showsMap);
  const [isMapVisible, setIsMapVisible] = useState(startsOnMap);
  const [savedSearch, setSavedSearch] = useState(null);
  const search = useSearch({ isMapVisible });

  function toggleMap() {
    Keyboard.dismiss();
    setIsMapVisible(!isMapVisible);
  }

  const viewAction = isMapVisible
    ? { icon: "list-outline", label: t("search.showList"), onPress: toggleMap }
    : { icon: "map-outline", label: t("search.showMap"), onPress: toggleMap };

  return (
    <Screen
      title={t("common.search")}
      headerActions={map.isAvailable ? [viewAction] : []}
      headerContent={
        <SearchField
          value={search.text}
          onChangeText={search.setText}
          placeholder={placeholder}
          autoFocus={!startsOnMap}
        />
      }
      actionBar={
        search.hasCriteria && (
          <ActionBar>
            <Button
              icon="bookmark-outline"
              title={t("search.save.open")}
              disabled={search.isStale || !search.query.firstPage}
              onPress={() => setSavedSearch(search)}
            />
          </ActionBar>
        )
      }
    >
      {isMapVisible ? (
        <ResultMap search={search} />
      ) : (
        <ResultList search={search} onOpenMap={toggleMap} />
      )}
      {savedSearch && (
        <SaveInterestSheet search={savedSearch} onClose={() => setSavedSearch(null)} />
      )}
    </Screen>
  );
}
