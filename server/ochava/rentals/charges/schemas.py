from datetime import date
from typing import Literal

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
    ShortText,
)
from ochava.rentals.columns import LeaseSubject
from ochava.rentals.enums import ChargeKind, ChargeLineKind, ChargeStatus, LeaseStatus
from ochava.rentals.models import ZERO
from ochava.rentals.periods import Period


class ChargeQuery(PageQuery):
    lease_id: Id | None = None
    period: Period | None = None
    status: ChargeStatus | None = Field(default=None, description="Void charges only on request.")
    is_due: bool = Field(default=False, description="Only unpaid charges due today or earlier.")


class ChargeCreate(RequestSchema):
    lease_id: Id


class ChargeLineCreate(RequestSchema):
    id: Id | None = None
    charge_id: Id
    kind: ChargeLineKind = ChargeLineKind.OTHER
    concept: Name | None = None
    amount: PositiveAmount


class ChargeLineResponse(ResponseSchema):
    id: str
    charge_id: str
    kind: ChargeLineKind
    concept: str | None
    amount: Number


class ChargeCompact(ResponseSchema):
    id: str
    lease_id: str
    kind: ChargeKind
    period: str
    due_on: date
    status: ChargeStatus
    balance: Number = Field(description="Without the interest accrued since the last payment.")


class ChargeSummary(ChargeCompact, LeaseSubject):
    currency: Currency
    amount: Number
    paid: Number
    rent: Number
    carried_adjustment: Number
    interest: Number
    line_total: Number
    daily_late_interest_pct: Number
    is_adjustment_pending: bool
    adjustment_difference: Number | None
    tenant_phones: list[str]


class ChargeDetail(ChargeSummary):
    lines: list[ChargeLineResponse] = []


class QuoteQuery(RequestSchema):
    paid_on: CalendarDate | None = None


class QuoteResponse(ResponseSchema):
    """What a payment on `paidOn` would have to cover."""

    paid_on: date
    rent: Number
    interest: Number
    late_day_count: int
    line_total: Number
    balance: Number = Field(description="Less than the sum when later payments cover a part.")
    balance_without_interest: Number
    exchange_rate: Number | None = Field(description="The agency's UF or UI value for that day.")


class PeriodQuery(RequestSchema):
    period: Period | None = None


class CurrencyTotals(ResponseSchema):
    currency: Currency
    amount: Number
    collected: Number
    outstanding: Number


class MonthSummary(ResponseSchema):
    period: str
    totals: list[CurrencyTotals]
    paid_count: int
    partial_count: int
    overdue_count: int
    pending_count: int


class GridQuery(PageQuery):
    period: Period | None = Field(default=None, description="The last of the four months.")
    status: Literal["paid", "partial", "overdue", "pending"] | None = None
    has_overdue_balance: bool = False
    q: ShortText = ""


class GridRow(LeaseSubject):
    id: str = Field(description="The lease's id.")
    status: LeaseStatus
    start: date
    currency: Currency
    balance: Number
    daily_late_interest_pct: Number
    index_name: str | None
    next_adjustment_on: date | None
    overdue_balance: Number = ZERO
    charges: list[ChargeCompact] = Field(
        default=[], description="Those of the four months and every unpaid one, oldest first."
    )
