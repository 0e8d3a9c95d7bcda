import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import { buildTimestamp, getToday, splitTimestamp, toCalendarDate } from "../utils/dates";
import { formatCompactNumber, formatMoney, formatNumber } from "../utils/money";
import { capitalizeText } from "../utils/text";

const DATE_LOCALES = { es, en: enUS };
const RELATIVE_DAY_KEYS = {
  "-1": "common.dates.yesterday",
  0: "common.dates.today",
  1: "common.dates.tomorrow",
};

/** The date formatters accept a calendar date or a timestamp, and use the agency's `timeZone`. */
export function createFormatters({ t, language, country, timeZone, getNow = Date.now }) {
  const getAgencyToday = () => getToday(timeZone, getNow());
  const parseDate = (value) => parseISO(toCalendarDate(value, timeZone));
  const getDayOffset = (value) =>
    differenceInCalendarDays(parseDate(value), parseISO(getAgencyToday()));
  const formatPattern = (value, pattern) =>
    format(parseDate(value), pattern, { locale: DATE_LOCALES[language] });
  const formatTime = (timestamp) => splitTimestamp(timestamp, timeZone).time;

  function formatNamedPattern(value, patternName) {
    const isCurrentYear = toCalendarDate(value, timeZone).startsWith(getAgencyToday().slice(0, 4));
    return formatPattern(value, t(`common.dates.${patternName}${isCurrentYear ? "" : "WithYear"}`));
  }

  function formatDay(value) {
    const relativeKey = RELATIVE_DAY_KEYS[getDayOffset(value)];
    return relativeKey ? t(relativeKey) : formatNamedPattern(value, "short");
  }

  function formatLongDate(value) {
    const relativeKey = RELATIVE_DAY_KEYS[getDayOffset(value)];
    const text = formatNamedPattern(value, "long");
    return relativeKey ? `${capitalizeText(t(relativeKey))}, ${text}` : text;
  }

  function formatRelativeTime(timestamp) {
    const minuteCount = Math.floor((getNow() - new Date(timestamp).getTime()) / 60000);
    if (Math.abs(minuteCount) <= 1) return t("common.dates.now");
    if (minuteCount < 0 || minuteCount >= 12 * 60) return formatDay(timestamp);
    if (minuteCount < 60) return t("common.dates.minutesAgo", { count: minuteCount });
    return t("common.dates.hoursAgo", { count: Math.floor(minuteCount / 60) });
  }

  return {
    formatMoney: (amount, currency) => formatMoney(amount, currency, country),
    formatNumber,
    formatCompactNumber: (value) => formatCompactNumber(value, t("common.thousandSuffix")),
    formatPercentage: (value) => `${formatNumber(value)} %`,
    /** The server caps `totalCount` at 500. */
    formatCount: (count, limit = 500) => (count >= limit ? `${limit}+` : String(count)),
    formatDate: (value) => formatNamedPattern(value, "short"),
    formatNumericDate: (value) => formatPattern(value, "dd/MM/yyyy"),
    formatDateTime: (timestamp) => `${formatDay(timestamp)} ${formatTime(timestamp)}`,
    formatPeriod: (period) => capitalizeText(formatPattern(`${period}-01`, "MMMM yyyy")),
    formatDay,
    formatLongDate,
    formatPattern,
    formatRelativeTime,
    formatTime,
    getDayOffset,
    getToday: getAgencyToday,
    buildTimestamp: (date, time) => buildTimestamp(date, time, timeZone),
    splitTimestamp: (timestamp) => splitTimestamp(timestamp, timeZone),
  };
}
