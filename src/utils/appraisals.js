import { roundDecimal } from "./money";

// The server's formula reads every input to four decimal places too.
const SCALE = 10_000;

const toScaledInteger = (value) => BigInt(Math.round(value * SCALE));

const isPositive = (value) => Number.isFinite(value) && Math.round(value * SCALE) > 0;

export function isCompleteComparable({ price, m2 }) {
  return isPositive(price) && isPositive(m2);
}

/** The property's field that an appraisal multiplies by. */
export function getAreaField({ type }) {
  return type === "land" ? "totalM2" : "coveredM2";
}

/** For display only: `computeSuggestedValue` does not round or use it. */
export function getMeanPricePerM2(comparables) {
  return comparables.reduce((sum, { price, m2 }) => sum + price / m2, 0) / comparables.length;
}

/**
 * Returns mean(price / m2) × `areaM2` × (1 + `adjustmentPct` / 100), rounded half up, or null while
 * an input is missing. It computes one exact fraction, so that it equals the server's result.
 */
export function computeSuggestedValue({ comparables, areaM2, adjustmentPct }) {
  const completeComparables = comparables.filter(isCompleteComparable);
  const percentage = 100 + (adjustmentPct ?? 0);
  if (completeComparables.length === 0 || !isPositive(areaM2) || !isPositive(percentage)) {
    return null;
  }

  let numerator = BigInt(0);
  let denominator = BigInt(1);
  for (const { price, m2 } of completeComparables) {
    numerator = numerator * toScaledInteger(m2) + toScaledInteger(price) * denominator;
    denominator *= toScaledInteger(m2);
  }
  numerator *= toScaledInteger(areaM2) * toScaledInteger(percentage);
  denominator *= BigInt(completeComparables.length * SCALE * SCALE * 100);
  return Number((numerator + denominator / BigInt(2)) / denominator);
}

/** Decimals matter only for small ratios, such as those in UF. */
export function formatPricePerM2(ratio, currency, formatMoney) {
  return `${formatMoney(roundDecimal(ratio, ratio < 1000 ? 2 : 0), currency)}/m²`;
}
