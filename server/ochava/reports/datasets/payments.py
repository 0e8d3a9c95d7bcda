"""One row per payment, in the currency in which it was received."""

from dataclasses import replace

from ochava.core.permissions import Permission
from ochava.rentals.enums import PaymentMethod
from ochava.rentals.models import Lease, Payment
from ochava.reports.datasets.lookups import (
    define_client,
    define_member,
    define_property,
    select_related,
)
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import Dataset
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_choice,
    define_count,
    define_sum,
    define_text,
    get_stored_value,
)

DATE = DateBasis("paymentDate", Payment.paid_on)
COUNT = define_count("payments")
DATASET = Dataset(
    Payment.__table__,
    Permission.RENTALS,
    DATE,
    COUNT,
    where=[Payment.voided_at.is_(None)],
    currency=Payment.settlement_currency,
    record=("lease", Payment.lease_id),
)
VOIDED = replace(DATASET, where=[Payment.voided_at.is_not(None)])
# Interest is in the lease's unit, which for UF and UI differs from the money received.
WITH_INTEREST = replace(
    DATASET,
    where=[
        *DATASET.where,
        get_stored_value(Payment.interest_amount) + get_stored_value(Payment.waived_interest) > 0,
    ],
    currency=Payment.currency,
)

PROPERTY = define_property(select_related(Lease.property_id, Payment.lease_id))
TENANT = define_client(select_related(Lease.tenant_client_id, Payment.lease_id), "tenant")
RECEIPT = Field("receipt", ColumnType.NUMBER, Payment.receipt_number)
METHOD = define_choice("paymentMethod", Payment.method, PaymentMethod)
MEMBER = define_member(Payment.member_id, "recordedBy")
VOID_REASON = define_text("reason", Payment.void_reason)

AMOUNT = define_sum("amount", Payment.settled_amount)
COLLECTED = replace(AMOUNT, key="collected")
CASH = define_sum("cash", Payment.settled_amount, Payment.method == PaymentMethod.CASH)
INTEREST = define_sum("lateInterest", Payment.interest_amount)
WAIVED_INTEREST = define_sum("waivedInterest", Payment.waived_interest)
