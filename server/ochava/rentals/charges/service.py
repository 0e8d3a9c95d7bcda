from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError, FieldError
from ochava.core.money import MAX_AMOUNT, validate_precision
from ochava.core.pagination import count_rows
from ochava.rentals.balances import list_valid_payments, update_charge_totals, update_lease_balance
from ochava.rentals.charges import billing
from ochava.rentals.charges.schemas import ChargeLineCreate
from ochava.rentals.enums import ChargeKind, LeaseStatus
from ochava.rentals.indexes.series import load_schedule
from ochava.rentals.models import Charge, ChargeLine, Lease
from ochava.rentals.periods import format_period, shift_period
from ochava.rentals.schedule import Installment, filter_billable
from ochava.rentals.sync import sync_lease

MAX_LINE_COUNT = 30


def find_advance_period(
    context: AgencyContext, lease: Lease, schedule: list[Installment], charges: list[Charge]
) -> str | None:
    """Return the period that can be billed early: next month's, or the first of a future lease."""
    unbilled = billing.list_unbilled(filter_billable(lease, schedule), charges)
    last_period = max(shift_period(format_period(context.today), 1), lease.first_billed_period)
    if lease.status == LeaseStatus.ACTIVE and unbilled and unbilled[0].period <= last_period:
        return unbilled[0].period
    return None


def create_next_charge(context: AgencyContext, lease: Lease) -> Charge:
    charges = billing.list_lease_charges(context, lease)
    period = find_advance_period(context, lease, load_schedule(context, lease), charges)
    if period is None:
        raise ConflictError(
            code="no_next_charge", message="The lease has no unbilled period up to next month."
        )
    sync_lease(context, lease, through_period=max(period, format_period(context.today)))
    return next(
        charge
        for charge in billing.list_lease_charges(context, lease)
        if charge.kind == ChargeKind.RENT and charge.period == period
    )


def validate_is_not_void(charge: Charge) -> None:
    if charge.voided_at:
        raise ConflictError(code="charge_void", message="The charge is void.")


def create_line(context: AgencyContext, body: ChargeLineCreate) -> ChargeLine:
    charge = context.get_reference(Charge, body.charge_id, field="chargeId")
    validate_is_not_void(charge)
    if charge.kind == ChargeKind.REFUND:
        raise FieldError("chargeId", code="invalid", message="A refund takes no lines.")
    validate_precision(body.amount, charge.currency, field="amount")
    if charge.amount + body.amount > MAX_AMOUNT:
        raise FieldError(
            "amount", code="too_large", message=f"The charge would exceed {MAX_AMOUNT}."
        )
    lines = context.select(ChargeLine).where(ChargeLine.charge_id == charge.id)
    if count_rows(context.session, lines, limit=MAX_LINE_COUNT) == MAX_LINE_COUNT:
        raise ConflictError(
            code="too_many_charge_lines", message=f"A charge has at most {MAX_LINE_COUNT} lines."
        )
    line = context.add(ChargeLine(**body.model_dump()))
    charge.line_total += line.amount
    update_charge_totals(charge, list_valid_payments(context, charge))
    sync_lease(context, charge.lease)
    return line


def delete_line(context: AgencyContext, line: ChargeLine) -> None:
    charge = context.get(Charge, line.charge_id)
    charge.line_total -= line.amount
    if update_charge_totals(charge, list_valid_payments(context, charge)).unpaid_lines < 0:
        raise ConflictError(code="charge_line_paid", message="A payment covers the line.")
    context.delete(line)
    update_lease_balance(context, charge.lease)
