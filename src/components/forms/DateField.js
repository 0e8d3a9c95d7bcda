import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { useServices } from "../../services/ServicesContext";
import PickerInput from "./PickerInput";
import useField from "./useField";

/** The value, `minimumDate` and `maximumDate` are "YYYY-MM-DD" strings. */
export default function DateField({
  label,
  hint,
  disabled,
  minimumDate,
  maximumDate,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { Picker } = useServices().datePicker;
  const { formatLongDate, getToday } = useFormatters();
  const { value, onChange, errorText } = useField(fieldProps);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerInput
        label={label}
        hint={hint}
        errorText={errorText}
        disabled={disabled}
        icon="calendar-outline"
        placeholder={t("common.form.selectDate")}
        text={value && formatLongDate(value)}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.required ? undefined : () => onChange(null)}
      />
      <Picker
        visible={isOpen}
        mode="date"
        value={parseISO(`${value || getToday()}T12:00`)}
        minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
        maximumDate={maximumDate ? parseISO(`${maximumDate}T23:59`) : undefined}
        onCancel={() => setIsOpen(false)}
        onConfirm={(date) => {
          setIsOpen(false);
          onChange(format(date, "yyyy-MM-dd"));
        }}
      />
    </>
  );
}
