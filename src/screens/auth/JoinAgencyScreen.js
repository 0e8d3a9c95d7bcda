import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useRegister } from "../../api/auth";
import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import FormScreen from "../../components/forms/FormScreen";
import TextField from "../../components/forms/TextField";
import useSubmit from "../../components/forms/useSubmit";
import AccountFields, { ACCOUNT_DEFAULT_VALUES, buildAccount } from "./AccountFields";

export default function JoinAgencyScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const form = useForm({ defaultValues: { ...ACCOUNT_DEFAULT_VALUES, inviteCode: "" } });
  const submitForm = useSubmit(form, (values) =>
    register({ ...buildAccount(values), inviteCode: values.inviteCode.trim() }),
  );

  return (
    <FormScreen
      title={t("auth.joinAgency.title")}
      submitLabel={t("auth.joinAgency.submit")}
      form={form}
      onSubmit={submitForm}
    >
      <Section title={t("auth.joinAgency.invitation")}>
        <Card>
          <TextField
            control={form.control}
            name="inviteCode"
            type="code"
            label={t("auth.joinAgency.code")}
            hint={t("auth.joinAgency.codeHint")}
            required
          />
        </Card>
      </Section>
      <AccountFields form={form} onSubmit={submitForm} />
    </FormScreen>
  );
}
