import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import AmountField from "../../../components/forms/AmountField";
import FormSheet from "../../../components/forms/FormSheet";
import useSubmit from "../../../components/forms/useSubmit";
import { useAgency } from "../../../stores/session";
import { getDefaultCurrency } from "../../../utils/properties";
import { buildFormValues } from "../../../utils/records";

/** Calls `onApply` with `{minPrice, maxPrice, currency}`, or with null when both bounds are empty. */
export default function PriceRangeSheet({ filters, onApply, onClose }) {
  const { t } = useTranslation();
  const currency = getDefaultCurrency(useAgency(), filters.operation);
  const form = useForm({
    defaultValues: buildFormValues({ minPrice: null, maxPrice: null, currency }, filters),
  });
  const submit = useSubmit(
    form,
    (range) => onApply(range.minPrice || range.maxPrice ? range : null),
    { onSuccess: onClose },
  );

  return (
    <FormSheet
      form={form}
      title={t("properties.filters.price")}
      subtitle={t("properties.filters.currencyHint")}
      submitLabel={t("common.apply")}
      onSubmit={submit}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="minPrice"
        currencyName="currency"
        label={t("properties.filters.minPrice")}
        allowZero
      />
      <AmountField
        control={form.control}
        name="maxPrice"
        currencyName="currency"
        label={t("properties.filters.maxPrice")}
        validate={(maxPrice, { minPrice }) =>
          maxPrice === null || maxPrice >= minPrice || "max_below_min"
        }
      />
    </FormSheet>
  );
}
