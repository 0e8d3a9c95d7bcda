import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import { useUpcomingAgenda } from "../../api/agenda";
import { useServices } from "../../services/ServicesContext";
import { useSession } from "../../stores/session";
import { listReminderTimes } from "../../utils/agenda";
import { joinParts } from "../../utils/text";
import useAgendaText from "./useAgendaText";

function MemberReminders({ memberId }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { reminders } = useServices();
  const { formatLocation, formatTimeRange, formatTitle } = useAgendaText();
  const { items, isLoading, error } = useUpcomingAgenda();
  // Without the agenda, the reminders of the previous launch are the best that is known.
  const itemsJson = isLoading || error ? null : JSON.stringify(items.filter((item) => item.remind));

  const scheduleReminders = useEffectEvent(() => {
    const entries = listReminderTimes(items, { memberId, now: Date.now() }).map(
      ({ item, time }) => ({
        id: item.id,
        time,
        title: formatTitle(item),
        body: joinParts([formatTimeRange(item), formatLocation(item)]),
      }),
    );
    reminders.replaceAll({ entries, channelName: t("agenda.title") });
  });

  useEffect(() => {
    if (itemsJson) scheduleReminders();
  }, [itemsJson, i18n.language]);

  useEffect(
    () =>
      reminders.subscribeToTaps((agendaItemId) =>
        navigation.navigate("AgendaItem", { agendaItemId }),
      ),
    [reminders, navigation],
  );

  return null;
}

/** Mirrors the member's agenda, queued changes included, in the phone's local notifications. */
export default function Reminders() {
  const { reminders } = useServices();
  const { status, member } = useSession();

  useEffect(() => {
    if (status === "signedOut") reminders.clearAll();
  }, [status, reminders]);

  return status === "signedIn" ? <MemberReminders memberId={member.id} /> : null;
}
