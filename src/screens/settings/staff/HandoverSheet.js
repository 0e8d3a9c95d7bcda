import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateMember } from "../../../api/members";
import AppText from "../../../components/common/AppText";
import FormSheet from "../../../components/forms/FormSheet";
import SelectField from "../../../components/forms/SelectField";
import useSubmit from "../../../components/forms/useSubmit";
import { useSession } from "../../../stores/session";

/** Deactivates `member` and gives their records to a successor; for an inactive one, only the latter. */
export default function HandoverSheet({ member, members, onClose }) {
  const { t } = useTranslation();
  const updateMember = useUpdateMember();
  const [isDeactivation] = useState(member.active);
  const textPrefix = `settings.staff.actions.${isDeactivation ? "deactivate" : "handover"}`;
  // Preselected, so that no follow-up stays with someone who cannot see it.
  const form = useForm({ defaultValues: { successorId: useSession().member.id } });
  const submitForm = useSubmit(
    form,
    (values) => updateMember(member, { ...values, active: false }),
    {
      successMessage: t(`${textPrefix}.done`, { name: member.name }),
      onSuccess: onClose,
    },
  );
  const options = members
    .filter(({ id, active }) => active && id !== member.id)
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`more.roles.${role}.name`),
    }));

  return (
    <FormSheet
      title={t(`${textPrefix}.title`)}
      subtitle={member.name}
      submitLabel={t(`${textPrefix}.submit`)}
      submitVariant={isDeactivation ? "danger" : "primary"}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {isDeactivation && <AppText>{t("settings.staff.deactivationMessage")}</AppText>}
      <SelectField
        required={!isDeactivation}
        control={form.control}
        name="successorId"
        label={t("settings.staff.successor")}
        hint={t("settings.staff.successorHint")}
        placeholder={t("settings.staff.noSuccessor")}
        options={options}
      />
    </FormSheet>
  );
}
