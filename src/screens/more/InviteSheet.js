import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateInvite } from "../../api/members";
import Button from "../../components/common/Button";
import FormError from "../../components/forms/FormError";
import useSubmit from "../../components/forms/useSubmit";
import BottomSheet from "../../components/modals/BottomSheet";
import InviteCode from "./InviteCode";
import RoleField from "./RoleField";

function InviteForm({ onCreate }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { role: "agent" } });
  const submit = useSubmit(form, useCreateInvite(), { onSuccess: onCreate });

  return (
    <>
      <RoleField control={form.control} />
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
