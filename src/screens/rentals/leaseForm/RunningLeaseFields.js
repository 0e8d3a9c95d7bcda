import { useEffect } from "react";
import { useWatch } from "react-hook-form";

import Notice from "../../../components/common/Notice";
import AmountField from "../../../components/forms/AmountField";
import SelectField from "../../../components/forms/SelectField";
import useTextContext from "../../../i18n/useTextContext";
import { toPeriod } from "../../../utils/dates";
import { listBillablePeriods } from "./leaseValues";

/** Shown for a start before this month. Billing defaults to this month, so no past debt appears. */
export default function RunningLeaseFields({ form }) {
  const { t, formatPeriod, getToday } = useTextContext();
  const { control, setValue } = form;
  const [start, end, currency, period] = useWatch({
    control,
    name: ["start", "end", "currency", "firstBilledPeriod"],
  });
  const periods = listBillablePeriods({ start, end }, getToday());
  const defaultPeriod = periods.find((item) => item <= toPeriod(getToday()));
  const isPeriodValid = periods.includes(period);

  useEffect(() => {
    if (!isPeriodValid && defaultPeriod) setValue("firstBilledPeriod", defaultPeriod);
  }, [isPeriodValid, defaultPeriod, setValue]);

  return (
    <>
      <Notice tone="primary" icon="time-outline" message={t("rentals.form.running")} />
      <SelectField
        control={control}
        name="firstBilledPeriod"
        label={t("rentals.fields.firstBilledPeriod")}
        options={periods.map((value) => ({ value, label: formatPeriod(value) }))}
        required
      />
      <AmountField
        control={control}
        name="openingDebt"
        label={t("rentals.fields.openingDebt")}
        hint={t("rentals.form.openingDebtHint")}
        currency={currency}
        allowZero
      />
    </>
  );
}
