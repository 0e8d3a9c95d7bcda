import { getDecimalCount, roundDecimal } from "../../utils/money";
import { PESOS_BY_UNIT } from "../../utils/rentals";

export function convertToPesos(amount, unit, exchangeRate) {
  return roundDecimal(amount * exchangeRate, getDecimalCount(PESOS_BY_UNIT[unit]));
}

/**
 * A form's amount in `chargeCurrency`, converted when it was typed in pesos. Pesos that equal
 * `balance` give exactly `balance`, which dividing the rounded pesos would not for UI.
 */
export function convertToChargeCurrency(
  { amount, currency, exchangeRate },
  chargeCurrency,
  balance,
) {
  if (currency === chargeCurrency) return amount;
  if (amount === convertToPesos(balance, chargeCurrency, exchangeRate)) return balance;
  return roundDecimal(amount / exchangeRate, getDecimalCount(chargeCurrency));
}
