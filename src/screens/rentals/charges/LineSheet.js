import { useForm, useWatch } from "react-hook-form";

import { useCreateChargeLine } from "../../../api/charges";
import ChipsField from "../../../components/forms/ChipsField";
import FormSheet from "../../../components/forms/FormSheet";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";
import { buildOptions } from "../../../i18n/buildOptions";
import useTextContext from "../../../i18n/useTextContext";
import { PESOS_BY_UNIT, formatChargeTitle } from "../../../utils/rentals";
import ChargeAmountField from "../ChargeAmountField";
import { convertToChargeCurrency } from "../unitAmounts";
import LineRateField from "./LineRateField";

export default function LineSheet({ charge, onClose }) {
  const context = useTextContext();
  const { t } = context;
  const createLine = useCreateChargeLine();
  const pesoCurrency = PESOS_BY_UNIT[charge.currency];
  const form = useForm({
    defaultValues: {
      kind: "buildingFee",
      concept: "",
      amount: null,
      currency: pesoCurrency ?? charge.currency,
      exchangeRate: null,
    },
  });
  const { control } = form;
  const isOther = useWatch({ control, name: "kind" }) === "other";
  const isInPesos = useWatch({ control, name: "currency" }) === pesoCurrency;
  const submitLine = useSubmit(
    form,
    (values) =>
      createLine(charge, {
        kind: values.kind,
        concept: isOther ? values.concept : null,
        amount: convertToChargeCurrency(values, charge.currency),
      }),
    { successMessage: t("common.saved"), onSuccess: onClose },
  );

  return (
    <FormSheet
      title={t("rentals.charge.addLine")}
      subtitle={formatChargeTitle(charge, context)}
      form={form}
      onSubmit={submitLine}
      onClose={onClose}
    >
      <ChipsField
        control={control}
        name="kind"
        options={buildOptions(t, "rentals.lineKinds", ["buildingFee", "other"])}
      />
      {isOther && (
        <TextField
          control={control}
          name="concept"
          label={t("rentals.fields.concept")}
          maxLength={200}
          required
        />
      )}
      <ChargeAmountField
        form={form}
        currency={charge.currency}
        hint={isInPesos ? undefined : t("rentals.charge.lineHint")}
      />
      {isInPesos && <LineRateField form={form} charge={charge} />}
    </FormSheet>
  );
}
