import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import ChipsField from "../../components/forms/ChipsField";
import { ROLES } from "../../utils/roles";

/** The form's `role`, with a description of what the selected one allows. */
export default function RoleField({ control }) {
  const { t } = useTranslation();
  const role = useWatch({ control, name: "role" });
  return (
    <ChipsField
      control={control}
      name="role"
      label={t("more.invite.role")}
      hint={t(`more.roles.${role}.description`)}
      options={ROLES.map((value) => ({ value, label: t(`more.roles.${value}.name`) }))}
    />
  );
}
