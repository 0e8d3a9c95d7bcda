import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useResetPassword } from "../../api/auth";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import FormScreen from "../../components/forms/FormScreen";
import NewPasswordField from "../../components/forms/NewPasswordField";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";

const NOTICE_PROPS_BY_CODE_SOURCE = {
  mail: { tone: "primary", icon: "mail-outline" },
  admin: { tone: "attention", icon: "people-outline" },
  existing: { tone: "primary", icon: "key-outline" },
};

export default function ResetPasswordScreen({ route }) {
  const { t } = useTranslation();
  const { email, codeSource } = route.params;
  const form = useForm({ defaultValues: { email, code: "", newPassword: "" } });
  const submitForm = useSubmit(form, useResetPassword(), {
    successMessage: t("settings.password.changed"),
  });

  return (
    <FormScreen title={t("auth.newPassword")} form={form} onSubmit={submitForm}>
      <Notice
        message={t(`auth.resetPassword.codeSources.${codeSource}`)}
        {...NOTICE_PROPS_BY_CODE_SOURCE[codeSource]}
      />
      <Card>
        <TextField
          required
          control={form.control}
          name="email"
          type="email"
          label={t("auth.email")}
          autoComplete="email"
        />
        <TextField
          required
          control={form.control}
          name="code"
          type="code"
          label={t("auth.resetPassword.code")}
          autoComplete="one-time-code"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus("newPassword")}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          label={t("auth.newPassword")}
          onSubmit={submitForm}
        />
      </Card>
    </FormScreen>
  );
}
