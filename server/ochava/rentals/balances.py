"""Keeps the stored totals of charges and leases equal to what their payments add up to."""

from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from sqlalchemy import func

from ochava.core.context import AgencyContext
from ochava.core.money import round_amount
from ochava.rentals.ledger import Allocation, Ledger, build_ledger
from ochava.rentals.models import IS_UNPAID, ZERO, Charge, Lease, Payment


def list_valid_payments(context: AgencyContext, charge: Charge) -> Sequence[Payment]:
    if not charge.paid:
        return []
    statement = context.select(Payment).where(
        Payment.charge_id == charge.id, Payment.voided_at.is_(None)
    )
    return context.session.scalars(statement.order_by(Payment.receipt_number)).all()


def compute_commission_base(payment: Payment, allocation: Allocation) -> Decimal:
    if allocation.lines == payment.amount:
        return ZERO
    reimbursed = allocation.lines * (payment.exchange_rate or 1)
    return payment.settled_amount - round_amount(reimbursed, payment.settlement_currency)


def update_charge_totals(charge: Charge, payments: Sequence[Payment]) -> Ledger:
    ledger = build_ledger(charge, payments)
    charge.interest = ledger.charged_interest
    charge.amount = charge.rent + charge.carried_adjustment + charge.interest + charge.line_total
    charge.paid = sum((payment.amount for payment in payments), ZERO)
    charge.balance = ZERO if charge.voided_at else ledger.balance
    charge.collected = charge.commission_base = ZERO
    for payment in payments:
        charge.collected += payment.settled_amount
        charge.commission_base += compute_commission_base(payment, ledger.allocations[payment])
    return ledger


def update_lease_balance(context: AgencyContext, lease: Lease) -> None:
    statement = (
        context.select(Charge)
        .with_only_columns(func.sum(Charge.balance), func.min(Charge.due_on))
        .where(Charge.lease_id == lease.id, IS_UNPAID)
    )
    balance, oldest_due_on = context.session.execute(statement).one()
    lease.balance = balance or ZERO
    lease.oldest_unpaid_due_on = oldest_due_on or date.max
