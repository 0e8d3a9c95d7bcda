import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateSignboard, useSignboards, useUpdateSignboard } from "../../api/signboards";
import FormSheet from "../../components/forms/FormSheet";
import SuggestedTextField from "../../components/forms/SuggestedTextField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import { buildFormValues } from "../../utils/records";
import { foldText } from "../../utils/text";

const SIZES = ["small", "medium", "large", "banner"];

/** Edits `signboard`, or adds one to the warehouse and passes it to `onCreate`. */
export default function SignboardSheet({ signboard, initialCode = "", onCreate, onClose }) {
  const { t } = useTranslation();
  const stock = useSignboards();
  const createSignboard = useCreateSignboard();
  const updateSignboard = useUpdateSignboard();
  const [original] = useState(signboard);
  const defaults = { code: initialCode, size: "" };
  const form = useForm({ defaultValues: buildFormValues(defaults, original) });

  // The server checks this too, but offline its answer would come after the sheet has closed.
  function validateCode(code) {
    const isTaken = stock.items.some(
      (other) => other.id !== original?.id && foldText(other.code) === foldText(code),
    );
    return !isTaken || "signboard_code_taken";
  }

  function finishSave({ id }) {
    onClose();
    if (!original) onCreate?.({ ...form.getValues(), id, status: "warehouse" });
  }

  const submit = useSubmit(
    form,
    (values) => (original ? updateSignboard(original, values) : createSignboard(values)),
    { successMessage: t("signboards.saved"), onSuccess: finishSave },
  );

  return (
    <FormSheet
      form={form}
      title={t(original ? "signboards.editTitle" : "signboards.newTitle")}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        required
        type="code"
        maxLength={40}
        control={form.control}
        name="code"
        label={t("signboards.fields.code")}
        hint={t("signboards.fields.codeHint")}
        validate={validateCode}
      />
      <SuggestedTextField
        control={form.control}
        name="size"
        label={t("signboards.fields.size")}
        suggestions={SIZES.map((size) => t(`signboards.sizes.${size}`))}
      />
    </FormSheet>
  );
}
