import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

function isBlank(value) {
  if (typeof value === "string") return value.trim() === "";
  return value == null || (Array.isArray(value) && value.length === 0);
}

/**
 * Connects a field to its form. `validate(value, values)` and the messages in `rules` give an error
 * code or translated text. `validateFormat` is the field's own check, which runs first.
 */
export default function useField({ control, name, required, validate, rules }, validateFormat) {
  const { t, i18n } = useTranslation();
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      ...rules,
      validate: {
        required: (value) => !(required && isBlank(value)) || "required",
        format: (value) => isBlank(value) || (validateFormat?.(value) ?? true),
        custom: (value, values) => (validate ?? rules?.validate)?.(value, values) ?? true,
      },
    },
  });

  const message = fieldState.error && (fieldState.error.message || fieldState.error.type);
  const errorText = message && i18n.exists(`errors.${message}`) ? t(`errors.${message}`) : message;
  const { value, onChange, onBlur, ref: registerInput } = field;
  return { value, onChange, onBlur, registerInput, errorText };
}
