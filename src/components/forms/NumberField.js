import { formatNumberInput } from "../../utils/amountInput";
import { parseDecimal, parseGroupedNumber } from "../../utils/parseAmount";
import Input from "./Input";
import useField from "./useField";
import useNumberText from "./useNumberText";

function formatDecimalInput(value) {
  return Number.isFinite(value) ? String(value).replace(".", ",") : "";
}

/**
 * The value is a number or null. With `grouped={false}` (percentages, index values) a separator is
 * always the decimal one.
 */
export default function NumberField({
  control,
  name,
  required,
  validate,
  rules,
  integer = false,
  grouped = true,
  min = 0,
  max = Infinity,
  ...inputProps
}) {
  function validateNumber(number) {
    if (Number.isNaN(number)) return "invalid_number";
    if (number < min) return min === 0 ? "must_not_be_negative" : "too_small";
    if (number > max) return "too_large";
    return !integer || Number.isInteger(number) || "must_be_integer";
  }

  const { value, onChange, onBlur, registerInput, errorText } = useField(
    { control, name, required, validate, rules },
    validateNumber,
  );
  const { text, setText, normalizeText } = useNumberText(
    value,
    grouped ? formatNumberInput : formatDecimalInput,
  );
  const unsignedKeyboardType = integer ? "number-pad" : "decimal-pad";

  function handleChangeText(nextText) {
    const parseText = grouped ? parseGroupedNumber : parseDecimal;
    const number = nextText.trim() === "" ? null : parseText(nextText);
    setText(nextText, number);
    onChange(number);
  }

  return (
    <Input
      ref={registerInput}
      value={text}
      errorText={errorText}
      // The numeric keypads of iOS have no minus key.
      keyboardType={min < 0 ? "numbers-and-punctuation" : unsignedKeyboardType}
      maxLength={20}
      onChangeText={handleChangeText}
      onBlur={() => {
        normalizeText();
        onBlur();
      }}
      {...inputProps}
    />
  );
}
