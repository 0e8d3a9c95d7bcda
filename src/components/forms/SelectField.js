import { useState } from "react";

import OptionSheet from "../modals/OptionSheet";
import PickerInput from "./PickerInput";
import useField from "./useField";

export default function SelectField({
  label,
  hint,
  placeholder,
  options,
  disabled,
  ...fieldProps
}) {
  const { value, onChange, errorText } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        placeholder={placeholder}
        errorText={errorText}
        disabled={disabled}
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.required ? undefined : () => onChange(null)}
      />
      <OptionSheet
        visible={isOpen}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
