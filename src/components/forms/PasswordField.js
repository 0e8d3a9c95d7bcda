import { useState } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "../common/IconButton";
import TextField from "./TextField";

/** `isNew` makes the password manager suggest a password instead of filling one. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      secureTextEntry={!isVisible}
      right={
        <IconButton
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          label={t(isVisible ? "common.form.hidePassword" : "common.form.showPassword")}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
