// Finds comparables in the compact property list, which has no coordinates or closing prices.
import { getAreaField } from "./appraisals";
import { foldText } from "./text";

const MAX_RESULT_COUNT = 20;
// A similar property has between half and twice the area, as on the server.
const MAX_AREA_RATIO = 2;
// Such a property counts at its closing price, so its listed price would be a wrong comparable.
const CLOSED_STATUSES = ["sold", "rented"];

const getArea = (property) => property[getAreaField(property)];

export function isSimilarProperty(property, candidate) {
  if (candidate.type !== property.type || !property.zone) return false;
  if (foldText(candidate.zone ?? "") !== foldText(property.zone)) return false;
  if (!getArea(property)) return true;
  const ratio = getArea(candidate) / getArea(property);
  return ratio >= 1 / MAX_AREA_RATIO && ratio <= MAX_AREA_RATIO;
}

/** The `candidates` that can value `property` in `currency`, in the shape of the server's results. */
export function listStockComparables(candidates, { property, currency }) {
  return candidates
    .filter(({ id, operation }) => id !== property.id && operation === property.operation)
    .filter(({ status }) => !CLOSED_STATUSES.includes(status))
    .filter((candidate) => candidate.currency === currency)
    .filter((candidate) => candidate.price > 0 && getArea(candidate) > 0)
    .slice(0, MAX_RESULT_COUNT)
    .map((candidate) => ({
      ...candidate,
      m2: getArea(candidate),
      isClosingPrice: false,
      distanceKm: null,
    }));
}
