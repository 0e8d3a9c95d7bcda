import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateOwnMember } from "../../../api/account";
import FormSheet from "../../../components/forms/FormSheet";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";
import { useSession } from "../../../stores/session";

export default function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const form = useForm({ defaultValues: { name: member.name } });
  const submitForm = useSubmit(form, useUpdateOwnMember(), {
    successMessage: t("common.saved"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("settings.profile.editName")}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <TextField
        required
        control={form.control}
        name="name"
        type="name"
        autoComplete="name"
        label={t("auth.name")}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
