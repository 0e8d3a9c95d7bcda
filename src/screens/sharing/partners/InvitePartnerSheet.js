import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useInvitePartner } from "../../../api/sharing";
import FormSheet from "../../../components/forms/FormSheet";
import TextField from "../../../components/forms/TextField";
import useSubmit from "../../../components/forms/useSubmit";

export default function InvitePartnerSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { agencyCode: "" } });
  const submit = useSubmit(form, useInvitePartner(), {
    successMessage: t("sharing.invite.sent"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("sharing.invite.open")}
      subtitle={t("sharing.invite.subtitle")}
      form={form}
      submitLabel={t("sharing.invite.submit")}
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="agencyCode"
        type="code"
        label={t("sharing.invite.code")}
        hint={t("sharing.invite.codeHint")}
        required
      />
    </FormSheet>
  );
}
