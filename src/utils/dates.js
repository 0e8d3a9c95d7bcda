import { addDays } from "date-fns/addDays";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

// A calendar date is "YYYY-MM-DD", a time "HH:mm", a period "YYYY-MM", a timestamp ISO 8601.

const zonedFormats = new Map();

function getZonedFormat(timeZone) {
  if (!zonedFormats.has(timeZone)) {
    const options = { year: "numeric", month: "2-digit", day: "2-digit", hour12: false };
    zonedFormats.set(
      timeZone,
      new Intl.DateTimeFormat("en-US", {
        ...options,
        hour: "2-digit",
        minute: "2-digit",
        timeZone,
      }),
    );
  }
  return zonedFormats.get(timeZone);
}

/** Returns `{date, time}` of `timestamp` in `timeZone`. Hermes lacks `formatToParts` on iOS. */
export function splitTimestamp(timestamp, timeZone) {
  const text = getZonedFormat(timeZone).format(new Date(timestamp));
  const [month, day, year, hour, minute] = text.match(/\d+/g).map((part) => part.padStart(2, "0"));
  return { date: `${year}-${month}-${day}`, time: `${hour === "24" ? "00" : hour}:${minute}` };
}

function getOffsetMs(epochMs, timeZone) {
  const { date, time } = splitTimestamp(epochMs, timeZone);
  return Date.parse(`${date}T${time}:00Z`) - epochMs;
}

/** Returns the timestamp of `date` and `time` in `timeZone`. A time skipped by DST moves forward. */
export function buildTimestamp(date, time, timeZone) {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const firstMs = wallClockMs - getOffsetMs(wallClockMs, timeZone);
  const secondMs = wallClockMs - getOffsetMs(firstMs, timeZone);
  const isExact = secondMs + getOffsetMs(secondMs, timeZone) === wallClockMs;
  return new Date(isExact ? secondMs : Math.max(firstMs, secondMs)).toISOString();
}

export function getToday(timeZone, now = Date.now()) {
  return splitTimestamp(now, timeZone).date;
}

/** Accepts a calendar date or a timestamp, and returns its calendar date in `timeZone`. */
export function toCalendarDate(value, timeZone) {
  return /^\d{4}-\d{2}-\d{2}$/.test(value) ? value : splitTimestamp(value, timeZone).date;
}

export function toPeriod(date) {
  return date.slice(0, 7);
}

export function addCalendarDays(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), "yyyy-MM-dd");
}

export function addCalendarMonths(date, monthCount) {
  return format(addMonths(parseISO(date), monthCount), "yyyy-MM-dd");
}

/** Returns the first and the last day of `period`. */
export function getMonthRange(period) {
  const from = `${period}-01`;
  return { from, to: addCalendarDays(addCalendarMonths(from, 1), -1) };
}

export function addPeriodMonths(period, monthCount) {
  return toPeriod(addCalendarMonths(`${period}-01`, monthCount));
}

export function compareByDateDescending(a, b) {
  return b.date.localeCompare(a.date);
}
