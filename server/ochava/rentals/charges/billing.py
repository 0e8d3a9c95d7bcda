"""Creates, reprices and voids the charges of one lease."""

from datetime import date
from decimal import Decimal

from ochava.core.context import AgencyContext
from ochava.core.models import generate_id
from ochava.rentals.balances import update_charge_totals
from ochava.rentals.enums import ChargeKind
from ochava.rentals.models import ZERO, Charge, Lease
from ochava.rentals.periods import format_period, get_period_day, shift_period
from ochava.rentals.schedule import Installment, get_index_date

INTEREST_FREE_KINDS = (ChargeKind.OPENING_DEBT, ChargeKind.PENALTY, ChargeKind.REFUND)


def list_lease_charges(context: AgencyContext, lease: Lease) -> list[Charge]:
    """Return the charges that are not void, oldest first."""
    statement = context.select(Charge).where(
        Charge.lease_id == lease.id, Charge.voided_at.is_(None)
    )
    return list(context.session.scalars(statement.order_by(Charge.period, Charge.row_id)))


def copy_terms(charge: Charge, lease: Lease) -> None:
    charge.currency = lease.currency
    charge.owner_client_id = lease.owner_client_id
    charge.commission_pct = lease.commission_pct
    is_interest_free = charge.kind in INTEREST_FREE_KINDS
    charge.daily_late_interest_pct = ZERO if is_interest_free else lease.daily_late_interest_pct


def copy_price(charge: Charge, lease: Lease, installment: Installment) -> None:
    is_indexed = installment.adjustment_index_date is not None
    charge.rent = installment.rent
    charge.carried_adjustment = ZERO
    charge.index_name = lease.index_name if is_indexed else None
    charge.initial_rent = lease.monthly_rent if is_indexed else None
    charge.base_index_date = get_index_date(lease, lease.start) if is_indexed else None
    charge.adjustment_index_date = installment.adjustment_index_date
    charge.is_adjustment_pending = installment.is_adjustment_pending
    charge.adjustment_difference = None


def create_charge(
    context: AgencyContext, lease: Lease, kind: ChargeKind, *, due_on: date, rent: Decimal
) -> Charge:
    """Add the charge without flushing, so that a lease's charges are inserted together."""
    charge = Charge(
        id=generate_id(),
        agency_id=context.agency_id,
        created_at=context.now,
        lease_id=lease.id,
        kind=kind,
        period=format_period(due_on),
        due_on=due_on,
        rent=rent,
        carried_adjustment=ZERO,
        line_total=ZERO,
    )
    copy_terms(charge, lease)
    update_charge_totals(charge, [])
    context.session.add(charge)
    return charge


def create_rent_charge(context: AgencyContext, lease: Lease, installment: Installment) -> Charge:
    charge = create_charge(
        context, lease, ChargeKind.RENT, due_on=installment.due_on, rent=installment.rent
    )
    copy_price(charge, lease, installment)
    return charge


def void_charge(context: AgencyContext, charge: Charge) -> None:
    charge.voided_at = context.now
    charge.is_adjustment_pending = False
    update_charge_totals(charge, [])


def list_unbilled(installments: list[Installment], charges: list[Charge]) -> list[Installment]:
    billed_periods = {charge.period for charge in charges if charge.kind == ChargeKind.RENT}
    return [item for item in installments if item.period not in billed_periods]


def void_unscheduled_charges(
    context: AgencyContext, installments: list[Installment], charges: list[Charge]
) -> None:
    periods = {item.period for item in installments}
    for charge in charges:
        if charge.kind == ChargeKind.RENT and charge.period not in periods and not charge.paid:
            void_charge(context, charge)


def bill_opening_debt(context: AgencyContext, lease: Lease, charges: list[Charge]) -> None:
    """Keep one charge for the opening debt, in the month before the first billed one."""
    due_on = get_period_day(shift_period(lease.first_billed_period, -1), lease.due_day)
    charge = next((item for item in charges if item.kind == ChargeKind.OPENING_DEBT), None)
    if charge:
        if charge.paid or (charge.rent, charge.due_on) == (lease.opening_debt, due_on):
            return
        void_charge(context, charge)
    if lease.opening_debt:
        charges.append(
            create_charge(
                context, lease, ChargeKind.OPENING_DEBT, due_on=due_on, rent=lease.opening_debt
            )
        )


def apply_edited_terms(
    lease: Lease, installments: list[Installment], charges: list[Charge], *, reprice: bool
) -> None:
    """Bring the charges that have no payment in line with an edited lease."""
    installments_by_period = {item.period: item for item in installments}
    for charge in charges:
        if charge.paid:
            continue
        copy_terms(charge, lease)
        installment = installments_by_period.get(charge.period)
        if charge.kind == ChargeKind.RENT and installment:
            charge.due_on = installment.due_on
            if reprice:
                copy_price(charge, lease, installment)
