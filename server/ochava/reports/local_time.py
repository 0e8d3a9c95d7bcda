"""The agency's date and time as SQL expressions, whose values are bound on each request.

SQLite has no time zones, and a Python function per row is slow. A CASE over the zone's latest
offset changes gives the same result inside SQLite.
"""

from bisect import bisect_left
from datetime import UTC, datetime, time, timedelta
from functools import cache
from itertools import pairwise
from typing import Any
from zoneinfo import ZoneInfo

from sqlalchemy import (
    ColumnElement,
    Date,
    Integer,
    SQLColumnExpression,
    String,
    bindparam,
    case,
    cast,
    func,
)

from ochava.core.columns import TimestampColumn
from ochava.core.context import AgencyContext

# Twenty years of daylight saving. Older timestamps use the offset before the oldest change.
OFFSET_CHANGE_COUNT = 40
FIRST_YEAR = 1990
HOURS_PER_WEEK = 7 * 24

TODAY = bindparam("today", type_=Date)
NOW = bindparam("now", type_=TimestampColumn)
DAY_START = bindparam("day_start", type_=TimestampColumn)
OFFSET_CHANGES = [
    (bindparam(f"since_{index}", type_=String), bindparam(f"offset_{index}", type_=String))
    for index in range(OFFSET_CHANGE_COUNT)
]
OLDEST_OFFSET = bindparam("oldest_offset", type_=String)


def build_utc_offset(timestamp: SQLColumnExpression[Any]) -> ColumnElement[str]:
    """Return the modifier that makes SQLite's date functions read `timestamp` as local time."""
    # The newest change comes first, so a recent timestamp needs few comparisons.
    branches = [(timestamp >= since, offset) for since, offset in OFFSET_CHANGES]
    return case(*branches, else_=OLDEST_OFFSET)


def format_local_time(pattern: str, timestamp: SQLColumnExpression[Any]) -> ColumnElement[str]:
    return func.strftime(pattern, timestamp, build_utc_offset(timestamp))


def count_days(
    start: SQLColumnExpression[Any], end: SQLColumnExpression[Any]
) -> ColumnElement[int]:
    """Return the whole days between two dates or two timestamps."""
    return cast(func.julianday(end) - func.julianday(start), Integer)


def subtract_days(day_count: int) -> ColumnElement[Any]:
    """Return the timestamp of `day_count` days ago."""
    return func.datetime(NOW, f"-{day_count} days")


def format_offset(time_zone: ZoneInfo, instant: datetime) -> str:
    offset = instant.astimezone(time_zone).utcoffset() or timedelta()
    return f"{int(offset.total_seconds())} seconds"


def find_offset_change(time_zone: ZoneInfo, hours: list[datetime]) -> datetime:
    final_offset = format_offset(time_zone, hours[-1])
    index = bisect_left(
        hours, True, key=lambda hour: format_offset(time_zone, hour) == final_offset
    )
    return hours[index]


@cache
def build_offset_parameters(time_zone: ZoneInfo, last_year: int) -> dict[str, str]:
    start = datetime(FIRST_YEAR, 1, 1, tzinfo=UTC)
    week_count = (last_year + 1 - FIRST_YEAR) * 53
    weeks = [start + timedelta(weeks=index) for index in range(week_count)]
    changes = [
        find_offset_change(
            time_zone, [week + timedelta(hours=hour) for hour in range(HOURS_PER_WEEK + 1)]
        )
        for week, next_week in pairwise(weeks)
        if format_offset(time_zone, week) != format_offset(time_zone, next_week)
    ]
    newest_first = [*reversed(changes), *[start] * OFFSET_CHANGE_COUNT][:OFFSET_CHANGE_COUNT]
    parameters = {"oldest_offset": format_offset(time_zone, newest_first[-1] - timedelta(hours=1))}
    for index, change in enumerate(newest_first):
        parameters[f"since_{index}"] = f"{change:%Y-%m-%d %H:%M:%S}"
        parameters[f"offset_{index}"] = format_offset(time_zone, change)
    return parameters


def build_time_parameters(context: AgencyContext) -> dict[str, Any]:
    # The agenda holds timestamps of the next year.
    offsets = build_offset_parameters(context.time_zone, context.today.year + 1)
    day_start = datetime.combine(context.today, time.min, context.time_zone)
    return {"today": context.today, "now": context.now, "day_start": day_start, **offsets}
