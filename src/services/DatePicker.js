import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { clamp } from "date-fns/clamp";
import { maxTime, minTime } from "date-fns/constants";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Platform, StyleSheet } from "react-native";

import Button from "../components/common/Button";
import BottomSheet from "../components/modals/BottomSheet";
import { colors } from "../styles/theme";

// Both locales use a 24-hour clock and start the week on Monday, like the rest of the app.
const IOS_LOCALES = { es: "es-ES", en: "en-GB" };

function AndroidDialog({ mode, onConfirm, onCancel, ...dateProps }) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleCancel = useEffectEvent(onCancel);
  // Reopening the dialog on each render would reset the user's selection.
  const [initialProps] = useState(dateProps);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialProps,
      mode,
      is24Hour: true,
      onValueChange: (event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [initialProps, mode]);

  return null;
}

function IosSheet({ mode, value, onConfirm, onCancel, ...limitProps }) {
  const { t, i18n } = useTranslation();
  // The picker displays an out-of-range `value` as the nearest limit, without reporting a change.
  const { minimumDate: start = minTime, maximumDate: end = maxTime } = limitProps;
  const [selectedDate, setSelectedDate] = useState(() => clamp(value, { start, end }));

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <BottomSheet
      title={t(mode === "date" ? "common.form.selectDate" : "common.form.selectTime")}
      footer={<Button title={t("common.done")} onPress={() => onConfirm(selectedDate)} />}
      onClose={onCancel}
    >
      <DateTimePicker
        {...limitProps}
        testID="date-picker"
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        locale={IOS_LOCALES[i18n.language]}
        themeVariant="light"
        accentColor={colors.primary}
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/** The platform's picker. `mode` is "date" or "time"; `value` and the limits are Dates. */
export default function DatePicker({ visible, ...pickerProps }) {
  if (!visible) return null;
  return Platform.OS === "android" ? (
    <AndroidDialog {...pickerProps} />
  ) : (
    <IosSheet {...pickerProps} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
