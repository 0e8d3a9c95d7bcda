import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateAgendaItem } from "../../api/agenda";
import ChipsField from "../../components/forms/ChipsField";
import FormSheet from "../../components/forms/FormSheet";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import { buildOptions } from "../../i18n/buildOptions";
import { VISIT_OUTCOMES } from "../../utils/agenda";
import { buildFormValues } from "../../utils/records";
import { joinParts } from "../../utils/text";

/** Completes a visit with its outcome, or corrects the outcome of a completed one. */
export default function VisitFeedbackSheet({ item, onClose }) {
  const { t } = useTranslation();
  const updateItem = useUpdateAgendaItem();
  const form = useForm({ defaultValues: buildFormValues({ outcome: null, feedback: "" }, item) });
  const submit = useSubmit(form, (values) => updateItem(item, { ...values, done: true }), {
    successMessage: t("agenda.feedback.saved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={t("agenda.feedback.title")}
      subtitle={joinParts([item.clientName, item.propertyAddress])}
      onSubmit={submit}
      onClose={onClose}
    >
      <ChipsField
        clearable
        control={form.control}
        name="outcome"
        options={buildOptions(t, "agenda.outcomes", VISIT_OUTCOMES)}
      />
      <TextField
        multiline
        control={form.control}
        name="feedback"
        label={t("agenda.feedback.label")}
        placeholder={t("agenda.feedback.placeholder")}
        hint={t("agenda.feedback.hint")}
      />
    </FormSheet>
  );
}
