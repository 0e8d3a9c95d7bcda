export const OPERATIONS = ["sale", "rent"];
export const PROPERTY_TYPES = [
  "apartment",
  "house",
  "land",
  "commercial",
  "office",
  "garage",
  "other",
];
export const PROPERTY_STATUSES = [
  "appraisal",
  "available",
  "reserved",
  "sold",
  "rented",
  "withdrawn",
];

export function getDefaultCurrency(agency, operation) {
  return operation === "rent" ? agency.defaultRentCurrency : agency.defaultSaleCurrency;
}
