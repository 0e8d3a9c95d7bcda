import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Notice from "../common/Notice";

/** Shows why the last submission failed. FormScreen and FormSheet include it. */
export default function FormError({ control, style }) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  if (Object.keys(errors).length === 0) return null;
  const message = errors.root?.server?.message ?? t("common.form.checkFields");
  return <Notice tone="error" message={message} style={style} />;
}
