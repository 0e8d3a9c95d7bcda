import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import Chip from "../../components/common/Chip";
import ChipRow from "../../components/common/ChipRow";
import AreaSheet from "../../components/location/AreaSheet";
import OptionSheet from "../../components/modals/OptionSheet";
import PriceRangeSheet from "../properties/list/PriceRangeSheet";
import useFilterDefinitions from "./useFilterDefinitions";

function FilterEditor({ filter, search, onClose }) {
  if (filter.group === "area") {
    return (
      <AreaSheet
        area={search.area}
        initialPlace={search.filters.zones?.[0]}
        onApply={search.setArea}
        onClose={onClose}
      />
    );
  }
  if (filter.group === "price") {
    return (
      <PriceRangeSheet
        filters={search.filters}
        onApply={(range) => search.setFilter("price", range ?? {})}
        onClose={onClose}
      />
    );
  }
  return (
    <OptionSheet
      title={filter.title}
      options={filter.options}
      value={filter.value}
      onSelect={(value) => search.setFilter(filter.group, { [filter.parameter]: value })}
      onClose={onClose}
    />
  );
}

/** The filters in force as removable chips, and below them the status and the unset ones. */
export default function SearchFilters({ search }) {
  const { t } = useTranslation();
  const [editedGroup, setEditedGroup] = useState(null);
  const filters = useFilterDefinitions(search);
  const editedFilter = filters.find(({ group }) => group === editedGroup);

  function openEditor({ group, editorGroup = group }) {
    Keyboard.dismiss();
    setEditedGroup(editorGroup);
  }

  function removeFilter({ group, clearedParameters = {} }) {
    if (group === "area") search.setArea(null);
    else search.setFilter(group, clearedParameters);
  }

  function renderChip(filter) {
    const { group, text, title, editorGroup } = filter;
    return (
      <Chip
        key={group}
        label={text || title}
        isSelected={Boolean(text)}
        hasChevron={!text}
        onPress={title || editorGroup ? () => openEditor(filter) : undefined}
        onRemove={text ? () => removeFilter(filter) : undefined}
      />
    );
  }

  const isWrapped = ({ group, text }) => text && group !== "status";
  return (
    // Until the answer arrives, the chips describe the previous text.
    <View style={search.isStale && styles.stale}>
      <ChipRow wrap>{filters.filter(isWrapped).map(renderChip)}</ChipRow>
      <ChipRow>
        {search.hasPartners && (
          <Chip
            label={t("sharing.search.include")}
            icon={search.includesPartners ? "checkmark" : undefined}
            accessibilityRole="checkbox"
            isSelected={search.includesPartners}
            onPress={() => search.setIncludesPartners(!search.includesPartners)}
          />
        )}
        {filters.filter((filter) => filter.title && !isWrapped(filter)).map(renderChip)}
      </ChipRow>
      {editedFilter && (
        <FilterEditor filter={editedFilter} search={search} onClose={() => setEditedGroup(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.6, pointerEvents: "none" },
});
