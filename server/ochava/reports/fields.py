"""The columns of reports. A `Field` describes a record, and a `Measure` adds records up."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, case, literal_column, type_coerce

Expression = SQLColumnExpression[Any]
Condition = SQLColumnExpression[bool]

ONE: Expression = literal_column("1")


class ColumnType(StrEnum):
    TEXT = "text"
    CHOICE = "choice"
    DATE = "date"
    MONTH = "month"
    YEAR = "year"
    HOUR = "hour"
    COUNT = "count"
    NUMBER = "number"
    DAYS = "days"
    PERCENTAGE = "percentage"
    MONEY = "money"
    CURRENCY = "currency"


@dataclass(frozen=True, eq=False)
class Field:
    """`key` names the column in the API and in the app's translations."""

    key: str
    type: ColumnType
    expression: Expression
    # Turns `expression`, such as an id, into the displayed value. It runs after grouping and
    # paging, so only for the rows that are returned.
    lookup: Callable[[Expression], Expression] | None = None
    # The kind of record that `expression` identifies.
    record_type: str | None = None
    choices: tuple[str, ...] = ()
    # Whether groups are listed in the order of their values instead of by size.
    is_ordinal: bool = False
    # An indexed column with the same order as `expression`.
    sort_column: Expression | None = None

    def build_label(self, value: Expression) -> Expression:
        return self.lookup(value) if self.lookup else value


@dataclass(frozen=True, eq=False)
class Measure:
    """The sum of `numerator`, divided by the sum of `denominator` if there is one.

    Both parts are additive, so totals of averages and rates are weighted correctly.
    """

    key: str
    type: ColumnType
    numerator: Expression
    denominator: Expression | None = None
    # False when a record can be in several groups.
    has_total: bool = True


def get_stored_value(column: Expression) -> ColumnElement[Any]:
    """Return `column` as a plain number, so that arithmetic does not rescale its operands."""
    return type_coerce(column, Float)


def restrict_to(condition: Condition | None, value: Expression) -> Expression:
    return value if condition is None else case((condition, value))


def define_text(key: str, expression: Expression) -> Field:
    return Field(key, ColumnType.TEXT, expression)


def define_free_text(key: str, expression: Expression) -> Field:
    """Text that members type, grouped without regard to case."""
    return Field(key, ColumnType.TEXT, expression.collate("NOCASE"))


def define_choice(
    key: str, expression: Expression, choices: Iterable[str], *, is_ordinal: bool = False
) -> Field:
    return Field(key, ColumnType.CHOICE, expression, choices=tuple(choices), is_ordinal=is_ordinal)


def define_day_ranges(key: str, days: Expression, limits: tuple[int, ...]) -> Field:
    """Sort `days` into ranges such as "upTo30" and, past the last limit, "over90"."""
    ranges = {f"upTo{limit}": days <= limit for limit in limits}
    last_range = f"over{limits[-1]}"
    expression = case(*((test, name) for name, test in ranges.items()), else_=last_range)
    return define_choice(key, expression, [*ranges, last_range], is_ordinal=True)


def define_count(key: str, where: Condition | None = None) -> Measure:
    return Measure(key, ColumnType.COUNT, restrict_to(where, ONE))


def define_sum(key: str, amount: Expression, where: Condition | None = None) -> Measure:
    return Measure(key, ColumnType.MONEY, restrict_to(where, amount))


def define_average(
    key: str, column_type: ColumnType, value: Expression, where: Condition | None = None
) -> Measure:
    """`value` must not be null on the records that `where` selects."""
    return Measure(key, column_type, restrict_to(where, value), restrict_to(where, ONE))


def define_rate(key: str, condition: Condition, where: Condition | None = None) -> Measure:
    """The percentage of records that meet `condition`."""
    return define_average(key, ColumnType.PERCENTAGE, restrict_to(condition, ONE), where)


def define_change(key: str, before: Expression, after: Expression) -> Measure:
    """The average percentage by which `after` differs from `before`."""
    ratio = get_stored_value(after) / get_stored_value(before) - 1
    return define_average(key, ColumnType.PERCENTAGE, ratio)
