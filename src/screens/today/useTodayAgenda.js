import { useUpcomingAgenda } from "../../api/agenda";
import useFormatters from "../../i18n/useFormatters";
import { useSession } from "../../stores/session";
import { mergeAgendaItems } from "../../utils/agenda";

// GET /today embeds this many overdue items, and only counts the rest.
const EMBEDDED_OVERDUE_COUNT = 10;

/**
 * Splits the member's items into overdue and today's. The prefetched agenda completes `today`,
 * which offline can be a copy from an earlier day.
 */
export function useTodayAgenda(today) {
  const { member } = useSession();
  const { getDayOffset } = useFormatters();
  const items = mergeAgendaItems(today?.agenda ?? [], useUpcomingAgenda().items).filter(
    (item) => item.memberId === member?.id,
  );
  const dayItems = items.filter((item) => getDayOffset(item.start) === 0);
  const overdueItems = items.filter((item) => !item.done && getDayOffset(item.start) < 0).reverse();
  const hasUnlistedItems = today?.overdueCount > EMBEDDED_OVERDUE_COUNT;

  return {
    dayItems,
    overdueItems,
    agendaCount: dayItems.filter((item) => !item.done).length,
    overdueCount: hasUnlistedItems ? today.overdueCount : overdueItems.length,
  };
}
