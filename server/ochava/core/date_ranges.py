"""Calendar date ranges, which lists apply to timestamps in the agency's time zone."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from pydantic import Field
from sqlalchemy import ColumnElement, SQLColumnExpression

from ochava.core.pagination import PageQuery
from ochava.core.schemas import CalendarDate


class DateRangeQuery(PageQuery):
    from_date: CalendarDate | None = Field(default=None, alias="from")
    to_date: CalendarDate | None = Field(default=None, alias="to", description="Inclusive.")


def build_date_range_filters(
    column: SQLColumnExpression[datetime],
    time_zone: ZoneInfo,
    from_date: date | None,
    to_date: date | None,
) -> list[ColumnElement[bool]]:
    filters = []
    if from_date:
        filters.append(column >= datetime.combine(from_date, time.min, time_zone))
    if to_date:
        # fold=1 includes the hour that repeats when Chile's clocks go back at midnight.
        filters.append(column <= datetime.combine(to_date, time.max.replace(fold=1), time_zone))
    return filters
