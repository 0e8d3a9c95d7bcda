from enum import StrEnum

from pydantic import Field

from ochava.calls.models import CallDirection
from ochava.core.date_ranges import DateRangeQuery
from ochava.core.money import Currency
from ochava.core.schemas import Id, Name, ResponseSchema
from ochava.properties.enums import Operation, PropertyType
from ochava.reports.definitions import Filter, RangePreset
from ochava.reports.fields import ColumnType

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 5_000

Row = dict[str, str | int | float | None]


class Area(StrEnum):
    STOCK = "stock"
    CLIENTS = "clients"
    SALES = "sales"
    RENTALS = "rentals"
    CALLS = "calls"
    SIGNBOARDS = "signboards"
    ADVERTISING = "advertising"
    EXPENSES = "expenses"


class ReportQuery(DateRangeQuery):
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)
    # A text value is part of the cursor.
    cursor: str | None = Field(default=None, max_length=8_000)
    operation: Operation | None = None
    type: PropertyType | None = None
    zone: Name | None = None
    agent_id: Id | None = None
    direction: CallDirection | None = None
    category: Name | None = None
    currency: Currency | None = None


class GroupQuery(ReportQuery):
    group: str = Field(default="", max_length=8_000, description="The `group` of a row.")


class ReportColumn(ResponseSchema):
    key: str
    type: ColumnType
    choices: list[str] = []


class ReportEntry(ResponseSchema):
    id: str
    area: Area
    is_grouped: bool = Field(description="False for one row per record.")
    is_ordinal: bool = Field(description="Whether the groups follow a scale, such as months.")
    date_basis: str = Field(description="The date to which `from` and `to` apply.")
    default_range: RangePreset = Field(description="The app's; without `from` and `to`, all dates.")
    filters: list[Filter]
    columns: list[ReportColumn]
    record_columns: list[ReportColumn] = Field(description="Of the records of one group.")
    headline: ReportColumn


class HeadlineValue(ResponseSchema):
    value: int | float | None
    currency: Currency | None


class ReportResult(ResponseSchema):
    columns: list[ReportColumn]
    rows: list[Row] = Field(
        description="By column key, with `recordType` and `recordId`, and a group's `group`."
    )
    totals: list[Row] = Field(description="One per currency, over all pages. First page only.")
    headline: list[HeadlineValue] = Field(
        description="The most used currency first. First page only."
    )
    next_cursor: str | None
