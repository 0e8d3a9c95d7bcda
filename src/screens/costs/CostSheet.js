import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateCost, useDeleteCost, useUpdateCost } from "../../api/costs";
import AmountField from "../../components/forms/AmountField";
import DateField from "../../components/forms/DateField";
import FormSheet from "../../components/forms/FormSheet";
import SuggestedTextField from "../../components/forms/SuggestedTextField";
import useSubmit from "../../components/forms/useSubmit";
import DeleteRecordButton from "../../components/records/DeleteRecordButton";
import ParentPropertyField from "../../components/records/ParentPropertyField";
import useFormatters from "../../i18n/useFormatters";
import { useAgency } from "../../stores/session";
import { buildFormValues } from "../../utils/records";

const CONCEPTS = ["photos", "repair", "cleaning", "locksmith", "paperwork"];

/** Edits `cost`, or adds one. Without `property`, the sheet asks for it. */
export default function CostSheet({ property, cost, onClose }) {
  const { t } = useTranslation();
  const { localCurrency } = useAgency();
  const { getToday } = useFormatters();
  const createCost = useCreateCost();
  const updateCost = useUpdateCost();
  const deleteCost = useDeleteCost();
  const [selectedProperty, setSelectedProperty] = useState(property);
  const defaults = { concept: "", amount: null, currency: localCurrency, date: getToday() };
  const form = useForm({ defaultValues: buildFormValues(defaults, cost) });
  const { control } = form;

  const submit = useSubmit(
    form,
    (values) => (cost ? updateCost(cost, values) : createCost(selectedProperty, values)),
    { successMessage: t("costs.saved"), onSuccess: onClose },
  );

  return (
    <FormSheet
      form={form}
      title={t(cost ? "costs.editTitle" : "costs.newTitle")}
      subtitle={property?.address}
      onSubmit={submit}
      onClose={onClose}
    >
      {!property && (
        <ParentPropertyField control={control} record={cost} onSelect={setSelectedProperty} />
      )}
      <SuggestedTextField
        required
        control={control}
        name="concept"
        label={t("costs.fields.concept")}
        suggestions={CONCEPTS.map((concept) => t(`costs.concepts.${concept}`))}
      />
      <AmountField
        required
        control={control}
        name="amount"
        currencyName="currency"
        label={t("costs.fields.amount")}
      />
      <DateField required control={control} name="date" label={t("costs.fields.date")} />
      {cost && (
        <DeleteRecordButton
          textPrefix="costs.delete"
          onDelete={() => deleteCost(cost)}
          onSuccess={onClose}
        />
      )}
    </FormSheet>
  );
}
