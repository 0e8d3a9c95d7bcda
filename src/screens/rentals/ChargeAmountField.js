import { useTranslation } from "react-i18next";

import AmountField from "../../components/forms/AmountField";
import { PESOS_BY_UNIT } from "../../utils/rentals";

/** The form's `amount`. On a charge in UF or UI, the form's `currency` is that unit or pesos. */
export default function ChargeAmountField({ form, currency, validate, hint }) {
  const { t } = useTranslation();
  const currencies = [currency, PESOS_BY_UNIT[currency]];
  const currencyProps =
    currency in PESOS_BY_UNIT ? { currencyName: "currency", currencies } : { currency };

  function validateAmount() {
    // Typed text such as "USD 500" can select a currency that the picker does not offer.
    if (!currencies.includes(form.getValues("currency"))) return "amount_in_other_currency";
    return validate?.() ?? true;
  }

  return (
    <AmountField
      control={form.control}
      name="amount"
      label={t("rentals.fields.amount")}
      hint={hint}
      required
      validate={validateAmount}
      {...currencyProps}
    />
  );
}
