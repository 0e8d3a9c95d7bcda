import datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from ochava.clients.schemas import ClientContact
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
    ShortText,
)
from ochava.rentals.columns import LeaseSubject
from ochava.rentals.enums import PaymentMethod, SettlementStatus
from ochava.rentals.periods import Period


class DeductionCreate(RequestSchema):
    """Either `concept` and `amount`, or `costId`."""

    id: Id | None = None
    settlement_id: Id
    concept: Name | None = None
    amount: PositiveAmount | None = None
    cost_id: Id | None = None


class DeductionResponse(ResponseSchema):
    id: str
    settlement_id: str
    concept: str
    amount: Number
    cost_id: str | None


class Totals(ResponseSchema):
    currency: Currency
    collected: Number
    commission: Number
    net: Number
    deduction_total: Number
    payout: Number


class SettlementQuery(PageQuery):
    lease_id: Id | None = None
    owner_client_id: Id | None = None
    period: Period | None = None
    status: SettlementStatus | None = None


class SettlementResponse(Totals, LeaseSubject):
    id: str
    lease_id: str
    owner_client_id: str
    period: str
    status: SettlementStatus
    date: datetime.date
    statement_id: str | None
    deductions: list[DeductionResponse] = []


class DraftKey(RequestSchema):
    owner_client_id: Id
    currency: Currency


class StatementCreate(DraftKey):
    expected_payout: Annotated[Decimal, Field(ge=-(10**15), le=10**15)] | None = Field(
        default=None, description="409 if a payment has changed the drafts since they were read."
    )


class StatementPayout(RequestSchema):
    paid_on: CalendarDate | None = None
    method: PaymentMethod = PaymentMethod.TRANSFER


class OwnerQuery(PageQuery):
    q: ShortText = ""


class StatementQuery(OwnerQuery):
    owner_client_id: Id | None = None
    status: Literal["issued", "paid"] | None = None


class DraftSummary(ResponseSchema):
    """The drafts of one owner in one currency."""

    owner_client_id: str
    owner_name: str
    currency: Currency
    settlement_count: int
    payout: Number


class StatementRecord(Totals):
    id: str
    number: int
    owner_client_id: str
    status: SettlementStatus
    issued_on: datetime.date
    paid_on: datetime.date | None
    method: PaymentMethod | None


class StatementSummary(StatementRecord):
    owner_name: str


class StatementContent(Totals):
    owner_client_id: str
    owner: ClientContact
    settlements: list[SettlementResponse]


class StatementDetail(StatementRecord, StatementContent):
    pass
