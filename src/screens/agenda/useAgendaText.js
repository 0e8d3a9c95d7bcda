import { useTranslation } from "react-i18next";

import useFormatters from "../../i18n/useFormatters";
import { getEndTime } from "../../utils/agenda";
import { capitalizeText, joinParts } from "../../utils/text";

/** The phrases that describe an agenda item, the same in lists, sheets and reminders. */
export default function useAgendaText() {
  const { t } = useTranslation();
  const { formatDay, formatPattern, formatTime, getDayOffset } = useFormatters();

  function formatTitle({ type, clientName, phone, notes }) {
    if (type === "other" && notes) return notes.split("\n")[0];
    const name = clientName ?? phone;
    return name ? t(`agenda.titles.${type}`, { name }) : t(`agenda.types.${type}`);
  }

  function formatDayHeading(value) {
    const text = formatPattern(value, t("agenda.dayPattern"));
    const isNear = Math.abs(getDayOffset(value)) <= 1;
    return capitalizeText(isNear ? `${formatDay(value)}, ${text}` : text);
  }

  function formatTimeRange(item) {
    return t("agenda.timeRange", {
      start: formatTime(item.start),
      end: formatTime(getEndTime(item)),
    });
  }

  return {
    formatTitle,
    formatDayHeading,
    formatTimeRange,
    formatLocation: (item) => joinParts([item.propertyAddress, item.propertyZone], ", "),
    formatDelay: (item) => t("agenda.daysAgo", { count: -getDayOffset(item.start) }),
    formatSchedule: (item) => joinParts([formatDayHeading(item.start), formatTimeRange(item)]),
  };
}
