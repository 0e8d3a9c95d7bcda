from datetime import date
from decimal import Decimal
from enum import StrEnum

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Amount,
    CalendarDate,
    Id,
    Name,
    Number,
    RequestSchema,
    ResponseSchema,
    make_partial,
)


class AdState(StrEnum):
    # Not finished: it includes the ads that end soon and those that have not started.
    RUNNING = "running"
    ENDING_SOON = "endingSoon"
    FINISHED = "finished"


class AdFields(RequestSchema):
    medium: Name
    start: CalendarDate
    end: CalendarDate | None = None
    cost: Amount = Decimal(0)


class AdCreate(AdFields):
    id: Id | None = None
    property_id: Id
    currency: Currency | None = Field(default=None, description="Defaults to the local currency.")


@make_partial
class AdUpdate(AdFields):
    currency: Currency


class AdStop(RequestSchema):
    stopped_on: CalendarDate | None = Field(default=None, description="Defaults to today.")


class AdQuery(PageQuery):
    property_id: Id | None = None
    state: AdState | None = None


class AdResponse(ResponseSchema):
    id: str
    property_id: str
    property_address: str
    medium: str
    start: date
    end: date | None
    stopped: bool
    cost: Number
    currency: Currency
