import datetime

from pydantic import Field

from ochava.core.date_ranges import DateRangeQuery
from ochava.core.money import Currency
from ochava.core.schemas import (
    CalendarDate,
    Id,
    LongText,
    Name,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    make_partial,
)
from ochava.core.totals import CurrencyTotal


class ExpenseFields(RequestSchema):
    category: Name
    amount: PositiveAmount
    currency: Currency
    note: LongText | None = None


class ExpenseCreate(ExpenseFields):
    id: Id | None = None
    date: CalendarDate | None = Field(default=None, description="Defaults to today.")


@make_partial
class ExpenseUpdate(ExpenseFields):
    date: CalendarDate


class ExpenseQuery(DateRangeQuery):
    category: Name | None = None
    currency: Currency | None = None


class ExpenseResponse(ResponseSchema):
    id: str
    category: str
    amount: Number
    currency: Currency
    date: datetime.date
    note: str | None


class CategoryTotal(CurrencyTotal):
    category: str
