import { useWatch } from "react-hook-form";

import { useQuote } from "../../../api/charges";
import AmountField from "../../../components/forms/AmountField";
import { PESOS_BY_UNIT } from "../../../utils/rentals";
import ExchangeRateField from "../payments/ExchangeRateField";
import useSuggestedValue from "../useSuggestedValue";
import useTextContext from "../useTextContext";
import { computeLineAmount } from "./lineAmount";

/** The amount of a line on a charge in UF or UI, typed in pesos or in that unit. */
export default function UnitAmountFields({ form, charge }) {
  const { t, formatMoney, getToday } = useTextContext();
  const { control } = form;
  const values = useWatch({ control });
  const { data: quote } = useQuote(charge, getToday());
  useSuggestedValue(form, "exchangeRate", quote?.exchangeRate ?? null);
  const isInPesos = values.currency !== charge.currency;
  const amount =
    values.amount > 0 &&
    values.exchangeRate > 0 &&
    formatMoney(computeLineAmount(values, charge.currency), charge.currency);

  return (
    <>
      <AmountField
        control={control}
        name="amount"
        label={t("rentals.fields.amount")}
        hint={isInPesos ? undefined : t("rentals.charge.lineHint")}
        currencyName="currency"
        currencies={[PESOS_BY_UNIT[charge.currency], charge.currency]}
        required
      />
      {isInPesos && (
        <ExchangeRateField
          control={control}
          currency={charge.currency}
          hint={amount ? t("rentals.charge.convertedLine", { amount }) : undefined}
        />
      )}
    </>
  );
}
