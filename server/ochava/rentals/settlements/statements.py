"""Issues an owner's drafts as one statement, and records its payout."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import ColumnElement, update

from ochava.accounts.agencies import increment_counter
from ochava.accounts.models import Agency
from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.core.money import Currency
from ochava.rentals.enums import SettlementStatus
from ochava.rentals.models import ZERO
from ochava.rentals.periods import resolve_past_date
from ochava.rentals.settlements.deductions import validate_is_draft
from ochava.rentals.settlements.models import Settlement, Statement
from ochava.rentals.settlements.schemas import StatementCreate, StatementPayout

TOTAL_FIELDS = ("collected", "commission", "net", "deduction_total", "payout")


def sum_totals(settlements: Sequence[object]) -> dict[str, Decimal]:
    return {name: sum((getattr(item, name) for item in settlements), ZERO) for name in TOTAL_FIELDS}


def build_draft_filter(owner_id: str, currency: Currency) -> ColumnElement[bool]:
    return (
        (Settlement.owner_client_id == owner_id)
        & (Settlement.currency == currency)
        & Settlement.statement_id.is_(None)
    )


def list_drafts(context: AgencyContext, owner_id: str, currency: Currency) -> Sequence[Settlement]:
    statement = context.select(Settlement).where(build_draft_filter(owner_id, currency))
    return context.session.scalars(statement).all()


def issue_drafts(context: AgencyContext, drafts: Sequence[Settlement]) -> Statement:
    totals = sum_totals(drafts)
    if totals["payout"] < 0:
        raise ConflictError(
            code="negative_payout", message="A negative payout is offset in a later statement."
        )
    statement = context.add(
        Statement(
            number=increment_counter(context, Agency.last_statement_number),
            owner_client_id=drafts[0].owner_client_id,
            currency=drafts[0].currency,
            status=SettlementStatus.ISSUED,
            issued_on=context.today,
            member_id=context.member_id,
            **totals,
        )
    )
    for draft in drafts:
        draft.statement_id = statement.id
        draft.status = SettlementStatus.ISSUED
        draft.date = context.today
    return statement


def issue_owner_drafts(context: AgencyContext, body: StatementCreate) -> Statement:
    context.validate_reference(Client, body.owner_client_id, field="ownerClientId")
    drafts = list_drafts(context, body.owner_client_id, body.currency)
    if not drafts:
        raise ConflictError(code="no_drafts", message="The owner has no draft in that currency.")
    payout = sum_totals(drafts)["payout"]
    if body.expected_payout not in (None, payout):
        raise ConflictError(code="drafts_changed", message=f"The payout is now {payout:f}.")
    return issue_drafts(context, drafts)


def issue_settlement(context: AgencyContext, settlement: Settlement) -> None:
    """Issue one draft, together with the negative drafts that its owner must offset."""
    validate_is_draft(settlement)
    drafts = list_drafts(context, settlement.owner_client_id, settlement.currency)
    issue_drafts(context, [draft for draft in drafts if draft is settlement or draft.payout < 0])


def record_payout(context: AgencyContext, statement: Statement, body: StatementPayout) -> None:
    if statement.paid_on:
        raise ConflictError(code="statement_paid", message="The statement is already paid out.")
    statement.paid_on = resolve_past_date(body.paid_on, context.today, field="paidOn")
    statement.method = body.method
    statement.status = SettlementStatus.PAID
    context.session.execute(
        update(Settlement)
        .where(Settlement.agency_id == context.agency_id, Settlement.statement_id == statement.id)
        .values(status=SettlementStatus.PAID)
    )
