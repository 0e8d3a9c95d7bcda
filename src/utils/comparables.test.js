import { isSimilarProperty, listStockComparables } from "./comparables";

const PROPERTY = { id: "a", type: "apartment", operation: "sale", zone: "Núñez", coveredM2: 60 };
const CANDIDATE = { ...PROPERTY, id: "b", status: "available", price: 90_000, currency: "USD" };

const listComparables = (fields) =>
  listStockComparables([{ ...CANDIDATE, ...fields }], { property: PROPERTY, currency: "USD" });

test.each([
  [{ zone: "nunez" }, true],
  [{ coveredM2: 30 }, true],
  [{ coveredM2: 120 }, true],
  [{ coveredM2: 29 }, false],
  [{ coveredM2: 121 }, false],
  [{ zone: null }, false],
  [{ type: "house" }, false],
])("isSimilarProperty with %p is %p", (fields, expected) => {
  expect(isSimilarProperty(PROPERTY, { ...CANDIDATE, ...fields })).toBe(expected);
});

test("land is measured by its total area", () => {
  expect(listComparables({ type: "land", totalM2: 300 })).toMatchObject([{ m2: 300 }]);
});

test.each([
  { id: "a" },
  { operation: "rent" },
  { currency: "ARS" },
  { price: null },
  { coveredM2: null },
  { status: "sold" },
])("a candidate with %p is not a comparable", (fields) => {
  expect(listComparables(fields)).toEqual([]);
});
