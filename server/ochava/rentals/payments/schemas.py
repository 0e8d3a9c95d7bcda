from datetime import date, datetime

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    CalendarDate,
    Id,
    Name,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
)
from ochava.rentals.charges.schemas import ChargeLineResponse
from ochava.rentals.columns import LeaseSubject
from ochava.rentals.enums import ChargeKind, PaymentMethod
from ochava.rentals.units import Rate


class PaymentCreate(RequestSchema):
    id: Id | None = None
    charge_id: Id
    amount: PositiveAmount = Field(description="In the charge's currency.")
    paid_on: CalendarDate | None = None
    method: PaymentMethod = PaymentMethod.TRANSFER
    waive_interest: bool = False
    exchange_rate: Rate | None = Field(
        default=None, description="Pesos per UF or UI; by default the index value of paidOn."
    )
    settled_amount: PositiveAmount | None = Field(
        default=None, description="The pesos received, when amount was derived from them."
    )


class RefundCreate(RequestSchema):
    lease_id: Id
    amount: PositiveAmount = Field(description="The lease's refundableCredit.")
    paid_on: CalendarDate | None = None
    method: PaymentMethod = PaymentMethod.TRANSFER


class PaymentVoid(RequestSchema):
    reason: Name


class PaymentQuery(PageQuery):
    lease_id: Id | None = None
    charge_id: Id | None = None


class PaymentResponse(ResponseSchema):
    id: str
    charge_id: str
    lease_id: str
    period: str
    receipt_number: int
    paid_on: date
    method: PaymentMethod
    member_id: str | None
    amount: Number
    currency: Currency
    exchange_rate: Number | None
    settled_amount: Number
    settlement_currency: Currency
    interest_amount: Number
    rent_amount: Number
    line_amount: Number
    waived_interest: Number
    balance_after: Number
    voided_at: datetime | None
    void_reason: str | None
    created_at: datetime


class ReceiptResponse(PaymentResponse, LeaseSubject):
    charge_kind: ChargeKind
    tenant_tax_id: str | None
    owner_name: str
    member_name: str | None
    lines: list[ChargeLineResponse] = []
