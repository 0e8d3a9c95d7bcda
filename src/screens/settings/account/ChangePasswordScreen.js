import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useChangePassword } from "../../../api/account";
import Card from "../../../components/common/Card";
import Notice from "../../../components/common/Notice";
import FormScreen from "../../../components/forms/FormScreen";
import NewPasswordField from "../../../components/forms/NewPasswordField";
import PasswordField from "../../../components/forms/PasswordField";
import useSubmit from "../../../components/forms/useSubmit";

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { currentPassword: "", newPassword: "" } });
  const submitForm = useSubmit(form, useChangePassword(), {
    successMessage: t("settings.password.changed"),
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen title={t("settings.password.title")} form={form} onSubmit={submitForm}>
      <Card>
        <PasswordField
          required
          control={form.control}
          name="currentPassword"
          label={t("settings.password.current")}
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
      <Notice
        tone="primary"
        icon="phone-portrait-outline"
        message={t("settings.password.otherSessions")}
      />
    </FormScreen>
  );
}
