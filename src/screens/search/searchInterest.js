/**
 * Splits a search into the values of an interest and the filters that an interest cannot hold.
 * `filters` are the server's `appliedFilters`.
 */
export function convertSearchToInterest(filters, area) {
  const types = filters.types ?? [];
  // The search measures land by its total area, whereas the matcher compares covered area.
  const hasLandArea = types.includes("land") && Boolean(filters.minCoveredM2);
  return {
    values: {
      types,
      minPrice: filters.minPrice,
      maxPrice: filters.maxPrice || null,
      minRooms: filters.minRooms || null,
      minBedrooms: filters.minBedrooms || null,
      minCoveredM2: hasLandArea ? null : filters.minCoveredM2,
      // A search needs both the zone and the circle, but either one satisfies an interest.
      zones: area ? [] : filters.zones,
      centerLat: area?.lat ?? null,
      centerLng: area?.lng ?? null,
      radiusKm: area?.radiusKm ?? null,
    },
    unsaved: {
      phrases: [
        ...(area ? filters.zones : []),
        filters.terms.join(" "),
        ...filters.ignoredText,
      ].filter(Boolean),
      minBathrooms: filters.minBathrooms,
      minLandM2: hasLandArea ? filters.minCoveredM2 : null,
      status: filters.status === "available" ? null : filters.status,
    },
  };
}
