import { getAreaField } from "../../../utils/appraisals";
import { getDefaultCurrency } from "../../../utils/properties";
import { buildFormValues } from "../../../utils/records";

export const MAX_COMPARABLE_COUNT = 20;

export const BLANK_COMPARABLE = { address: "", m2: null, price: null, isClosingPrice: false };

export function isBlankComparable({ address, m2, price }) {
  return !address?.trim() && m2 === null && price === null;
}

export function buildAppraisalFormValues(agency, property, appraisal) {
  const defaults = {
    areaM2: property[getAreaField(property)] || null,
    currency: property.currency ?? getDefaultCurrency(agency, property.operation),
    comparables: [BLANK_COMPARABLE],
    adjustmentPct: null,
    notes: "",
  };
  return buildFormValues(defaults, appraisal);
}

export function buildAppraisalBody({ comparables, adjustmentPct, ...values }) {
  return {
    ...values,
    adjustmentPct: adjustmentPct ?? 0,
    comparables: comparables.map(({ address, m2, price, isClosingPrice }) => ({
      address: address?.trim() || null,
      m2,
      price,
      isClosingPrice,
    })),
  };
}
