import datetime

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
    make_partial,
)


class CostFields(RequestSchema):
    concept: Name
    amount: PositiveAmount
    currency: Currency


class CostCreate(CostFields):
    id: Id | None = None
    property_id: Id
    date: CalendarDate | None = Field(default=None, description="Defaults to today.")


@make_partial
class CostUpdate(CostFields):
    date: CalendarDate


class CostQuery(PageQuery):
    property_id: Id | None = None


class CostResponse(ResponseSchema):
    id: str
    property_id: str
    property_address: str
    concept: str
    amount: Number
    currency: Currency
    date: datetime.date
