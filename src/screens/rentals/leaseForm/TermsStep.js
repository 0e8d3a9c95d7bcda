import { useWatch } from "react-hook-form";

import AmountField from "../../../components/forms/AmountField";
import FieldRow from "../../../components/forms/FieldRow";
import NumberField from "../../../components/forms/NumberField";
import PercentageField from "../../../components/forms/PercentageField";
import useTextContext from "../../../i18n/useTextContext";
import AdjustmentFields from "./AdjustmentFields";
import DurationFields from "./DurationFields";
import { isAlreadyRunning } from "./leaseValues";
import RunningLeaseFields from "./RunningLeaseFields";

export default function TermsStep({ form, lease }) {
  const { t, getToday } = useTextContext();
  const { control } = form;
  const isRunning = isAlreadyRunning(useWatch({ control, name: "start" }), getToday());
  const currencyProps = lease?.hasPayments
    ? { currency: lease.currency }
    : { currencyName: "currency" };

  return (
    <>
      <DurationFields form={form} />
      <AmountField
        control={control}
        name="monthlyRent"
        label={t("rentals.fields.monthlyRent")}
        hint={isRunning ? t("rentals.form.initialRentHint") : undefined}
        required
        {...currencyProps}
      />
      <FieldRow>
        <NumberField
          control={control}
          name="dueDay"
          label={t("rentals.fields.dueDay")}
          hint={t("rentals.form.dueDayHint")}
          integer
          min={1}
          max={28}
          required
        />
        <PercentageField
          control={control}
          name="commissionPct"
          label={t("rentals.fields.commissionPct")}
          required
        />
      </FieldRow>
      <AdjustmentFields control={control} />
      <PercentageField
        control={control}
        name="dailyLateInterestPct"
        label={t("rentals.fields.dailyLateInterestPct")}
        max={5}
      />
      <AmountField
        control={control}
        name="deposit"
        currencyName="depositCurrency"
        label={t("rentals.fields.deposit")}
        allowZero
      />
      {isRunning && <RunningLeaseFields form={form} />}
    </>
  );
}
