import { joinParts } from "./text";

export const INDEX_NAMES = ["ICL", "IPC", "UF", "UI"];
export const PAYMENT_METHODS = ["transfer", "cash", "other"];

/** UF and UI are units of account: their rent is paid and settled in pesos. */
export const PESOS_BY_UNIT = { CLF: "CLP", UYI: "UYU" };

export function formatLeaseAddress({ propertyAddress, unitNumber }) {
  // Non-breaking spaces keep a unit such as "3° B" on one line.
  return joinParts([propertyAddress, unitNumber?.replaceAll(" ", "\u00a0")], ", ");
}

export function formatDocumentNumber(number) {
  return String(number).padStart(6, "0");
}

export function formatChargeTitle({ kind, period }, { t, formatPeriod }) {
  return t(`rentals.chargeTitles.${kind}`, { period: formatPeriod(period) });
}

export function formatLineTitle({ kind, concept }, t) {
  return concept || t(`rentals.lineKinds.${kind}`);
}

export function isRentable({ operation, status }) {
  return operation === "rent" && ["available", "reserved", "rented"].includes(status);
}
