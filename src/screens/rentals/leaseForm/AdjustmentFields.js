import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AppText from "../../../components/common/AppText";
import ChipsField from "../../../components/forms/ChipsField";
import FieldRow from "../../../components/forms/FieldRow";
import NumberField from "../../../components/forms/NumberField";
import PercentageField from "../../../components/forms/PercentageField";
import { buildOptions } from "../../../i18n/buildOptions";
import { PESOS_BY_UNIT } from "../../../utils/rentals";
import IndexNameFields from "../indexes/IndexNameFields";

const METHODS = ["none", "fixed", "index"];

export default function AdjustmentFields({ control }) {
  const { t } = useTranslation();
  const [method, indexChoice] = useWatch({ control, name: ["adjustmentMethod", "indexChoice"] });
  const validateMethod = (value, { currency }) =>
    value !== "index" || !(currency in PESOS_BY_UNIT) || "unit_takes_no_index";

  return (
    <>
      <ChipsField
        control={control}
        name="adjustmentMethod"
        label={t("rentals.fields.adjustmentMethod")}
        options={buildOptions(t, "rentals.adjustmentMethods", METHODS)}
        validate={validateMethod}
      />
      {method === "index" && <IndexNameFields control={control} />}
      {method === "index" && indexChoice === "other" && (
        <ChipsField
          control={control}
          name="indexFrequency"
          label={t("rentals.fields.indexFrequency")}
          options={buildOptions(t, "rentals.frequencies", ["monthly", "daily"])}
        />
      )}
      {method !== "none" && (
        <FieldRow>
          <NumberField
            control={control}
            name="adjustEveryMonths"
            label={t("rentals.fields.adjustEveryMonths")}
            integer
            min={1}
            max={120}
            required
          />
          {method === "fixed" ? (
            <PercentageField
              key="adjustPct"
              control={control}
              name="adjustPct"
              label={t("rentals.fields.adjustPct")}
              max={1000}
              required
              validate={(value) => value > 0 || "must_be_positive"}
            />
          ) : (
            <NumberField
              key="indexLagMonths"
              control={control}
              name="indexLagMonths"
              label={t("rentals.fields.indexLagMonths")}
              integer
              max={12}
            />
          )}
        </FieldRow>
      )}
      {method === "index" && (
        <AppText variant="caption" color="secondaryText">
          {t("rentals.form.lagHint")}
        </AppText>
      )}
    </>
  );
}
