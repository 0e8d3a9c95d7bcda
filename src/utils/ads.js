import { addCalendarDays } from "./dates";

const ENDING_SOON_DAY_COUNT = 7;

/** Returns "scheduled", "running", "endingSoon" or "finished" on the calendar date `today`. */
export function getAdState({ start, end, stopped }, today) {
  if (stopped || (end && end < today)) return "finished";
  if (end && end <= addCalendarDays(today, ENDING_SOON_DAY_COUNT)) return "endingSoon";
  return start > today ? "scheduled" : "running";
}
