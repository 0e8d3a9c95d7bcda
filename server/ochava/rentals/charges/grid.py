"""Leases by months, and the totals of one month."""

from collections import Counter
from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, CompoundSelect, bindparam, func, or_, select

from ochava.core.context import AgencyContext
from ochava.core.pagination import Page, paginate
from ochava.rentals.charges.schemas import (
    ChargeCompact,
    CurrencyTotals,
    GridQuery,
    GridRow,
    MonthSummary,
)
from ochava.rentals.charges.status import build_status_expression
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, build_bundle, build_lease_search_filter
from ochava.rentals.enums import ChargeStatus, LeaseStatus
from ochava.rentals.models import IS_UNPAID, Charge, Lease
from ochava.rentals.periods import format_period, get_period_day, shift_period

MONTH_COUNT = 4
COUNTED_STATUSES = [status for status in ChargeStatus if status != ChargeStatus.VOID]
GRID_ROW_BUNDLE = build_bundle(GridRow, Lease, *LEASE_SUBJECT_COLUMNS)


def build_grid_filters(
    context: AgencyContext, query: GridQuery, first_period: str, last_period: str
) -> list[ColumnElement[bool]]:
    is_running = (Lease.start < get_period_day(shift_period(last_period, 1))) & (
        Lease.effective_end >= get_period_day(first_period)
    )
    filters = [
        Lease.status != LeaseStatus.DRAFT,
        or_(is_running, Lease.balance > 0),
        build_lease_search_filter(context, query.q),
    ]
    if query.has_overdue_balance:
        filters.append(Lease.oldest_unpaid_due_on < context.today)
    if query.status:
        charges = context.select(Charge).where(
            Charge.period == last_period,
            build_status_expression(context.today) == query.status,
        )
        # The concatenation keeps SQLite on the index that gives the order.
        filters.append(Lease.id.concat("").in_(charges.with_only_columns(Charge.lease_id)))
    return filters


@lru_cache(maxsize=4)
def select_row_charges(today: date) -> CompoundSelect[Any]:
    """Built once a day, because building the statement costs more than running it."""
    status = build_status_expression(today).label("status")
    charges = select(*build_bundle(ChargeCompact, Charge, status).exprs).where(
        Charge.agency_id == bindparam("agency_id"), Charge.lease_id.in_(bindparam("lease_ids"))
    )
    is_displayed = Charge.period.between(bindparam("first_period"), bindparam("last_period"))
    return charges.where(is_displayed, Charge.voided_at.is_(None)).union_all(
        charges.where(IS_UNPAID, ~is_displayed)
    )


def attach_charges(
    context: AgencyContext, rows: list[GridRow], first_period: str, last_period: str
) -> None:
    rows_by_id = {row.id: row for row in rows}
    parameters = {
        "agency_id": context.agency_id,
        "lease_ids": list(rows_by_id),
        "first_period": first_period,
        "last_period": last_period,
    }
    result = context.session.connection().execute(select_row_charges(context.today), parameters)
    items = [ChargeCompact.model_validate(row) for row in result]
    for charge in sorted(items, key=lambda item: item.due_on):
        row = rows_by_id[charge.lease_id]
        row.charges.append(charge)
        if charge.status == ChargeStatus.OVERDUE:
            row.overdue_balance += charge.balance


def list_grid_rows(context: AgencyContext, query: GridQuery) -> Page[GridRow]:
    """Return the lease with the oldest unpaid charge first."""
    last_period = query.period or format_period(context.today)
    first_period = shift_period(last_period, 1 - MONTH_COUNT)
    statement = select(GRID_ROW_BUNDLE).where(
        Lease.agency_id == context.agency_id,
        *build_grid_filters(context, query, first_period, last_period),
    )
    page = paginate(
        context.session,
        statement,
        query,
        schema=GridRow,
        order_by=[Lease.oldest_unpaid_due_on, Lease.row_id],
        descending=False,
    )
    attach_charges(context, page.items, first_period, last_period)
    return page


def summarize_month(context: AgencyContext, period: str) -> MonthSummary:
    status = build_status_expression(context.today)
    columns = [func.count().filter(status == item.value) for item in COUNTED_STATUSES]
    statement = (
        select(Charge.currency, func.sum(Charge.paid), func.sum(Charge.balance), *columns)
        .where(
            Charge.agency_id == context.agency_id,
            Charge.period == period,
            Charge.voided_at.is_(None),
        )
        .group_by(Charge.currency)
    )
    totals, counts = [], Counter[ChargeStatus]()
    for currency, paid, balance, *status_counts in context.session.execute(statement):
        totals.append(
            CurrencyTotals(
                currency=currency, amount=paid + balance, collected=paid, outstanding=balance
            )
        )
        counts.update(dict(zip(COUNTED_STATUSES, status_counts, strict=True)))
    return MonthSummary(
        period=period,
        totals=sorted(totals, key=lambda item: item.currency != context.local_currency),
        paid_count=counts[ChargeStatus.PAID],
        partial_count=counts[ChargeStatus.PARTIAL],
        overdue_count=counts[ChargeStatus.OVERDUE],
        pending_count=counts[ChargeStatus.PENDING],
    )
