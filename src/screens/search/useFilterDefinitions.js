import { useTranslation } from "react-i18next";

import useDistanceText from "../../components/location/useDistanceText";
import usePropertyText from "../../components/records/usePropertyText";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { getCurrencyLabel } from "../../utils/money";
import { OPERATIONS, PROPERTY_STATUSES, PROPERTY_TYPES } from "../../utils/properties";
import { joinParts } from "../../utils/text";

const ROOM_COUNTS = [1, 2, 3, 4, 5, 6];

/**
 * Describes each filter of `search`: `text` is its chip while it is set, and `title` is the chip
 * that sets it, if any. With `options`, the chosen value goes to the request's `parameter`.
 */
export default function useFilterDefinitions({ filters, area }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { formatPriceRange } = usePropertyText();
  const { formatArea } = useDistanceText();
  const formatMinimum = (key, value) => value && t(key, { number: formatNumber(value) });

  function defineCount(group, textKey) {
    return {
      group,
      parameter: group,
      title: t(`search.filters.${group}`),
      text: formatMinimum(textKey, filters[group]),
      value: filters[group],
      options: ROOM_COUNTS.map((value) => ({ value, label: formatMinimum(textKey, value) })),
      // Zero also overrides the room that "monoambiente" implies.
      clearedParameters: { [group]: 0 },
    };
  }

  function defineChoice(group, parameter, labelKey, values) {
    const selectedValues = [filters[group] ?? []].flat();
    return {
      group,
      parameter,
      title: t(`properties.filters.${parameter}`),
      text: selectedValues.map((value) => t(`${labelKey}.${value}`)).join(", "),
      value: selectedValues[0],
      options: buildOptions(t, labelKey, values),
    };
  }

  const searchedWords = joinParts([filters.zones?.join(", "), filters.terms?.join(" ")]);
  return [
    {
      ...defineChoice("status", "status", "common.propertyStatuses", PROPERTY_STATUSES),
      clearedParameters: { preferAvailable: false },
    },
    defineChoice("operation", "operation", "common.operations", OPERATIONS),
    defineChoice("types", "type", "common.propertyTypes", PROPERTY_TYPES),
    defineCount("minRooms", "clients.interest.roomsFrom"),
    { group: "area", title: t("search.filters.area"), text: area && formatArea(area) },
    {
      group: "price",
      title: t("properties.filters.price"),
      text: formatPriceRange(filters) ?? (filters.currency && getCurrencyLabel(filters.currency)),
    },
    defineCount("minBedrooms", "clients.interest.bedroomsFrom"),
    { group: "minBathrooms", text: formatMinimum("search.bathroomsFrom", filters.minBathrooms) },
    {
      group: "minCoveredM2",
      text: formatMinimum("clients.interest.areaFrom", filters.minCoveredM2),
    },
    {
      group: "text",
      text: filters.zones?.length > 0 ? searchedWords : searchedWords && `«${searchedWords}»`,
      editorGroup: filters.zones?.length > 0 ? "area" : undefined,
    },
  ];
}
