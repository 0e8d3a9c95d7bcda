"""The rentals part of Today."""

from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import Any, Generic, TypeVar

from sqlalchemy import Select, func, select

from ochava.core.context import MemberContext
from ochava.core.permissions import Permission
from ochava.core.schemas import ResponseSchema
from ochava.core.totals import CurrencyTotal
from ochava.rentals.charges.queries import select_charge_summaries
from ochava.rentals.charges.schemas import ChargeSummary
from ochava.rentals.leases.queries import (
    LEASE_SUMMARY_BUNDLE,
    SORT_COLUMNS_BY_EVENT,
    build_upcoming_filter,
)
from ochava.rentals.leases.schemas import LeaseSummary
from ochava.rentals.models import IS_UNPAID, Charge, Lease

CHARGE_COUNT = 5
LEASE_COUNT = 3

ItemT = TypeVar("ItemT", bound=ResponseSchema)


class Excerpt(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    has_more: bool


class RentalsToday(ResponseSchema):
    overdue_totals: list[CurrencyTotal]
    # Unpaid charges due today or earlier, the latest first.
    due_charges: Excerpt[ChargeSummary]
    ending_leases: Excerpt[LeaseSummary]
    adjusting_leases: Excerpt[LeaseSummary]


@dataclass(frozen=True)
class TodayStatements:
    overdue_totals: Select[*tuple[Any, ...]]
    due_charges: Select[Any]
    ending_leases: Select[Any]
    adjusting_leases: Select[Any]


@lru_cache(maxsize=256)
def build_statements(agency_id: str, today: date) -> TodayStatements:
    """Cached, because building these statements costs more than running them."""

    def select_upcoming(event: str) -> Select[Any]:
        return (
            select(LEASE_SUMMARY_BUNDLE)
            .where(Lease.agency_id == agency_id, build_upcoming_filter(event, today))
            .order_by(SORT_COLUMNS_BY_EVENT[event], Lease.row_id)
            .limit(LEASE_COUNT + 1)
        )

    totals = (func.sum(Charge.balance).label("amount"), func.count().label("count"))
    return TodayStatements(
        overdue_totals=select(Charge.currency, *totals)
        .where(Charge.agency_id == agency_id, IS_UNPAID, Charge.due_on < today)
        .group_by(Charge.currency),
        due_charges=select_charge_summaries(agency_id, today)
        .where(IS_UNPAID, Charge.due_on <= today)
        .order_by(Charge.due_on.desc(), Charge.row_id.desc())
        .limit(CHARGE_COUNT + 1),
        ending_leases=select_upcoming("end"),
        adjusting_leases=select_upcoming("adjustment"),
    )


def fetch_excerpt(
    context: MemberContext, statement: Select[Any], schema: type[ItemT], item_count: int
) -> Excerpt[ItemT]:
    rows = context.session.scalars(statement).all()
    items = [schema.model_validate(row) for row in rows[:item_count]]
    return Excerpt(items=items, has_more=len(rows) > item_count)


def get_rentals_today(context: MemberContext) -> RentalsToday | None:
    if not context.has_permission(Permission.RENTALS):
        return None
    statements = build_statements(context.agency_id, context.today)
    totals = context.session.execute(statements.overdue_totals).mappings()
    return RentalsToday(
        overdue_totals=[CurrencyTotal.model_validate(row) for row in totals],
        due_charges=fetch_excerpt(context, statements.due_charges, ChargeSummary, CHARGE_COUNT),
        ending_leases=fetch_excerpt(context, statements.ending_leases, LeaseSummary, LEASE_COUNT),
        adjusting_leases=fetch_excerpt(
            context, statements.adjusting_leases, LeaseSummary, LEASE_COUNT
        ),
    )
