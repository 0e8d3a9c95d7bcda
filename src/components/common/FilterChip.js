import { useState } from "react";

import OptionSheet from "../modals/OptionSheet";
import Chip from "./Chip";

/** A chip that opens a sheet of `options`. Removing it sets the value to null. */
export default function FilterChip({ label, options, value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const isSelected = Boolean(selectedOption);

  return (
    <>
      <Chip
        label={selectedOption?.label ?? label}
        accessibilityLabel={selectedOption ? `${label}: ${selectedOption.label}` : label}
        isSelected={isSelected}
        hasChevron={!isSelected}
        onPress={() => setIsOpen(true)}
        onRemove={isSelected ? () => onChange(null) : undefined}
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
