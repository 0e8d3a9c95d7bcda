import { useState } from "react";

import OptionSheet from "../modals/OptionSheet";
import Chip from "./Chip";

/** A chip that opens a sheet of `options`. With `required`, the value cannot be cleared to null. */
export default function FilterChip({ label, icon, options, value, onChange, required = false }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isClearable = Boolean(selectedOption) && !required;

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        accessibilityLabel={selectedOption ? `${label}: ${selectedOption.label}` : label}
        icon={icon}
        isSelected={isClearable}
        hasChevron={!isClearable}
        onPress={() => setIsOpen(true)}
        onRemove={isClearable ? () => onChange(null) : undefined}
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
