import re
from collections.abc import Iterable
from datetime import date, datetime, time
from functools import lru_cache
from typing import cast

from openpyxl.utils.datetime import from_excel

from ochava.core.text import fold_text
from ochava.imports.parsing.row import ParsingContext, Row

MONTHS_BY_PREFIX = {
    prefix: number
    for number, prefixes in enumerate(
        ("ene jan", "feb", "mar", "abr apr", "may", "jun", "jul", "ago aug", "sep set", "oct")
        + ("nov", "dic dec"),
        start=1,
    )
    for prefix in prefixes.split()
}
SEPARATOR = r"(?: del? |[-/., ]+)"
YEAR_FIRST_PATTERN = re.compile(r"(?P<year>\d{4})[-/.]?(?P<month>\d\d?)[-/.]?(?P<day>\d\d?)(?!\d)")
YEAR_PATTERN = rf"{SEPARATOR}(?P<year>\d{{4}}|\d\d)(?!\d)"
DAY_FIRST_PATTERN = re.compile(rf"(?P<day>\d\d?){SEPARATOR}(?P<month>\d\d?|[a-z]+){YEAR_PATTERN}")
MONTH_NAME_FIRST_PATTERN = re.compile(rf"(?P<month>[a-z]+){SEPARATOR}(?P<day>\d\d?){YEAR_PATTERN}")
# A date cell that lost its format holds the days since 1900.
SERIAL_DATE_PATTERN = re.compile(r"([2-6]\d{4})(?:[.,]\d+)?")
EARLIEST_DATE = date(1950, 1, 2)


def detect_month_first_dates(texts: Iterable[str]) -> bool:
    """Dates are day-first unless the column has one like 03/25/2024 and none like 25/03/2024."""
    matches = [DAY_FIRST_PATTERN.match(text) for text in texts]
    pairs = [(int(m["day"]), int(m["month"])) for m in matches if m and m["month"].isdecimal()]
    return any(second > 12 for _, second in pairs) and all(first <= 12 for first, _ in pairs)


@lru_cache(maxsize=4_096)
def parse_date(text: str, *, is_month_first: bool) -> date:
    """Raise ValueError unless `text` starts with a complete date."""
    if serial := SERIAL_DATE_PATTERN.fullmatch(text):
        return cast(date, from_excel(int(serial[1])).date())
    folded = fold_text(text)
    patterns = (DAY_FIRST_PATTERN, YEAR_FIRST_PATTERN, MONTH_NAME_FIRST_PATTERN)
    match = next(filter(None, (pattern.match(folded) for pattern in patterns)), None)
    if match is None:
        raise ValueError(f"{text!r} is not a date.")
    year, day = int(match["year"]), int(match["day"])
    if not match["month"].isdecimal():
        month = MONTHS_BY_PREFIX.get(match["month"][:3], 0)
    elif is_month_first and match.re is DAY_FIRST_PATTERN:
        month, day = day, int(match["month"])
    else:
        month = int(match["month"])
    if year < 100:
        year += 2000 if year < 70 else 1900
    return date(year, month, day)


def read_creation_time(context: ParsingContext, row: Row) -> datetime:
    caller = context.caller
    if not (text := row.get("createdAt")):
        return caller.now
    try:
        day = parse_date(text, is_month_first=context.has_month_first_dates)
    except ValueError:
        day = None
    if day is None or not EARLIEST_DATE <= day <= caller.today:
        row.warn_unreadable("createdAt")
        return caller.now
    # Noon is on the same date in every time zone of the region.
    return caller.resolve_event_time(datetime.combine(day, time(12), caller.time_zone))
