import { getDefaultCurrency } from "../../../utils/properties";
import { buildFormValues } from "../../../utils/records";

const EMPTY_INTEREST = {
  operation: "sale",
  types: [],
  minPrice: null,
  maxPrice: null,
  minRooms: null,
  minBedrooms: null,
  minCoveredM2: null,
  zones: [],
  centerLat: null,
  centerLng: null,
  radiusKm: null,
  active: true,
};

/** `interest` is an existing record, or the values that a new one starts with. */
export function buildInterestFormValues(agency, interest) {
  const currency = getDefaultCurrency(agency, interest?.operation);
  return buildFormValues({ ...EMPTY_INTEREST, currency }, interest);
}

/** Returns the starting values of a new interest for a client with `roles`. */
export function buildNewInterest(agency, roles) {
  const operation = roles.includes("tenant") && !roles.includes("buyer") ? "rent" : "sale";
  return buildInterestFormValues(agency, { operation });
}
