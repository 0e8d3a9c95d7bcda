import vectors from "../../test-vectors/appraisals.json";
import { computeSuggestedValue } from "./appraisals";

const APPRAISAL = { comparables: [{ m2: 50, price: 100_000 }], areaM2: 60, adjustmentPct: null };

test.each(vectors)("computeSuggestedValue: $name", (vector) => {
  expect(computeSuggestedValue(vector)).toBe(vector.expected);
});

test("an incomplete comparable is ignored", () => {
  const comparables = [...APPRAISAL.comparables, { m2: null, price: 5 }, { m2: 40, price: NaN }];

  expect(computeSuggestedValue({ ...APPRAISAL, comparables })).toBe(120_000);
});

test.each([{ comparables: [] }, { areaM2: null }, { adjustmentPct: NaN }, { adjustmentPct: -100 }])(
  "there is no value with %p",
  (fields) => {
    expect(computeSuggestedValue({ ...APPRAISAL, ...fields })).toBeNull();
  },
);
