import SegmentedControl from "../common/SegmentedControl";
import FieldFrame from "./FieldFrame";
import useField from "./useField";

/** `label` is for screen readers only; the options explain themselves. */
export default function SegmentedField({ label, options, ...fieldProps }) {
  const { value, onChange, errorText } = useField(fieldProps);
  return (
    <FieldFrame errorText={errorText}>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
