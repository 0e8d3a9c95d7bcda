from collections.abc import Sequence
from datetime import date
from decimal import Decimal

from ochava.accounts.agencies import increment_counter
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError, FieldError, build_duplicate_id_error
from ochava.core.money import MAX_AMOUNT, round_amount, validate_precision
from ochava.rentals.balances import list_valid_payments, update_charge_totals, update_lease_balance
from ochava.rentals.charges.billing import void_charge
from ochava.rentals.charges.service import validate_is_not_void
from ochava.rentals.enums import ChargeKind
from ochava.rentals.indexes.series import find_unit_value
from ochava.rentals.ledger import compute_payable_amount
from ochava.rentals.models import Charge, Payment
from ochava.rentals.payments.schemas import PaymentCreate
from ochava.rentals.periods import resolve_past_date
from ochava.rentals.settlements.drafts import reconcile_period
from ochava.rentals.sync import sync_lease
from ochava.rentals.units import PESOS_BY_UNIT, get_settlement_currency


def resolve_exchange_rate(
    context: AgencyContext, charge: Charge, rate: Decimal | None, paid_on: date
) -> Decimal | None:
    if charge.currency not in PESOS_BY_UNIT:
        if rate is not None:
            raise FieldError(
                "exchangeRate", code="invalid", message="Only a lease in UF or UI takes a rate."
            )
        return None
    rate = rate or find_unit_value(context, charge.currency, paid_on)
    if rate is None:
        raise FieldError(
            "exchangeRate",
            code="required",
            message=f"There is no {charge.currency} value for {paid_on}.",
        )
    return rate


def resolve_settled_amount(charge: Charge, body: PaymentCreate, rate: Decimal) -> Decimal:
    """UF has four decimals, so `amount` times `rate` can miss the pesos received by a few."""
    currency = get_settlement_currency(charge.currency)
    converted_amount = round_amount(body.amount * rate, currency)
    if body.settled_amount is None or body.settled_amount == converted_amount:
        return converted_amount
    validate_precision(body.settled_amount, currency, field="settledAmount")
    if round_amount(body.settled_amount / rate, charge.currency) != body.amount:
        raise FieldError(
            "settledAmount", code="invalid", message=f"settledAmount is not amount at {rate:f}."
        )
    return body.settled_amount


def build_payment(context: AgencyContext, charge: Charge, body: PaymentCreate) -> Payment:
    validate_precision(body.amount, charge.currency, field="amount")
    paid_on = resolve_past_date(body.paid_on, context.today, field="paidOn")
    rate = resolve_exchange_rate(context, charge, body.exchange_rate, paid_on)
    settled_amount = resolve_settled_amount(charge, body, rate or Decimal(1))
    if settled_amount > MAX_AMOUNT:
        raise FieldError(
            "exchangeRate", code="too_large", message=f"The payment would exceed {MAX_AMOUNT}."
        )
    return Payment(
        id=body.id,
        charge_id=charge.id,
        lease_id=charge.lease_id,
        period=charge.period,
        paid_on=paid_on,
        method=body.method,
        member_id=context.member_id,
        amount=body.amount,
        currency=charge.currency,
        exchange_rate=rate,
        settled_amount=settled_amount,
        settlement_currency=get_settlement_currency(charge.currency),
        waive_interest=body.waive_interest,
    )


def create_payment(context: AgencyContext, body: PaymentCreate) -> Payment:
    charge = context.get_reference(Charge, body.charge_id, field="chargeId")
    if body.id and context.find(Payment, body.id):
        # Checked first, or a repeated full payment would be reported as an overpayment.
        raise build_duplicate_id_error()
    validate_is_not_void(charge)
    payment = build_payment(context, charge, body)
    payments = list_valid_payments(context, charge)
    payable_amount = compute_payable_amount(
        charge, payments, payment.paid_on, waive_interest=payment.waive_interest
    )
    if payment.amount > payable_amount:
        raise FieldError(
            "amount",
            code="amount_above_balance",
            message=f"amount exceeds the balance of {payable_amount:f} on {payment.paid_on}.",
        )
    return record_payment(context, charge, payment, payments)


def record_payment(
    context: AgencyContext, charge: Charge, payment: Payment, payments: Sequence[Payment]
) -> Payment:
    """Number `payment` and apply it to `charge`, whose other valid payments are `payments`."""
    payment.receipt_number = increment_counter(context, Agency.last_receipt_number)
    allocation = update_charge_totals(charge, [*payments, payment]).allocations[payment]
    payment.interest_amount = allocation.interest
    payment.rent_amount = allocation.rent
    payment.line_amount = allocation.lines
    payment.waived_interest = allocation.waived_interest
    payment.balance_after = charge.balance
    context.add(payment)
    update_lease_balance(context, charge.lease)
    reconcile_period(context, charge.lease, charge.period)
    return payment


def void_payment(context: AgencyContext, payment: Payment, reason: str) -> None:
    if payment.voided_at:
        raise ConflictError(code="payment_already_void", message="The payment is already void.")
    payment.voided_at = context.now
    payment.void_reason = reason
    payment.voided_by_member_id = context.member_id
    charge = payment.charge
    if charge.kind == ChargeKind.REFUND:
        void_charge(context, charge)
    else:
        update_charge_totals(charge, list_valid_payments(context, charge))
    reconcile_period(context, charge.lease, charge.period)
    # A charge past the lease's end was kept only because of this payment.
    sync_lease(context, charge.lease)
