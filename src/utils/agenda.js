const MINUTE_MS = 60_000;

export const REMINDER_LEAD_MINUTES = 30;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

export const AGENDA_ICONS = {
  visit: "walk-outline",
  call: "call-outline",
  meeting: "people-outline",
  appraisal: "calculator-outline",
  other: "bookmark-outline",
};
export const AGENDA_TYPES = Object.keys(AGENDA_ICONS);
export const VISIT_OUTCOMES = ["interested", "undecided", "notInterested", "noShow"];

export function compareByStart(a, b) {
  return Date.parse(a.start) - Date.parse(b.start);
}

export function getEndTime({ start, durationMin }) {
  return Date.parse(start) + durationMin * MINUTE_MS;
}

/** Joins lists in order of start. For a repeated id, the later list wins. */
export function mergeAgendaItems(...lists) {
  return [...new Map(lists.flat().map((item) => [item.id, item])).values()].sort(compareByStart);
}

/** Follow-ups never count: they are due on a day, and their hour is only a default. */
export function findOverlappingItems(candidate, items) {
  if (candidate.callId) return [];
  return items.filter(
    (item) =>
      item.id !== candidate.id &&
      !item.done &&
      !item.callId &&
      Date.parse(item.start) < getEndTime(candidate) &&
      Date.parse(candidate.start) < getEndTime(item),
  );
}

/** Returns `{item, time}` for the next reminders. When the lead time has passed, it is the start. */
export function listReminderTimes(items, { memberId, now }) {
  return items
    .filter((item) => item.remind && !item.done && item.memberId === memberId)
    .filter((item) => Date.parse(item.start) > now)
    .sort(compareByStart)
    .slice(0, MAX_REMINDER_COUNT)
    .map((item) => {
      const leadTime = Date.parse(item.start) - REMINDER_LEAD_MINUTES * MINUTE_MS;
      return { item, time: leadTime > now ? leadTime : Date.parse(item.start) };
    });
}
