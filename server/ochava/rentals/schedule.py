"""Computes a lease's rent for each period. It reads no database."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from ochava.core.errors import FieldError
from ochava.core.money import MAX_AMOUNT, Currency, round_amount
from ochava.rentals.enums import AdjustmentMethod, IndexFrequency
from ochava.rentals.models import Lease
from ochava.rentals.periods import add_months, format_period, get_period_day

# The values of one index, by date.
IndexSeries = Mapping[date, Decimal]


@dataclass(frozen=True)
class Installment:
    period: str
    starts_on: date
    due_on: date
    # While an index value is missing, the last rent that could be computed.
    rent: Decimal
    is_adjustment: bool
    is_adjustment_pending: bool
    # None before the first index adjustment.
    adjustment_index_date: date | None


def get_index_date(lease: Lease, day: date) -> date:
    lagged_day = add_months(day, -lease.index_lag_months)
    is_monthly = lease.index_frequency == IndexFrequency.MONTHLY
    return lagged_day.replace(day=1) if is_monthly else lagged_day


def list_anniversaries(lease: Lease) -> list[date]:
    """Return `start` and each monthly anniversary of it that is before the lease's end."""
    days: list[date] = []
    while (day := add_months(lease.start, len(days))) < lease.effective_end:
        days.append(day)
    return days


def list_adjustment_dates(lease: Lease) -> list[date]:
    interval = lease.adjust_every_months
    return list_anniversaries(lease)[interval::interval] if interval else []


def compute_indexed_rent(
    initial_rent: Decimal, currency: Currency, series: IndexSeries, base_date: date, day: date
) -> Decimal | None:
    """Return None unless `series` has a usable value for both dates."""
    if base_date not in series or day not in series:
        return None
    rent = initial_rent * series[day] / series[base_date]
    return round_amount(rent, currency) if rent <= MAX_AMOUNT else None


def compute_fixed_rent(previous_rent: Decimal, adjust_pct: Decimal, currency: Currency) -> Decimal:
    rent = round_amount(previous_rent * (1 + adjust_pct / 100), currency)
    if rent > MAX_AMOUNT:
        raise FieldError(
            "adjustPct", code="too_large", message=f"The adjusted rent would exceed {MAX_AMOUNT}."
        )
    return rent


def build_schedule(lease: Lease, series: IndexSeries) -> list[Installment]:
    """Return every installment from `start`, also those before `first_billed_period`."""
    adjustment_dates = set(list_adjustment_dates(lease))
    base_date = get_index_date(lease, lease.start)
    rent, is_pending, index_date = lease.monthly_rent, False, None
    installments = []
    for day in list_anniversaries(lease):
        is_adjustment = day in adjustment_dates
        if is_adjustment and lease.adjustment_method == AdjustmentMethod.INDEX:
            index_date = get_index_date(lease, day)
            indexed_rent = compute_indexed_rent(
                lease.monthly_rent, lease.currency, series, base_date, index_date
            )
            is_pending = indexed_rent is None
            rent = rent if indexed_rent is None else indexed_rent
        elif is_adjustment and lease.adjust_pct:
            rent = compute_fixed_rent(rent, lease.adjust_pct, lease.currency)
        period = format_period(day)
        due_on = max(get_period_day(period, lease.due_day), lease.start)
        installments.append(
            Installment(period, day, due_on, rent, is_adjustment, is_pending, index_date)
        )
    return installments


def filter_billable(lease: Lease, schedule: list[Installment]) -> list[Installment]:
    return [item for item in schedule if item.period >= lease.first_billed_period]
