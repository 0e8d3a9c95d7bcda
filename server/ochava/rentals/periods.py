"""Billing periods: calendar months written as YYYY-MM, which sort as text."""

from datetime import date
from typing import Annotated

from dateutil.relativedelta import relativedelta
from pydantic import StringConstraints

from ochava.core.errors import FieldError

Period = Annotated[
    str, StringConstraints(pattern=r"^(19[5-9][0-9]|20[0-9]{2}|2100)-(0[1-9]|1[0-2])$")
]


def format_period(day: date) -> str:
    return f"{day.year}-{day.month:02}"


def get_period_day(period: str, day: int = 1) -> date:
    return date(int(period[:4]), int(period[5:]), day)


def add_months(day: date, month_count: int) -> date:
    """A day that the target month lacks becomes that month's last day."""
    shifted_day: date = day + relativedelta(months=month_count)
    return shifted_day


def shift_period(period: str, month_count: int) -> str:
    return format_period(add_months(get_period_day(period), month_count))


def resolve_past_date(day: date | None, today: date, *, field: str) -> date:
    if day and day > today:
        raise FieldError(field, code="date_in_future", message=f"{field} is after {today}.")
    return day or today
