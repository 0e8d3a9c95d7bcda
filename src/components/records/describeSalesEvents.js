import { getCounterpart } from "./describeActivity";

export function describeAppraisal({ details }, { t, formatMoney }) {
  const value = formatMoney(details.suggestedValue, details.currency);
  return {
    icon: "calculator-outline",
    title: t("appraisals.event", { value }),
    recordType: "appraisal",
  };
}

export function describeDealStage(entry, { t, subject, formatMoney }) {
  const { stage, price, currency } = entry.details;
  return {
    icon: "pricetag-outline",
    title: t(`deals.events.${stage}`, { price: formatMoney(price, currency) }),
    detail: getCounterpart(entry, subject),
    recordType: "deal",
  };
}

export function describeSignMove({ kind, details }, { t }) {
  return {
    icon: "flag-outline",
    title: t(`signboards.events.${kind}`, { code: details.code }),
    recordType: "signboard",
  };
}
