"""Keeps each draft equal to what was collected, less what has been issued."""

from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import func, select, union_all

from ochava.core.context import AgencyContext
from ochava.core.money import Currency, round_amount
from ochava.rentals.enums import SettlementStatus
from ochava.rentals.models import ZERO, Charge, Lease
from ochava.rentals.settlements.models import Settlement
from ochava.rentals.units import get_settlement_currency


def update_payout(context: AgencyContext, draft: Settlement) -> None:
    """Recompute the totals of `draft`, and delete it when nothing is left on it."""
    draft.net = draft.collected - draft.commission
    draft.payout = draft.net - draft.deduction_total
    draft.date = context.today
    if not (draft.collected or draft.commission or draft.deduction_total):
        context.delete(draft)


def compute_unissued(
    charges: Sequence[Charge], settlements: Sequence[Settlement], currency: Currency
) -> tuple[Decimal, Decimal]:
    """Return the collected amount and the commission that no statement holds yet.

    The commission is rounded on the period's total, so a void returns exactly what was charged.
    """
    collected = sum((charge.collected for charge in charges), ZERO)
    commission = round_amount(
        sum((charge.commission_base * charge.commission_pct / 100 for charge in charges), ZERO),
        currency,
    )
    for settlement in settlements:
        if settlement.statement_id:
            collected -= settlement.collected
            commission -= settlement.commission
    return collected, commission


def reconcile_period(context: AgencyContext, lease: Lease, period: str) -> None:
    session = context.session
    charges = session.scalars(
        context.select(Charge).where(Charge.lease_id == lease.id, Charge.period == period)
    ).all()
    settlements = session.scalars(
        context.select(Settlement).where(
            Settlement.lease_id == lease.id, Settlement.period == period
        )
    ).all()
    currency = get_settlement_currency(lease.currency)
    owner_ids = {charge.owner_client_id for charge in charges}
    for owner_id in owner_ids | {item.owner_client_id for item in settlements}:
        owner_charges = [charge for charge in charges if charge.owner_client_id == owner_id]
        owner_settlements = [item for item in settlements if item.owner_client_id == owner_id]
        collected, commission = compute_unissued(owner_charges, owner_settlements, currency)
        draft = next((item for item in owner_settlements if item.statement_id is None), None)
        if draft is None and (collected or commission):
            draft = Settlement(
                agency_id=context.agency_id,
                created_at=context.now,
                lease_id=lease.id,
                owner_client_id=owner_id,
                period=period,
                currency=currency,
                status=SettlementStatus.DRAFT,
                deduction_total=ZERO,
            )
            session.add(draft)
        if draft and (draft.collected, draft.commission) != (collected, commission):
            draft.collected, draft.commission = collected, commission
            update_payout(context, draft)


def reconcile_lease(context: AgencyContext, lease: Lease) -> None:
    periods = context.select(Charge).where(Charge.lease_id == lease.id)
    for period in set(context.session.scalars(periods.with_only_columns(Charge.period))):
        reconcile_period(context, lease, period)


def list_unreconciled_lease_ids(context: AgencyContext) -> Sequence[str]:
    amounts = union_all(
        select(Charge.lease_id, Charge.period, Charge.collected).where(
            Charge.agency_id == context.agency_id
        ),
        select(Settlement.lease_id, Settlement.period, -Settlement.collected).where(
            Settlement.agency_id == context.agency_id
        ),
    ).subquery()
    statement = (
        select(amounts.c.lease_id)
        .distinct()
        .group_by(amounts.c.lease_id, amounts.c.period)
        .having(func.sum(amounts.c.collected) != 0)
    )
    return context.session.scalars(statement).all()
