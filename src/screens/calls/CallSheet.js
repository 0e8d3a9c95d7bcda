import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useCreateCall, useUpdateCall } from "../../api/calls";
import { useReferenceNames } from "../../api/referenceNames";
import DateField from "../../components/forms/DateField";
import DayChipsField from "../../components/forms/DayChipsField";
import FormSheet from "../../components/forms/FormSheet";
import SegmentedField from "../../components/forms/SegmentedField";
import TextField from "../../components/forms/TextField";
import TimeField from "../../components/forms/TimeField";
import useSubmit from "../../components/forms/useSubmit";
import ClientPickerField from "../../components/records/ClientPickerField";
import PropertyPickerField from "../../components/records/PropertyPickerField";
import { buildOptions } from "../../i18n/buildOptions";
import useFormatters from "../../i18n/useFormatters";
import { buildFormValues } from "../../utils/records";
import { joinParts } from "../../utils/text";
import { CALL_DIRECTIONS } from "./callOptions";
import CallResultField from "./CallResultField";

const FOLLOW_UP_DAY_OFFSETS = [1, 3, 7];
const DEFAULT_VALUES = {
  direction: "in",
  clientId: null,
  propertyId: null,
  phone: "",
  result: "",
  followUp: null,
  notes: "",
};

function ContactFields({ control, showsPhone }) {
  const { t } = useTranslation();
  return (
    <>
      <ClientPickerField
        control={control}
        name="clientId"
        label={t("agenda.fields.client")}
        placeholder={t("agenda.fields.clientPlaceholder")}
      />
      {showsPhone && (
        <TextField
          control={control}
          name="phone"
          type="phone"
          label={t("calls.fields.phone")}
          placeholder={t("calls.fields.phonePlaceholder")}
        />
      )}
    </>
  );
}

/** Edits `call`, or logs a new one that starts with the values in `defaults`. */
export default function CallSheet({ call, defaults, onLogged, onClose }) {
  const { t } = useTranslation();
  const { buildTimestamp, getToday, splitTimestamp } = useFormatters();
  const createCall = useCreateCall();
  const updateCall = useUpdateCall();
  const [original] = useState(call);
  const originalSchedule = original && splitTimestamp(original.at);
  const form = useForm({
    defaultValues: {
      ...buildFormValues(DEFAULT_VALUES, original ?? defaults),
      ...originalSchedule,
    },
  });
  const { control } = form;
  const [clientId, propertyId, phone] = useWatch({
    control,
    name: ["clientId", "propertyId", "phone"],
  });
  const names = useReferenceNames({ clientId, propertyId, memberId: original?.memberId });

  function saveCall({ date, time, ...fields }) {
    const values = { ...fields, phone: fields.phone.trim() };
    if (!original) return createCall({ ...values, at: defaults?.at }, names);
    const isMoved = date !== originalSchedule.date || time !== originalSchedule.time;
    const at = isMoved ? buildTimestamp(date, time) : original.at;
    return updateCall(original, { ...values, at }, names);
  }

  const submit = useSubmit(form, saveCall, {
    successMessage: t("calls.saved"),
    fieldNames: { at: "date" },
    onSuccess() {
      onClose();
      onLogged?.();
    },
  });

  // With the client already known, the one-tap fields come first.
  const isClientKnown = Boolean((original ?? defaults)?.clientId);
  const contactFields = (
    <ContactFields control={control} showsPhone={!clientId || Boolean(phone)} />
  );

  return (
    <FormSheet
      form={form}
      title={t(original ? "calls.editTitle" : "calls.newTitle")}
      subtitle={joinParts([names.clientName, names.propertyAddress])}
      onSubmit={submit}
      onClose={onClose}
    >
      <SegmentedField
        control={control}
        name="direction"
        options={buildOptions(t, "calls.directions", CALL_DIRECTIONS)}
      />
      {!isClientKnown && contactFields}
      <CallResultField control={control} name="result" />
      <DayChipsField
        control={control}
        name="followUp"
        label={t("calls.fields.followUp")}
        dayOffsets={FOLLOW_UP_DAY_OFFSETS}
      />
      {isClientKnown && contactFields}
      <PropertyPickerField
        control={control}
        name="propertyId"
        label={t("agenda.fields.property")}
        placeholder={t("agenda.fields.propertyPlaceholder")}
      />
      <TextField multiline control={control} name="notes" label={t("agenda.fields.notes")} />
      {original && (
        <>
          <DateField
            required
            control={control}
            name="date"
            label={t("agenda.fields.date")}
            maximumDate={getToday()}
          />
          <TimeField required control={control} name="time" label={t("agenda.fields.time")} />
        </>
      )}
    </FormSheet>
  );
}
