import FieldFrame from "./FieldFrame";
import SwitchRow from "./SwitchRow";
import useField from "./useField";

export default function SwitchField({ label, hint, disabled, ...fieldProps }) {
  const { value, onChange, errorText } = useField(fieldProps);
  return (
    <FieldFrame errorText={errorText}>
      <SwitchRow
        label={label}
        hint={hint}
        disabled={disabled}
        value={Boolean(value)}
        onChange={onChange}
      />
    </FieldFrame>
  );
}
