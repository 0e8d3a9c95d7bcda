import { getDecimalCount, roundDecimal } from "../../../utils/money";

/** The line's amount in `chargeCurrency`, converted when it was typed in pesos for UF or UI. */
export function computeLineAmount({ amount, currency, exchangeRate }, chargeCurrency) {
  if (currency === chargeCurrency) return amount;
  return roundDecimal(amount / exchangeRate, getDecimalCount(chargeCurrency));
}
