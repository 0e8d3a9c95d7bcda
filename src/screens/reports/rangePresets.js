import { addCalendarDays, addPeriodMonths, getMonthRange, toPeriod } from "../../utils/dates";

function getMonthsRange(today, firstOffset, lastOffset) {
  const getRange = (offset) => getMonthRange(addPeriodMonths(toPeriod(today), offset));
  return { from: getRange(firstOffset).from, to: getRange(lastOffset).to };
}

const getYearRange = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** Each preset's `{from, to}`, given the agency's date. */
export const RANGE_PRESETS = {
  thisMonth: (today) => getMonthsRange(today, 0, 0),
  lastMonth: (today) => getMonthsRange(today, -1, -1),
  last6Months: (today) => getMonthsRange(today, -5, 0),
  last12Months: (today) => getMonthsRange(today, -11, 0),
  thisYear: (today) => getYearRange(today.slice(0, 4)),
  lastYear: (today) => getYearRange(today.slice(0, 4) - 1),
  next30Days: (today) => ({ from: today, to: addCalendarDays(today, 30) }),
  next90Days: (today) => ({ from: today, to: addCalendarDays(today, 90) }),
  all: () => ({ from: null, to: null }),
};

/** Returns the part of `range` that the month or year of a row covers; other groups keep it. */
export function narrowRange(range, groupColumn, group) {
  const getGroupRange = { month: getMonthRange, year: getYearRange }[groupColumn.type];
  if (!getGroupRange) return range;
  const { from, to } = getGroupRange(group);
  return {
    from: range.from && range.from > from ? range.from : from,
    to: range.to && range.to < to ? range.to : to,
  };
}

/** Returns the name of the preset that `range` equals, or "custom". */
export function findPreset({ from, to }, today) {
  const isEqual = (range) => range.from === from && range.to === to;
  return Object.keys(RANGE_PRESETS).find((name) => isEqual(RANGE_PRESETS[name](today))) ?? "custom";
}
