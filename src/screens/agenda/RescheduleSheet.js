import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useUpdateAgendaItem } from "../../api/agenda";
import DayChipsField from "../../components/forms/DayChipsField";
import FormSheet from "../../components/forms/FormSheet";
import TimeField from "../../components/forms/TimeField";
import useSubmit from "../../components/forms/useSubmit";
import useFormatters from "../../i18n/useFormatters";
import { addCalendarDays } from "../../utils/dates";
import OverlapNotice from "./OverlapNotice";
import useAgendaText from "./useAgendaText";

const DAY_OFFSETS = [0, 1, 3, 7];

export default function RescheduleSheet({ item, onClose }) {
  const { t } = useTranslation();
  const { buildTimestamp, getToday, splitTimestamp } = useFormatters();
  const { formatTitle } = useAgendaText();
  const updateItem = useUpdateAgendaItem();
  const form = useForm({
    defaultValues: { date: addCalendarDays(getToday(), 1), time: splitTimestamp(item.start).time },
  });
  const schedule = useWatch({ control: form.control });
  const submit = useSubmit(
    form,
    ({ date, time }) => updateItem(item, { start: buildTimestamp(date, time) }),
    { successMessage: t("agenda.rescheduled"), onSuccess: onClose },
  );

  return (
    <FormSheet
      form={form}
      title={t("agenda.actions.reschedule")}
      subtitle={formatTitle(item)}
      onSubmit={submit}
      onClose={onClose}
    >
      <DayChipsField
        required
        control={form.control}
        name="date"
        label={t("agenda.fields.date")}
        dayOffsets={DAY_OFFSETS}
      />
      <TimeField required control={form.control} name="time" label={t("agenda.fields.time")} />
      <OverlapNotice candidate={{ ...item, ...schedule }} />
    </FormSheet>
  );
}
