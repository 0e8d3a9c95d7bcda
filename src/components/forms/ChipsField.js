import { toggleItem } from "../../utils/records";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldFrame from "./FieldFrame";
import useField from "./useField";

/** With `multiple` the value is an array. With `clearable`, pressing the selected chip sets null. */
export default function ChipsField({
  label,
  hint,
  options,
  multiple = false,
  clearable = false,
  wrap = true,
  ...fieldProps
}) {
  const { value, onChange, errorText } = useField(fieldProps);
  const selectedValues = multiple ? (value ?? []) : [value];

  function selectOption(optionValue) {
    if (multiple) onChange(toggleItem(selectedValues, optionValue));
    else onChange(clearable && optionValue === value ? null : optionValue);
  }

  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <ChipRow wrap={wrap}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            accessibilityRole={multiple ? "checkbox" : "radio"}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
