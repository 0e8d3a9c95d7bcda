import { useState } from "react";

import { usePropertySearch } from "../../api/search";
import { usePartnerAgencies } from "../../api/sharing";
import { joinParts } from "../../utils/text";
import useDebouncedValue from "../../utils/useDebouncedValue";

const MAP_RESULT_LIMIT = 100;

function omitGroups(parametersByGroup, groups) {
  return Object.fromEntries(
    Object.entries(parametersByGroup).filter(([group]) => !groups.includes(group)),
  );
}

/**
 * The state of a search. A filter belongs to a group, such as "price" or "types", and comes either
 * from the text or from a sheet; whichever was entered last replaces the other.
 */
export default function useSearch({ isMapVisible }) {
  const [text, setText] = useState("");
  const [parametersByGroup, setParametersByGroup] = useState({});
  const [area, setArea] = useState(null);
  const [chosenOrder, setOrder] = useState(null);
  const [includesPartners, setIncludesPartners] = useState(true);
  const hasPartners = usePartnerAgencies().length > 0;
  const q = useDebouncedValue(text.trim());
  const parameters = Object.assign({}, ...Object.values(parametersByGroup));
  const order = chosenOrder ?? (area ? "distance" : "relevance");

  const query = usePropertySearch({
    q,
    preferAvailable: true,
    includePartners: hasPartners && includesPartners,
    ...parameters,
    lat: area?.lat,
    lng: area?.lng,
    radiusKm: area?.radiusKm,
    order,
    limit: isMapVisible ? MAP_RESULT_LIMIT : undefined,
  });
  const { appliedFilters, queriesWithout = {} } = query.firstPage ?? {};
  const isStale = query.hasPreviousResults || q !== text.trim();

  const typedGroups = isStale ? [] : Object.keys(queriesWithout);
  if (typedGroups.some((group) => group in parametersByGroup)) {
    setParametersByGroup(omitGroups(parametersByGroup, typedGroups));
  }

  /** Replaces the filter of `group` with `groupParameters`; an empty object removes it. */
  function setFilter(group, groupParameters) {
    if (typedGroups.includes(group)) setText(queriesWithout[group]);
    setParametersByGroup({ ...parametersByGroup, [group]: groupParameters });
  }

  function changeArea(newArea) {
    // The circle takes the place of the zones in the text.
    if (newArea && !isStale && appliedFilters?.zones.length > 0) {
      setText(joinParts([queriesWithout.text, ...appliedFilters.terms], " "));
    }
    setArea(newArea);
    setOrder(null);
  }

  function clearSearch() {
    setText("");
    setParametersByGroup({});
    changeArea(null);
  }

  return {
    query,
    text,
    q,
    setText,
    // Without an answer, as when offline, the filters that were set in sheets stay removable.
    filters: appliedFilters ?? { ...parameters, types: parameters.type && [parameters.type] },
    isStale,
    setFilter,
    area,
    setArea: changeArea,
    order,
    setOrder,
    hasPartners,
    includesPartners,
    setIncludesPartners,
    hasCriteria: Boolean(q || area) || Object.values(parameters).some(Boolean),
    clearSearch,
  };
}
