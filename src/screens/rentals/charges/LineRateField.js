import { useWatch } from "react-hook-form";

import { useQuote } from "../../../api/charges";
import useTextContext from "../../../i18n/useTextContext";
import ExchangeRateField from "../payments/ExchangeRateField";
import { convertToChargeCurrency } from "../unitAmounts";
import useSuggestedValue from "../useSuggestedValue";

/** The rate that converts a line typed in pesos to the charge's UF or UI. */
export default function LineRateField({ form, charge }) {
  const { t, formatMoney, getToday } = useTextContext();
  const values = useWatch({ control: form.control });
  const { data: quote } = useQuote(charge, getToday());
  useSuggestedValue(form, "exchangeRate", quote?.exchangeRate ?? null);
  const amount =
    values.amount > 0 &&
    values.exchangeRate > 0 &&
    formatMoney(convertToChargeCurrency(values, charge.currency), charge.currency);

  return (
    <ExchangeRateField
      control={form.control}
      currency={charge.currency}
      hint={amount ? t("rentals.charge.convertedLine", { amount }) : undefined}
    />
  );
}
