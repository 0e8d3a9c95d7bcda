"""Validates a lease's terms and fills in their defaults."""

from ochava.core.errors import FieldError
from ochava.core.money import validate_precision
from ochava.rentals.enums import AdjustmentMethod, IndexFrequency
from ochava.rentals.indexes.series import FREQUENCIES_BY_INDEX_NAME
from ochava.rentals.models import Lease
from ochava.rentals.periods import add_months, format_period
from ochava.rentals.schedule import list_anniversaries
from ochava.rentals.units import PESOS_BY_UNIT

MAX_MONTH_COUNT = 360


def require_term(value: object, *, field: str) -> None:
    if not value:
        raise FieldError(field, code="required", message=f"The adjustment method needs {field}.")


def infer_adjustment_method(lease: Lease) -> AdjustmentMethod:
    if lease.index_name:
        return AdjustmentMethod.INDEX
    return AdjustmentMethod.FIXED if lease.adjust_pct else AdjustmentMethod.NONE


def prepare_adjustment(lease: Lease) -> None:
    method = lease.adjustment_method = lease.adjustment_method or infer_adjustment_method(lease)
    if method == AdjustmentMethod.NONE:
        lease.adjust_every_months = None
    else:
        require_term(lease.adjust_every_months, field="adjustEveryMonths")

    if method == AdjustmentMethod.FIXED:
        require_term(lease.adjust_pct, field="adjustPct")
    else:
        lease.adjust_pct = None

    if method != AdjustmentMethod.INDEX:
        lease.index_name, lease.index_frequency, lease.index_lag_months = None, None, 0
        return
    if lease.currency in PESOS_BY_UNIT:
        raise FieldError(
            "adjustmentMethod", code="unit_takes_no_index", message="UF and UI take no index."
        )
    require_term(lease.index_name, field="indexName")
    lease.index_frequency = FREQUENCIES_BY_INDEX_NAME.get(
        str(lease.index_name), lease.index_frequency or IndexFrequency.MONTHLY
    )


def prepare_dates(lease: Lease) -> None:
    if lease.end <= lease.start:
        raise FieldError(
            "end", code="lease_end_not_after_start", message="end must be after start."
        )
    if lease.end > add_months(lease.start, MAX_MONTH_COUNT):
        raise FieldError(
            "end", code="lease_too_long", message=f"A lease lasts at most {MAX_MONTH_COUNT} months."
        )
    lease.effective_end = lease.end
    lease.first_billed_period = lease.first_billed_period or format_period(lease.start)
    if lease.first_billed_period not in map(format_period, list_anniversaries(lease)):
        raise FieldError(
            "firstBilledPeriod",
            code="period_outside_lease",
            message="firstBilledPeriod must be one of the lease's periods.",
        )
    lease.effective_end = min(lease.end, lease.ended_on or lease.end)


def prepare_terms(lease: Lease) -> None:
    prepare_dates(lease)
    prepare_adjustment(lease)
    validate_precision(lease.monthly_rent, lease.currency, field="monthlyRent")
    validate_precision(lease.opening_debt, lease.currency, field="openingDebt")
    if lease.deposit:
        lease.deposit_currency = lease.deposit_currency or lease.currency
        validate_precision(lease.deposit, lease.deposit_currency, field="deposit")
