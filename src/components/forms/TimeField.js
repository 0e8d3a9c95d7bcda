import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../services/ServicesContext";
import PickerInput from "./PickerInput";
import useField from "./useField";

// The picker needs a Date; no supported time zone changes its offset on this day.
const REFERENCE_DATE = "2020-01-15";

/** The value is an "HH:mm" string. */
export default function TimeField({ label, hint, disabled, ...fieldProps }) {
  const { t } = useTranslation();
  const { Picker } = useServices().datePicker;
  const { value, onChange, errorText } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        errorText={errorText}
        disabled={disabled}
        icon="time-outline"
        placeholder={t("common.form.selectTime")}
        text={value}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.required ? undefined : () => onChange(null)}
      />
      <Picker
        visible={isOpen}
        mode="time"
        value={parseISO(`${REFERENCE_DATE}T${value || "09:00"}`)}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(format(date, "HH:mm"));
        }}
      />
    </>
  );
}
