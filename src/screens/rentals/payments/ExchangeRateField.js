import { useWatch } from "react-hook-form";

import NumberField from "../../../components/forms/NumberField";
import { getCurrencyLabel } from "../../../utils/money";
import { PESOS_BY_UNIT } from "../../../utils/rentals";
import useTextContext from "../useTextContext";

/** The pesos per UF or UI, with the resulting amount to collect below it. */
export default function ExchangeRateField({ control, currency }) {
  const { t, formatMoney } = useTextContext();
  const [amount, rate] = useWatch({ control, name: ["amount", "exchangeRate"] });
  const pesos = amount > 0 && rate > 0 && formatMoney(amount * rate, PESOS_BY_UNIT[currency]);
  return (
    <NumberField
      control={control}
      name="exchangeRate"
      label={t("rentals.payment.rate", { unit: getCurrencyLabel(currency) })}
      hint={pesos ? t("rentals.payment.pesos", { amount: pesos }) : undefined}
      grouped={false}
      required
      validate={(value) => value > 0 || "must_be_positive"}
    />
  );
}
