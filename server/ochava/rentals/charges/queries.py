from datetime import date, datetime
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import Bundle

from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.core.errors import build_not_found_error
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.rentals.balances import list_valid_payments
from ochava.rentals.charges.schemas import (
    ChargeDetail,
    ChargeLineResponse,
    ChargeQuery,
    ChargeSummary,
    QuoteResponse,
)
from ochava.rentals.charges.status import build_status_expression
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, build_bundle, select_client_column
from ochava.rentals.enums import ChargeStatus
from ochava.rentals.indexes.series import find_unit_value
from ochava.rentals.ledger import build_ledger_on, compute_payable_amount
from ochava.rentals.models import IS_UNPAID, Charge, ChargeLine, Lease

TENANT_PHONES = select_client_column(Client.phones, Lease.tenant_client_id).label("tenant_phones")
UNPAID_STATUSES = (ChargeStatus.OVERDUE, ChargeStatus.PARTIAL, ChargeStatus.PENDING)


@lru_cache(maxsize=4)
def build_summary_bundle(today: date) -> Bundle[Any]:
    status = build_status_expression(today).label("status")
    return build_bundle(ChargeSummary, Charge, status, TENANT_PHONES, *LEASE_SUBJECT_COLUMNS)


def select_charge_summaries(agency_id: str, today: date) -> Select[Any]:
    # SQLite omits an outer join whose columns are unused, as they are when a list is counted.
    return (
        select(build_summary_bundle(today))
        .outerjoin_from(Charge, Lease, Lease.id == Charge.lease_id)
        .where(Charge.agency_id == agency_id)
    )


def build_status_filter(status: str | None, today: date) -> ColumnElement[bool]:
    return build_status_expression(today) == status if status else Charge.voided_at.is_(None)


def list_charges(context: AgencyContext, query: ChargeQuery) -> Page[ChargeSummary]:
    """Return the latest charges first."""
    statement = select_charge_summaries(context.agency_id, context.today).where(
        build_status_filter(query.status, context.today),
        *build_equality_filters({Charge.lease_id: query.lease_id, Charge.period: query.period}),
    )
    is_unpaid = query.is_due or query.status in UNPAID_STATUSES
    if is_unpaid:
        statement = statement.where(IS_UNPAID)
    if query.is_due:
        statement = statement.where(Charge.due_on <= context.today)
    return paginate(
        context.session,
        statement,
        query,
        schema=ChargeSummary,
        order_by=[Charge.due_on if is_unpaid else Charge.period, Charge.row_id],
    )


def list_charge_lines(
    context: AgencyContext, charge_id: str, *, before: datetime | None = None
) -> list[ChargeLineResponse]:
    statement = context.select(ChargeLine).where(ChargeLine.charge_id == charge_id)
    if before:
        statement = statement.where(ChargeLine.created_at <= before)
    lines = context.session.scalars(statement.order_by(ChargeLine.row_id))
    return [ChargeLineResponse.model_validate(line) for line in lines]


def get_charge_detail(context: AgencyContext, charge_id: str) -> ChargeDetail:
    row = context.session.scalar(
        select_charge_summaries(context.agency_id, context.today).where(Charge.id == charge_id)
    )
    if row is None:
        raise build_not_found_error("Charge")
    detail = ChargeDetail.model_validate(row)
    if detail.line_total:
        detail.lines = list_charge_lines(context, charge_id)
    return detail


def get_quote(context: AgencyContext, charge: Charge, paid_on: date) -> QuoteResponse:
    payments = list_valid_payments(context, charge)
    ledger = build_ledger_on(charge, payments, paid_on)
    return QuoteResponse(
        paid_on=paid_on,
        rent=ledger.unpaid_rent,
        interest=ledger.unpaid_interest,
        late_day_count=ledger.late_day_count,
        line_total=ledger.unpaid_lines,
        balance=compute_payable_amount(charge, payments, paid_on, waive_interest=False),
        balance_without_interest=compute_payable_amount(
            charge, payments, paid_on, waive_interest=True
        ),
        exchange_rate=find_unit_value(context, charge.currency, paid_on),
    )
