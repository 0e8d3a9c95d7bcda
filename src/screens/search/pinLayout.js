import { getKmPerLongitudeDegree, KM_PER_LATITUDE_DEGREE } from "../../utils/geo";

// The size of a price pin, in points.
const CHARACTER_WIDTH = 7;
const HORIZONTAL_PADDING = 18;
const PIN_HEIGHT = 24;

function isOverlapping(first, second, pointsPerKm) {
  const characterCount = (first.label.length + second.label.length) / 2;
  const x = Math.abs(first.lng - second.lng) * getKmPerLongitudeDegree(first.lat) * pointsPerKm;
  const y = Math.abs(first.lat - second.lat) * KM_PER_LATITUDE_DEGREE * pointsPerKm;
  return x < characterCount * CHARACTER_WIDTH + HORIZONTAL_PADDING && y < PIN_HEIGHT;
}

/** Returns the `pins` (`{lat, lng, label}`) whose label covers none of an earlier one. */
export function selectLabelledPins(pins, pointsPerKm) {
  const labelledPins = [];
  for (const pin of pins) {
    if (!labelledPins.some((other) => isOverlapping(pin, other, pointsPerKm))) {
      labelledPins.push(pin);
    }
  }
  return labelledPins;
}
