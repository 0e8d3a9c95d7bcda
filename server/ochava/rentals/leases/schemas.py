from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal

from pydantic import Field

from ochava.clients.schemas import ClientContact
from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Amount,
    CalendarDate,
    Id,
    LongText,
    Number,
    Percentage,
    Phone,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    ShortText,
    make_partial,
)
from ochava.properties.enums import PropertyStatus
from ochava.rentals.columns import LeaseSubject
from ochava.rentals.enums import AdjustmentMethod, IndexFrequency, LeaseStatus
from ochava.rentals.indexes.schemas import IndexName, MissingValue
from ochava.rentals.periods import Period


class LeaseTerms(RequestSchema):
    """The fields that decide the schedule."""

    start: CalendarDate
    end: CalendarDate
    monthly_rent: PositiveAmount
    currency: Currency
    due_day: Annotated[int, Field(ge=1, le=28)]
    adjustment_method: AdjustmentMethod | None = None
    adjust_every_months: Annotated[int, Field(ge=0, le=120)] | None = None
    adjust_pct: Annotated[Decimal, Field(ge=0, le=1_000, decimal_places=6)] | None = None
    index_name: IndexName | None = None
    index_frequency: IndexFrequency | None = None
    index_lag_months: Annotated[int, Field(ge=0, le=12)] = 0
    first_billed_period: Period | None = None


class LeaseFields(LeaseTerms):
    property_id: Id
    tenant_client_id: Id
    owner_client_id: Id | None = Field(default=None, description="Default: the property's owner.")
    commission_pct: Percentage
    daily_late_interest_pct: Annotated[Decimal, Field(ge=0, le=5, decimal_places=6)] = Decimal(0)
    opening_debt: Amount | None = None
    deposit: Amount | None = None
    deposit_currency: Currency | None = None
    guarantor_name: ShortText | None = None
    guarantor_phone: Phone | None = None
    notes: LongText | None = None


class LeaseCreate(LeaseFields):
    id: Id | None = None
    status: Literal["draft", "active"] = "draft"


@make_partial
class LeaseUpdate(LeaseFields):
    pass


class LeaseEnd(RequestSchema):
    ended_on: CalendarDate | None = None
    penalty: Amount | None = None


class DepositRefund(RequestSchema):
    refunded_on: CalendarDate | None = None


class LeaseQuery(PageQuery):
    status: LeaseStatus | None = None
    property_id: Id | None = None
    client_id: Id | None = Field(default=None, description="The tenant or the owner.")
    upcoming: Literal["end", "adjustment"] | None = None
    q: ShortText = ""


class LeaseSummary(LeaseSubject):
    id: str
    property_id: str
    tenant_client_id: str
    owner_client_id: str
    status: LeaseStatus
    start: date
    end: date
    effective_end: date
    monthly_rent: Number
    current_rent: Number
    currency: Currency
    due_day: int
    commission_pct: Number
    adjustment_method: AdjustmentMethod
    adjust_every_months: int | None
    adjust_pct: Number | None
    index_name: str | None
    next_adjustment_on: date | None
    is_renewed: bool
    balance: Number


class InstallmentResponse(ResponseSchema):
    period: str
    starts_on: date
    due_on: date
    rent: Number
    is_adjustment: bool
    is_adjustment_pending: bool


class AdjustmentResponse(ResponseSchema):
    date: date
    period: str
    previous_rent: Number
    rent: Number | None = Field(description="Null while an index value is missing.")


class ScheduleResponse(ResponseSchema):
    installments: list[InstallmentResponse]
    missing_values: list[MissingValue]


class LeaseRecord(LeaseSummary):
    daily_late_interest_pct: Number
    index_frequency: IndexFrequency | None
    index_lag_months: int
    first_billed_period: str
    opening_debt: Number | None
    deposit: Number | None
    deposit_currency: Currency | None
    deposit_refunded_on: date | None
    guarantor_name: str | None
    guarantor_phone: str | None
    notes: str | None
    ended_on: date | None
    created_at: datetime


class LeaseDetail(LeaseRecord):
    tenant: ClientContact
    owner: ClientContact
    property_status: PropertyStatus
    can_relist_property: bool
    overdue_balance: Number
    unbilled_adjustment: Number = Field(description="Negative when it is in the tenant's favour.")
    refundable_credit: Number = Field(description="An index credit that no rent is left to take.")
    final_rent: Number = Field(description="The last period's rent, as far as it is known.")
    has_payments: bool
    advance_period: str | None = Field(description="The period that POST /charges would bill.")
    last_adjustment: AdjustmentResponse | None
    next_adjustment: AdjustmentResponse | None
    missing_values: list[MissingValue]
