"""Returns an index credit to the tenant, as a negative payment that the owner's draft offsets."""

from decimal import Decimal

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.rentals.charges import billing
from ochava.rentals.charges.differences import compute_unbilled_difference
from ochava.rentals.enums import ChargeKind
from ochava.rentals.indexes.series import load_schedule
from ochava.rentals.models import ZERO, Charge, Lease, Payment
from ochava.rentals.payments.schemas import RefundCreate
from ochava.rentals.payments.service import record_payment
from ochava.rentals.periods import resolve_past_date
from ochava.rentals.schedule import Installment, filter_billable


def compute_refundable_credit(
    lease: Lease, schedule: list[Installment], charges: list[Charge]
) -> Decimal:
    """Zero while a rent is left to bill, because that rent takes the credit."""
    if billing.list_unbilled(filter_billable(lease, schedule), charges):
        return ZERO
    return max(ZERO, -compute_unbilled_difference(charges))


def create_refund(context: AgencyContext, body: RefundCreate) -> Payment:
    lease = context.get_reference(Lease, body.lease_id, field="leaseId")
    paid_on = resolve_past_date(body.paid_on, context.today, field="paidOn")
    charges = billing.list_lease_charges(context, lease)
    credit = compute_refundable_credit(lease, load_schedule(context, lease), charges)
    if body.amount != credit:
        raise ConflictError(code="credit_changed", message=f"The credit is now {credit:f}.")

    charge = billing.create_charge(context, lease, ChargeKind.REFUND, due_on=paid_on, rent=ZERO)
    charge.carried_adjustment = -credit
    context.session.flush()
    payment = Payment(
        charge_id=charge.id,
        lease_id=lease.id,
        period=charge.period,
        paid_on=paid_on,
        method=body.method,
        member_id=context.member_id,
        amount=-credit,
        currency=lease.currency,
        settled_amount=-credit,
        settlement_currency=lease.currency,
        waive_interest=False,
    )
    return record_payment(context, charge, payment, [])
