import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateInvite } from "../../api/members";
import Button from "../../components/common/Button";
import ChipsField from "../../components/forms/ChipsField";
import FormError from "../../components/forms/FormError";
import useSubmit from "../../components/forms/useSubmit";
import BottomSheet from "../../components/modals/BottomSheet";
import InviteCode from "./InviteCode";

const ROLES = ["agent", "rentals", "admin"];

function InviteForm({ onCreate }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { role: "agent" } });
  const role = useWatch({ control: form.control, name: "role" });
  const submit = useSubmit(form, useCreateInvite(), { onSuccess: onCreate });

  return (
    <>
      <ChipsField
        control={form.control}
        name="role"
        label={t("more.invite.role")}
        hint={t(`more.roles.${role}.description`)}
        options={ROLES.map((value) => ({ value, label: t(`more.roles.${value}.name`) }))}
      />
      <FormError control={form.control} />
      <Button
        title={t("more.invite.create")}
        isLoading={form.formState.isSubmitting}
        onPress={submit}
      />
    </>
  );
}

export default function InviteSheet({ onClose }) {
  const { t } = useTranslation();
  const [invite, setInvite] = useState(null);
  return (
    <BottomSheet
      title={t("more.entries.invite.title")}
      subtitle={t("more.invite.subtitle")}
      onClose={onClose}
    >
      {invite ? <InviteCode invite={invite} /> : <InviteForm onCreate={setInvite} />}
    </BottomSheet>
  );
}
