import { useTranslation } from "react-i18next";

import Card from "../../components/common/Card";
import Section from "../../components/common/Section";
import NewPasswordField from "../../components/forms/NewPasswordField";
import TextField from "../../components/forms/TextField";

export const ACCOUNT_DEFAULT_VALUES = { name: "", email: "", password: "" };

export function buildAccount({ name, email, password }) {
  return { name: name.trim(), email: email.trim(), password };
}

export default function AccountFields({ form, onSubmit }) {
  const { t } = useTranslation();
  const getNextFieldProps = (name) => ({
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  });
  return (
    <Section title={t("auth.account")}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          type="name"
          label={t("auth.name")}
          autoComplete="name"
          required
          {...getNextFieldProps("email")}
        />
        <TextField
          control={form.control}
          name="email"
          type="email"
          label={t("auth.email")}
          autoComplete="email"
          required
          {...getNextFieldProps("password")}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          label={t("auth.password")}
          onSubmit={onSubmit}
        />
      </Card>
    </Section>
  );
}
