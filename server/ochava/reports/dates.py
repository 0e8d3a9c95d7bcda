"""What a report's date range applies to, and the fields that derive from it."""

from dataclasses import dataclass
from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import case, func

from ochava.core.date_ranges import build_date_range_filters
from ochava.reports.fields import ColumnType, Condition, Expression, Field, define_choice
from ochava.reports.local_time import format_local_time

WEEKDAYS = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")


@dataclass(frozen=True, eq=False)
class DateBasis:
    """A calendar date column."""

    key: str
    column: Expression

    def build_prefix(self, length: int) -> Expression:
        """Return the first `length` characters of the local date as YYYY-MM-DD."""
        return func.substr(self.column, 1, length)

    def build_filters(
        self, time_zone: ZoneInfo, from_date: date | None, to_date: date | None
    ) -> list[Condition]:
        return [
            *([self.column >= from_date] if from_date else []),
            *([self.column <= to_date] if to_date else []),
        ]

    @property
    def day(self) -> Field:
        return Field(self.key, ColumnType.DATE, self.build_prefix(10), sort_column=self.column)

    @property
    def month(self) -> Field:
        return Field("month", ColumnType.MONTH, self.build_prefix(7), is_ordinal=True)

    @property
    def year(self) -> Field:
        return Field("year", ColumnType.YEAR, self.build_prefix(4), is_ordinal=True)


class PeriodBasis(DateBasis):
    """A YYYY-MM column. A range includes every month that it touches."""

    def build_filters(
        self, time_zone: ZoneInfo, from_date: date | None, to_date: date | None
    ) -> list[Condition]:
        return [
            *([self.column >= f"{from_date:%Y-%m}"] if from_date else []),
            *([self.column <= f"{to_date:%Y-%m}"] if to_date else []),
        ]

    @property
    def month(self) -> Field:
        return Field("month", ColumnType.MONTH, self.column, is_ordinal=True)


class TimestampBasis(DateBasis):
    """A UTC timestamp column. The range becomes two UTC bounds, so that an index applies."""

    def build_prefix(self, length: int) -> Expression:
        return format_local_time({4: "%Y", 7: "%Y-%m", 10: "%Y-%m-%d"}[length], self.column)

    def build_filters(
        self, time_zone: ZoneInfo, from_date: date | None, to_date: date | None
    ) -> list[Condition]:
        return [*build_date_range_filters(self.column, time_zone, from_date, to_date)]

    @property
    def hour(self) -> Field:
        hour = format_local_time("%H:00", self.column)
        return Field("hour", ColumnType.HOUR, hour, is_ordinal=True)

    @property
    def time(self) -> Field:
        return Field("hour", ColumnType.HOUR, format_local_time("%H:%M", self.column))

    @property
    def weekday(self) -> Field:
        # SQLite numbers the days from Sunday, as 0.
        names = {str((index + 1) % 7): name for index, name in enumerate(WEEKDAYS)}
        name = case(names, value=format_local_time("%w", self.column))
        return define_choice("weekday", name, WEEKDAYS, is_ordinal=True)
