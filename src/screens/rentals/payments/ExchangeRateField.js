import NumberField from "../../../components/forms/NumberField";
import useTextContext from "../../../i18n/useTextContext";
import { getCurrencyLabel } from "../../../utils/money";

/** The pesos per UF or UI. */
export default function ExchangeRateField({ control, currency, hint }) {
  const { t } = useTextContext();
  return (
    <NumberField
      control={control}
      name="exchangeRate"
      label={t("rentals.payment.rate", { unit: getCurrencyLabel(currency) })}
      hint={hint}
      grouped={false}
      required
      validate={(value) => value > 0 || "must_be_positive"}
    />
  );
}
