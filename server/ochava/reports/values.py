"""Converts what SQLite returns into the values of the API, rounding each result once."""

from collections.abc import Mapping, Sequence
from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from ochava.core.columns import MoneyColumn
from ochava.core.money import DECIMAL_PLACES, Currency
from ochava.reports.fields import ColumnType, Field, Measure

StoredRow = Mapping[Any, Any]

# Above this, the decimals of an average amount are noise.
MIN_WHOLE_AVERAGE = 100


def round_half_up(value: Decimal, places: int) -> int | float:
    rounded = value.quantize(Decimal(1).scaleb(-places), ROUND_HALF_UP)
    return int(rounded) if rounded == rounded.to_integral_value() else float(rounded)


def convert_number(
    value: Decimal, column_type: ColumnType, currency: Currency | None, *, is_average: bool = False
) -> int | float:
    if column_type is ColumnType.PERCENTAGE:
        return round_half_up(value * 100, 1)
    if column_type is not ColumnType.MONEY:
        return round_half_up(value, 1 if column_type is ColumnType.NUMBER else 0)
    amount = value / MoneyColumn.scale
    places = DECIMAL_PLACES[currency] if currency else 0
    if is_average:
        places = 0 if abs(amount) >= MIN_WHOLE_AVERAGE else min(places, 2)
    return round_half_up(amount, places)


def convert_field(field: Field, row: StoredRow) -> Any:
    value = row[field.key]
    if value is None or field.type not in (ColumnType.MONEY, ColumnType.PERCENTAGE):
        return value
    return convert_number(Decimal(value), field.type, row["row_currency"])


def sum_part(rows: Sequence[StoredRow], name: str) -> Decimal:
    return sum((Decimal(str(row[name] or 0)) for row in rows), Decimal())


def compute_measure(
    measure: Measure, rows: Sequence[StoredRow], currency: Currency | None
) -> int | float | None:
    value = sum_part(rows, f"{measure.key}_numerator")
    if measure.denominator is None:
        return convert_number(value, measure.type, currency)
    denominator = sum_part(rows, f"{measure.key}_denominator")
    if not denominator:
        return None
    return convert_number(value / denominator, measure.type, currency, is_average=True)
