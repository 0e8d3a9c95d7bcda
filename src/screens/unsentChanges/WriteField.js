import DateField from "../../components/forms/DateField";
import NumberField from "../../components/forms/NumberField";
import SwitchField from "../../components/forms/SwitchField";
import TextField from "../../components/forms/TextField";
import ClientPickerField from "../../components/records/ClientPickerField";
import MemberPickerField from "../../components/records/MemberPickerField";
import PropertyPickerField from "../../components/records/PropertyPickerField";

const CALENDAR_DATE = /^\d{4}-\d{2}-\d{2}$/;
const MULTILINE_MIN_LENGTH = 60;

function getTextType(path) {
  if (/email/i.test(path)) return "email";
  return /phone/i.test(path) ? "phone" : undefined;
}

/** Selects the input for one field of any resource, from its name and its queued value. */
export default function WriteField({ control, field: { path, value, label } }) {
  const props = { control, name: path, label };
  if (/clientId$/i.test(path)) return <ClientPickerField {...props} />;
  if (/propertyId$/i.test(path)) return <PropertyPickerField {...props} />;
  if (/(agent|member)Id$/i.test(path)) return <MemberPickerField {...props} />;
  if (typeof value === "boolean") return <SwitchField {...props} />;
  if (typeof value === "number") {
    return (
      <NumberField {...props} grouped={!path.endsWith("Pct")} min={value < 0 ? -Infinity : 0} />
    );
  }
  if (CALENDAR_DATE.test(value)) return <DateField {...props} />;
  return (
    <TextField
      {...props}
      type={getTextType(path)}
      multiline={value.length > MULTILINE_MIN_LENGTH}
    />
  );
}
