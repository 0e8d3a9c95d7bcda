import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { useServices } from "../../services/ServicesContext";
import { addCalendarDays } from "../../utils/dates";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";
import FieldFrame from "./FieldFrame";
import useField from "./useField";

/** A "YYYY-MM-DD" from today on: one chip for each of `dayOffsets` (0, 1, 3 or 7), or the picker. */
export default function DayChipsField({ label, hint, dayOffsets, ...fieldProps }) {
  const { t } = useTranslation();
  const { Picker } = useServices().datePicker;
  const { formatDate, getDayOffset, getToday } = useFormatters();
  const { value, onChange, errorText } = useField(fieldProps);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const today = getToday();
  const isCustom = Boolean(value) && !dayOffsets.includes(getDayOffset(value));
  const clearValue = fieldProps.required ? undefined : () => onChange(null);

  return (
    <FieldFrame label={label} hint={hint} errorText={errorText}>
      <ChipRow wrap>
        {dayOffsets.map((dayOffset) => {
          const date = addCalendarDays(today, dayOffset);
          return (
            <Chip
              key={dayOffset}
              accessibilityRole="radio"
              label={t(`common.dayOffsets.${dayOffset}`)}
              isSelected={value === date}
              onPress={value === date && clearValue ? clearValue : () => onChange(date)}
            />
          );
        })}
        <Chip
          icon="calendar-outline"
          label={isCustom ? formatDate(value) : t("common.dayOffsets.other")}
          isSelected={isCustom}
          onPress={() => setIsPickerOpen(true)}
          onRemove={isCustom ? clearValue : undefined}
        />
      </ChipRow>
      <Picker
        visible={isPickerOpen}
        mode="date"
        value={parseISO(`${value && value > today ? value : today}T12:00`)}
        minimumDate={parseISO(today)}
        onCancel={() => setIsPickerOpen(false)}
        onConfirm={(date) => {
          setIsPickerOpen(false);
          onChange(format(date, "yyyy-MM-dd"));
        }}
      />
    </FieldFrame>
  );
}
