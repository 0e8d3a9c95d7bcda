import Input from "./Input";
import useField from "./useField";

const INPUT_PROPS_BY_TYPE = {
  email: { keyboardType: "email-address", autoCapitalize: "none", autoCorrect: false },
  phone: { keyboardType: "phone-pad" },
  name: { autoCapitalize: "words", autoCorrect: false },
  code: { autoCapitalize: "characters", autoCorrect: false },
};

function validateEmail(text) {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(text.trim()) || "invalid_email";
}

/** `type` selects the keyboard: "email", "phone", "name" or "code". */
export default function TextField({
  control,
  name,
  required,
  validate,
  rules,
  type,
  ...inputProps
}) {
  const { value, onChange, onBlur, registerInput, errorText } = useField(
    { control, name, required, validate, rules },
    type === "email" ? validateEmail : undefined,
  );
  return (
    <Input
      ref={registerInput}
      value={value ?? ""}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={errorText}
      {...INPUT_PROPS_BY_TYPE[type]}
      {...inputProps}
    />
  );
}
