import { selectLabelledPins } from "./pinLayout";

// About 90 m east and 1.1 km south of the first.
const PINS = [
  { lat: -34.6, lng: -58.4, label: "90 mil" },
  { lat: -34.6, lng: -58.399, label: "95 mil" },
  { lat: -34.61, lng: -58.4, label: "99 mil" },
];

test.each([
  [10, ["90 mil"]],
  [100, ["90 mil", "99 mil"]],
  [1000, ["90 mil", "95 mil", "99 mil"]],
])("at %d points per km the labelled pins are %j", (pointsPerKm, expected) => {
  expect(selectLabelledPins(PINS, pointsPerKm).map(({ label }) => label)).toEqual(expected);
});
