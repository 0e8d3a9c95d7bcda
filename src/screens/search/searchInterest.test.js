import { convertSearchToInterest } from "./searchInterest";

const FILTERS = { zones: ["Palermo"], terms: [], ignoredText: [], status: "available" };

test("reports the words that an interest cannot hold", () => {
  const filters = { ...FILTERS, terms: ["balcon"], ignoredText: ["hasta 80 m2"] };

  expect(convertSearchToInterest(filters, null).unsaved.phrases).toEqual(["balcon", "hasta 80 m2"]);
});

test("keeps the circle instead of the zones when a search has both", () => {
  const { values, unsaved } = convertSearchToInterest(FILTERS, { lat: -34, lng: -58, radiusKm: 3 });

  expect([values.zones, values.radiusKm, unsaved.phrases]).toEqual([[], 3, ["Palermo"]]);
});

test("does not save a plot's area as covered area", () => {
  const filters = { ...FILTERS, types: ["land"], minCoveredM2: 500 };

  const { values, unsaved } = convertSearchToInterest(filters, null);

  expect([values.minCoveredM2, unsaved.minLandM2]).toEqual([null, 500]);
});
