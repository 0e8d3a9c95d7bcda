import { useTranslation } from "react-i18next";

import {
  matchesPropertySearch,
  useCompactProperties,
  useCompactProperty,
  useProperties,
} from "../../api/properties";
import { formatUnitAddress } from "../../utils/properties";
import { joinParts } from "../../utils/text";
import useField from "../forms/useField";
import RecordOptions from "./RecordOptions";
import RecordPickerField from "./RecordPickerField";
import { combineResults, useSearchText } from "./recordSearch";

function PropertyOptions({ isSelectable = () => true, selectedId, onSelect }) {
  const { t } = useTranslation();
  const { searchText, setSearchText, serverSearch } = useSearchText();
  const query = combineResults(
    useCompactProperties(),
    useProperties(...serverSearch),
    (property) => isSelectable(property) && matchesPropertySearch(property, searchText),
  );

  function getRowProps(property) {
    const subtitle = joinParts([
      t(`common.propertyTypes.${property.type}`),
      t(`common.operations.${property.operation}`),
      property.zone,
      property.status !== "available" && t(`common.propertyStatuses.${property.status}`),
    ]);
    return { title: formatUnitAddress(property), subtitle, icon: "home-outline" };
  }

  return (
    <RecordOptions
      query={query}
      searchText={searchText}
      onChangeSearchText={setSearchText}
      searchPlaceholder={t("pickers.property.search")}
      emptyMessage={t("pickers.property.empty")}
      getRowProps={getRowProps}
      selectedId={selectedId}
      onSelect={onSelect}
    />
  );
}

/** Holds a property's id. `isSelectable(property)` limits the options. */
export default function PropertyPickerField({ isSelectable, ...fieldProps }) {
  const field = useField(fieldProps);
  const property = useCompactProperty(field.value);
  return (
    <RecordPickerField
      {...fieldProps}
      field={field}
      text={property && formatUnitAddress(property)}
      renderOptions={(props) => <PropertyOptions {...props} isSelectable={isSelectable} />}
    />
  );
}
