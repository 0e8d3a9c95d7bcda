import { useWatch } from "react-hook-form";

import useTextContext from "../../../i18n/useTextContext";
import { PESOS_BY_UNIT } from "../../../utils/rentals";
import { convertToChargeCurrency, convertToPesos } from "../unitAmounts";
import ExchangeRateField from "./ExchangeRateField";

/** The payment's rate, with its amount in the other currency below it. */
export default function PaymentRateField({ control, unit, balance }) {
  const { t, formatMoney } = useTextContext();
  const values = useWatch({ control });
  const { amount, currency, exchangeRate } = values;

  function describeConversion() {
    if (currency === unit) {
      const pesos = convertToPesos(amount, unit, exchangeRate);
      return t("rentals.payment.pesos", { amount: formatMoney(pesos, PESOS_BY_UNIT[unit]) });
    }
    const unitAmount = convertToChargeCurrency(values, unit, balance);
    return t("rentals.payment.equivalent", { amount: formatMoney(unitAmount, unit) });
  }

  const hint = amount > 0 && exchangeRate > 0 ? describeConversion() : undefined;
  return <ExchangeRateField control={control} currency={unit} hint={hint} />;
}
