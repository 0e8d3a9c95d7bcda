import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useMembers } from "../../api/members";
import ChipsField from "../../components/forms/ChipsField";
import DateField from "../../components/forms/DateField";
import FieldRow from "../../components/forms/FieldRow";
import SelectField from "../../components/forms/SelectField";
import SwitchField from "../../components/forms/SwitchField";
import TextField from "../../components/forms/TextField";
import TimeField from "../../components/forms/TimeField";
import ClientPickerField from "../../components/records/ClientPickerField";
import MemberPickerField from "../../components/records/MemberPickerField";
import PropertyPickerField from "../../components/records/PropertyPickerField";
import { buildOptions } from "../../i18n/buildOptions";
import { AGENDA_TYPES, REMINDER_LEAD_MINUTES } from "../../utils/agenda";
import { joinParts } from "../../utils/text";
import OverlapNotice from "./OverlapNotice";

const DURATIONS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 180, 240, 480];

function buildDurationOptions(t, currentDuration) {
  const durations = [...new Set([...DURATIONS_IN_MINUTES, currentDuration])].sort((a, b) => a - b);
  return durations.map((duration) => {
    const [hours, minutes] = [Math.floor(duration / 60), duration % 60];
    const parts = [
      hours && t("agenda.hours", { hours }),
      minutes && t("agenda.minutes", { minutes }),
    ];
    return { value: duration, label: joinParts(parts, " ") };
  });
}

/** `original` is the item being edited, if any. */
export default function AgendaItemFields({ control, original }) {
  const { t } = useTranslation();
  const hasColleagues = useMembers().items.length > 1;
  const [date, time, durationMin, memberId] = useWatch({
    control,
    name: ["date", "time", "durationMin", "memberId"],
  });

  return (
    <>
      <ChipsField
        control={control}
        name="type"
        wrap={false}
        options={buildOptions(t, "agenda.types", AGENDA_TYPES)}
      />
      <DateField required control={control} name="date" label={t("agenda.fields.date")} />
      <FieldRow>
        <TimeField required control={control} name="time" label={t("agenda.fields.time")} />
        <SelectField
          required
          control={control}
          name="durationMin"
          label={t("agenda.fields.duration")}
          options={buildDurationOptions(t, durationMin)}
        />
      </FieldRow>
      <OverlapNotice candidate={{ ...original, date, time, durationMin, memberId }} />
      <ClientPickerField
        control={control}
        name="clientId"
        label={t("agenda.fields.client")}
        placeholder={t("agenda.fields.clientPlaceholder")}
      />
      <PropertyPickerField
        control={control}
        name="propertyId"
        label={t("agenda.fields.property")}
        placeholder={t("agenda.fields.propertyPlaceholder")}
      />
      {hasColleagues && (
        <MemberPickerField
          required
          control={control}
          name="memberId"
          label={t("agenda.fields.member")}
        />
      )}
      <SwitchField
        control={control}
        name="remind"
        label={t("agenda.fields.remind")}
        hint={t("agenda.fields.remindHint", { minutes: REMINDER_LEAD_MINUTES })}
      />
      <TextField multiline control={control} name="notes" label={t("agenda.fields.notes")} />
    </>
  );
}
