import ChipsField from "../../../components/forms/ChipsField";
import DateField from "../../../components/forms/DateField";
import { buildOptions } from "../../../i18n/buildOptions";
import useTextContext from "../../../i18n/useTextContext";
import { PAYMENT_METHODS } from "../../../utils/rentals";

/** The date and the method of a tenant's payment or an owner's payout. */
export default function PaymentFields({ control }) {
  const { t, getToday } = useTextContext();
  return (
    <>
      <DateField
        control={control}
        name="paidOn"
        label={t("rentals.fields.paidOn")}
        maximumDate={getToday()}
        required
      />
      <ChipsField
        control={control}
        name="method"
        options={buildOptions(t, "rentals.methods", PAYMENT_METHODS)}
      />
    </>
  );
}
