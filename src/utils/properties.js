import { joinParts } from "./text";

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

const NEXT_STATUSES = {
  appraisal: ["available", "withdrawn"],
  available: ["reserved", "withdrawn"],
  reserved: ["sold", "rented", "available", "withdrawn"],
  sold: ["withdrawn"],
  rented: ["available", "withdrawn"],
  withdrawn: ["available"],
};

/** The server's rule, for use offline. test-vectors/status-transitions.json keeps both equal. */
export function getAllowedStatuses({ status, operation }) {
  const incompatibleStatus = operation === "sale" ? "rented" : "sold";
  return NEXT_STATUSES[status].filter((nextStatus) => nextStatus !== incompatibleStatus);
}

/** Only the listing of another agency names its agency. */
export function isPartnerProperty(property) {
  return Boolean(property.agency);
}

/** Such a property takes offers, and can be shared or linked. */
export function isOnMarket({ status }) {
  return status === "available" || status === "reserved";
}

/** For the agency's own use: `unitNumber` is private. */
export function formatUnitAddress({ address, unitNumber }) {
  return joinParts([address, unitNumber], ", ");
}

/** The role of a client who looks for a property of each operation. */
export const CLIENT_ROLES_BY_OPERATION = { sale: "buyer", rent: "tenant" };
