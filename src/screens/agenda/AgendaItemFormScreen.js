import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useAgendaItem, useCreateAgendaItem, useUpdateAgendaItem } from "../../api/agenda";
import { useReferenceNames } from "../../api/referenceNames";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import FormScreen from "../../components/forms/FormScreen";
import useSubmit from "../../components/forms/useSubmit";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { buildFormValues } from "../../utils/records";
import AgendaItemFields from "./AgendaItemFields";

const HOUR_MS = 3_600_000;
const DEFAULT_TIME = "10:00";
const DEFAULT_VALUES = {
  type: "visit",
  durationMin: 60,
  clientId: null,
  propertyId: null,
  remind: true,
  notes: "",
};

/** A new item starts at the next full hour, or in the morning of another chosen day. */
function getInitialSchedule(date, { getToday, splitTimestamp }) {
  if (date && date !== getToday()) return { date, time: DEFAULT_TIME };
  return splitTimestamp(Math.ceil(Date.now() / HOUR_MS) * HOUR_MS);
}

function AgendaItemForm({ item, defaults, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useSession();
  const formatters = useFormatters();
  const createItem = useCreateAgendaItem();
  const updateItem = useUpdateAgendaItem();
  const [original] = useState(item);
  const [initialSchedule] = useState(() =>
    item ? formatters.splitTimestamp(item.start) : getInitialSchedule(defaults.date, formatters),
  );
  const form = useForm({
    defaultValues: {
      ...buildFormValues({ ...DEFAULT_VALUES, memberId: member?.id }, original ?? defaults),
      ...initialSchedule,
    },
  });
  const [clientId, propertyId, memberId] = useWatch({
    control: form.control,
    name: ["clientId", "propertyId", "memberId"],
  });
  const names = useReferenceNames({ clientId, propertyId, memberId });

  function saveItem({ date, time, ...values }) {
    const start = formatters.buildTimestamp(date, time);
    if (!original) return createItem({ ...values, start }, names);
    const isMoved = date !== initialSchedule.date || time !== initialSchedule.time;
    return updateItem(original, { ...values, ...(isMoved && { start }) }, names);
  }

  const submit = useSubmit(form, saveItem, {
    successMessage: t("agenda.saved"),
    fieldNames: { start: "date" },
    onSuccess: () => navigation.goBack(),
  });

  return (
    <FormScreen form={form} title={title} onSubmit={submit}>
      <AgendaItemFields control={form.control} original={original} />
    </FormScreen>
  );
}

/** Takes `agendaItemId`, or for a new item any of `type`, `date`, `clientId` and `propertyId`. */
export default function AgendaItemFormScreen({ route }) {
  const { t } = useTranslation();
  const { agendaItemId, ...defaults } = route.params ?? {};
  const query = useAgendaItem(agendaItemId);
  const title = t(agendaItemId ? "agenda.editTitle" : "agenda.newTitle");

  if (!agendaItemId || query.data) {
    return <AgendaItemForm item={query.data} defaults={defaults} title={title} />;
  }
  return (
    <Screen title={title}>
      <QueryState padded query={query} />
    </Screen>
  );
}
