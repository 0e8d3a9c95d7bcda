"""The report leaves the agency, so it has no names of clients, no notes and no costs."""

from datetime import date, datetime

from pydantic import ConfigDict, Field

from ochava.agenda.models import VisitOutcome
from ochava.core.money import Currency
from ochava.core.schemas import CalendarDate, Number, RequestSchema, ResponseSchema


class OwnerReportQuery(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    from_date: CalendarDate | None = Field(default=None, alias="from")


class CallResultCount(ResponseSchema):
    result: str
    call_count: int


class ReportedVisit(ResponseSchema):
    start: datetime
    outcome: VisitOutcome | None
    feedback: str | None


class ReportedAd(ResponseSchema):
    medium: str
    start: date
    end: date | None


class ReportedSignboard(ResponseSchema):
    placed_at: datetime
    removed_at: datetime | None


class ReportedPriceChange(ResponseSchema):
    at: datetime
    previous_price: Number | None
    previous_currency: Currency | None
    price: Number | None
    currency: Currency | None


class OwnerReport(ResponseSchema):
    """Each list holds the latest rows, as many as fit on one page; each count covers them all."""

    from_date: date = Field(serialization_alias="from")
    to_date: date = Field(serialization_alias="to")
    call_count: int
    call_results: list[CallResultCount]
    visit_count: int
    visits: list[ReportedVisit]
    sheet_count: int
    ad_count: int
    ads: list[ReportedAd]
    signboard_count: int
    signboards: list[ReportedSignboard]
    price_change_count: int
    price_changes: list[ReportedPriceChange]
