from datetime import date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    AS_JSON_NUMBER,
    Amount,
    CalendarDate,
    Id,
    LongText,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    ShortText,
    Timestamp,
    make_partial,
)
from ochava.deals.models import DealStage
from ochava.properties.enums import Operation

# A rental's price is one month's rent, and its commission can be several.
CommissionPercentage = Annotated[Decimal, Field(ge=0, le=600, decimal_places=6), AS_JSON_NUMBER]


class DealTerms(RequestSchema):
    price: PositiveAmount
    currency: Currency
    deposit: Amount | None = None
    deposit_currency: Currency | None = Field(default=None, description="Defaults to currency.")
    deposit_expires_on: CalendarDate | None = None
    buyer_commission_pct: CommissionPercentage = Decimal(0)
    seller_commission_pct: CommissionPercentage = Decimal(0)


class DealFields(DealTerms):
    agent_id: Id | None = None
    notes: LongText | None = None


class DealCreate(DealFields):
    id: Id | None = None
    property_id: Id
    client_id: Id
    at: Timestamp | None = Field(default=None, description="When the offer was made.")


@make_partial
class DealUpdate(DealFields):
    closed_on: CalendarDate


@make_partial
class StageTerms(DealTerms):
    """Terms that were renegotiated with a stage change."""


class DealStageUpdate(StageTerms):
    stage: DealStage
    reason: ShortText | None = Field(default=None, description="Required to cancel.")
    closed_on: CalendarDate | None = Field(default=None, description="Defaults to the day of at.")
    at: Timestamp | None = None


class DealQuery(PageQuery):
    stage: DealStage | None = None
    is_open: bool = Field(default=False, description="True omits closed and cancelled deals.")
    property_id: Id | None = None
    client_id: Id | None = None
    agent_id: Id | None = None


class DealResponse(ResponseSchema):
    id: str
    property_id: str
    property_address: str
    client_id: str
    client_name: str
    agent_id: str | None
    agent_name: str | None
    operation: Operation
    stage: DealStage
    stage_changed_at: datetime
    price: Number
    currency: Currency
    deposit: Number | None
    deposit_currency: Currency | None
    deposit_expires_on: date | None
    buyer_commission_pct: Number
    seller_commission_pct: Number
    commission: Number
    closed_on: date | None
    cancellation_reason: str | None
    notes: str | None
    created_at: datetime


class DealStageChangeResponse(ResponseSchema):
    id: str
    deal_id: str
    previous_stage: DealStage | None
    stage: DealStage
    price: Number
    currency: Currency
    at: datetime
    member_name: str | None


class DealTotal(ResponseSchema):
    stage: DealStage
    currency: Currency
    count: int
    price: Number
    commission: Number
