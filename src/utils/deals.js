import { getDecimalCount, roundDecimal } from "./money";

const OPEN_DEAL_STAGES = ["offer", "reserved", "contract"];
export const DEAL_PROGRESSION = [...OPEN_DEAL_STAGES, "closed"];
export const DEAL_STAGES = [...DEAL_PROGRESSION, "cancelled"];

export const isOpenDeal = ({ stage }) => OPEN_DEAL_STAGES.includes(stage);

/** Such a deal controls its property's status. */
export const isBindingDeal = ({ stage }) => stage === "reserved" || stage === "contract";

/** The stages that an open `deal` can advance to, the nearest first. */
export function getLaterStages(deal) {
  return isOpenDeal(deal) ? DEAL_PROGRESSION.slice(DEAL_PROGRESSION.indexOf(deal.stage) + 1) : [];
}

/** Displayed while typing and offline, until the server's `commission` replaces it. */
export function estimateCommission({ price, currency, buyerCommissionPct, sellerCommissionPct }) {
  const percentage = (buyerCommissionPct || 0) + (sellerCommissionPct || 0);
  return roundDecimal(((price || 0) * percentage) / 100, getDecimalCount(currency));
}
