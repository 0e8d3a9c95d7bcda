import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateMember } from "../../../api/members";
import Notice from "../../../components/common/Notice";
import FormSheet from "../../../components/forms/FormSheet";
import useSubmit from "../../../components/forms/useSubmit";
import { useSession } from "../../../stores/session";
import RoleField from "../../more/RoleField";

export default function RoleSheet({ member, onClose }) {
  const { t } = useTranslation();
  const isOwn = member.id === useSession().member.id;
  const updateMember = useUpdateMember();
  const form = useForm({ defaultValues: { role: member.role } });
  const submitForm = useSubmit(form, (values) => updateMember(member, values), {
    successMessage: t("settings.staff.roleChanged"),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t("settings.staff.actions.role.title")}
      subtitle={member.name}
      form={form}
      onSubmit={submitForm}
      onClose={onClose}
    >
      <RoleField control={form.control} />
      {isOwn && <Notice message={t("settings.staff.ownRoleWarning")} />}
    </FormSheet>
  );
}
