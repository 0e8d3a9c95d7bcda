import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRequestPasswordReset } from "../../api/auth";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Screen from "../../components/common/Screen";
import ScrollContent from "../../components/common/ScrollContent";
import FormError from "../../components/forms/FormError";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import { useLocale } from "../../i18n/LocaleContext";

export default function ForgotPasswordScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ defaultValues: { email: route.params?.email ?? "" } });

  function openResetForm(codeSource) {
    navigation.navigate("ResetPassword", { email: form.getValues("email").trim(), codeSource });
  }

  const submitForm = useSubmit(
    form,
    ({ email }) => requestReset({ email: email.trim(), language }),
    {
      onSuccess: ({ mailEnabled }) => openResetForm(mailEnabled ? "mail" : "admin"),
    },
  );

  return (
    <Screen title={t("auth.forgotPassword.title")}>
      <ScrollContent overlap>
        <Card>
          <AppText>{t("auth.forgotPassword.explanation")}</AppText>
          <TextField
            required
            control={form.control}
            name="email"
            type="email"
            label={t("auth.email")}
            autoComplete="email"
            returnKeyType="send"
            onSubmitEditing={submitForm}
          />
          <FormError control={form.control} />
          <Button
            title={t("auth.forgotPassword.submit")}
            isLoading={form.formState.isSubmitting}
            onPress={submitForm}
          />
        </Card>
        <Button
          variant="text"
          title={t("auth.forgotPassword.hasCode")}
          onPress={() => openResetForm("existing")}
        />
      </ScrollContent>
    </Screen>
  );
}
