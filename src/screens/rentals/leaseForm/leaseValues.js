import { differenceInMonths } from "date-fns/differenceInMonths";
import { parseISO } from "date-fns/parseISO";

import {
  addCalendarDays,
  addCalendarMonths,
  addPeriodMonths,
  toPeriod,
} from "../../../utils/dates";
import { buildFormValues } from "../../../utils/records";
import { DEFAULT_INDEX_NAMES, toIndexChoice, toIndexName } from "../indexes/indexChoice";

const DEFAULT_MONTH_COUNT = 24;

export function computeEnd(start, monthCount) {
  return addCalendarDays(addCalendarMonths(start, monthCount), -1);
}

/** The months from which a lease that is already running can be billed, the latest first. */
export function listBillablePeriods({ start, end }, today) {
  const lastPeriod = addPeriodMonths(toPeriod(today), 1);
  const periods = [];
  for (let day = start; day < end && toPeriod(day) <= lastPeriod;) {
    periods.unshift(toPeriod(day));
    day = addCalendarMonths(start, periods.length);
  }
  return periods;
}

export function isAlreadyRunning(start, today) {
  return toPeriod(start) < toPeriod(today);
}

/** The form's values for `lease`, or for a new lease when it has no terms yet. */
export function buildLeaseFormValues(lease, { agency, today }) {
  const defaultValues = {
    propertyId: null,
    tenantClientId: null,
    ownerClientId: null,
    guarantorName: "",
    guarantorPhone: "",
    notes: "",
    start: today,
    end: computeEnd(today, DEFAULT_MONTH_COUNT),
    monthlyRent: null,
    currency: agency.defaultRentCurrency,
    dueDay: 10,
    commissionPct: null,
    dailyLateInterestPct: null,
    deposit: null,
    depositCurrency: agency.defaultRentCurrency,
    adjustmentMethod: "none",
    adjustEveryMonths: 3,
    adjustPct: null,
    indexFrequency: "monthly",
    indexLagMonths: 0,
    firstBilledPeriod: null,
    openingDebt: null,
  };
  return {
    ...buildFormValues(defaultValues, lease),
    ...toIndexChoice(lease.indexName ?? DEFAULT_INDEX_NAMES[agency.country]),
    isActive: true,
  };
}

/** A lease that follows `lease` without a gap, for as long, from its last rent. */
export function buildRenewal(lease) {
  const { start, effectiveEnd: end } = lease;
  const endsOnAnniversary = end.slice(8) === start.slice(8);
  const nextStart = endsOnAnniversary ? end : addCalendarDays(end, 1);
  const monthCount = differenceInMonths(parseISO(addCalendarDays(lease.end, 1)), parseISO(start));
  return {
    ...lease,
    start: nextStart,
    end: computeEnd(nextStart, Math.max(monthCount, 1)),
    monthlyRent: lease.finalRent,
    firstBilledPeriod: null,
    openingDebt: null,
  };
}

/** The API fields that decide the schedule. Those of an unselected adjustment method are empty. */
export function toLeaseTerms(values, today) {
  const { start, end, monthlyRent, currency, dueDay, adjustmentMethod } = values;
  const isIndexed = adjustmentMethod === "index";
  const isBilledLater = isAlreadyRunning(start, today) && values.firstBilledPeriod;
  return {
    start,
    end,
    monthlyRent,
    currency,
    dueDay,
    adjustmentMethod,
    adjustEveryMonths: adjustmentMethod === "none" ? null : values.adjustEveryMonths,
    adjustPct: adjustmentMethod === "fixed" ? values.adjustPct : null,
    indexName: isIndexed ? toIndexName(values) : null,
    indexFrequency: isIndexed && values.indexChoice === "other" ? values.indexFrequency : undefined,
    indexLagMonths: (isIndexed && values.indexLagMonths) || 0,
    firstBilledPeriod: isBilledLater || toPeriod(start),
  };
}

export function toLeaseBody(values, today) {
  const { propertyId, tenantClientId, ownerClientId, guarantorName, guarantorPhone } = values;
  return {
    ...toLeaseTerms(values, today),
    propertyId,
    tenantClientId,
    ownerClientId,
    guarantorName,
    guarantorPhone,
    notes: values.notes,
    commissionPct: values.commissionPct,
    dailyLateInterestPct: values.dailyLateInterestPct ?? 0,
    deposit: values.deposit,
    depositCurrency: values.deposit ? values.depositCurrency : null,
    openingDebt: isAlreadyRunning(values.start, today) ? values.openingDebt : undefined,
  };
}
