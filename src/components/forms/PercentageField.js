import NumberField from "./NumberField";

export default function PercentageField(fieldProps) {
  return <NumberField grouped={false} max={100} suffix="%" {...fieldProps} />;
}
