import { useTranslation } from "react-i18next";

import { useAgendaRange } from "../../api/agenda";
import Notice from "../../components/common/Notice";
import useFormatters from "../../i18n/useFormatters";
import { findOverlappingItems } from "../../utils/agenda";
import { addCalendarDays } from "../../utils/dates";
import useAgendaText from "./useAgendaText";

/** Warns when `candidate`, an item with a `date` and a `time`, overlaps another of its member. */
export default function OverlapNotice({ candidate }) {
  const { t } = useTranslation();
  const { buildTimestamp } = useFormatters();
  const { formatTimeRange, formatTitle } = useAgendaText();
  const { date, time, memberId } = candidate;
  // An item can run past midnight.
  const { items } = useAgendaRange({
    from: addCalendarDays(date, -1),
    to: addCalendarDays(date, 1),
    memberId,
  });
  const overlaps = findOverlappingItems({ ...candidate, start: buildTimestamp(date, time) }, items);
  if (overlaps.length === 0) return null;

  const titles = overlaps.map((item) => `${formatTitle(item)} (${formatTimeRange(item)})`);
  return <Notice message={t("agenda.overlap", { titles: titles.join(", ") })} />;
}
