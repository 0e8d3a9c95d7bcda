import { useTranslation } from "react-i18next";

import PasswordField from "./PasswordField";

const MIN_PASSWORD_LENGTH = 8;

/** The last field of a form that sets a password. The return key calls `onSubmit`. */
export default function NewPasswordField({ onSubmit, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <PasswordField
      isNew
      required
      hint={t("auth.passwordHint", { count: MIN_PASSWORD_LENGTH })}
      validate={(password) =>
        password.length >= MIN_PASSWORD_LENGTH ||
        t("auth.passwordTooShort", { count: MIN_PASSWORD_LENGTH })
      }
      returnKeyType="done"
      onSubmitEditing={onSubmit}
      {...fieldProps}
    />
  );
}
