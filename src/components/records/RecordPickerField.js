import { useState } from "react";

import PickerInput from "../forms/PickerInput";
import BottomSheet from "../modals/BottomSheet";

/**
 * The input and the sheet that the record pickers share. `field` comes from `useField`, and holds
 * an id or null. `renderOptions({ selectedId, onSelect })` renders the sheet's content.
 */
export default function RecordPickerField({
  field,
  text,
  label,
  hint,
  placeholder,
  required,
  disabled,
  onSelect,
  renderOptions,
}) {
  const [isOpen, setIsOpen] = useState(false);

  function selectRecord(record) {
    setIsOpen(false);
    field.onChange(record?.id ?? null);
    onSelect?.(record);
  }

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        placeholder={placeholder}
        errorText={field.errorText}
        disabled={disabled}
        icon="search-outline"
        text={field.value && (text ?? "…")}
        onPress={() => setIsOpen(true)}
        onClear={required ? undefined : () => selectRecord(null)}
      />
      {isOpen && (
        <BottomSheet title={label} scrollable={false} onClose={() => setIsOpen(false)}>
          {renderOptions({ selectedId: field.value, onSelect: selectRecord })}
        </BottomSheet>
      )}
    </>
  );
}
