"""SQL conditions that lists and the matcher share."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func, select


def build_equality_filters(
    values_by_column: Mapping[SQLColumnExpression[Any], Any],
) -> list[ColumnElement[bool]]:
    """Return one condition for each value that is not None."""
    return [column == value for column, value in values_by_column.items() if value is not None]


def build_ranked_filters(
    values_by_column: Mapping[SQLColumnExpression[Any], Any],
) -> list[ColumnElement[bool]]:
    """Like `build_equality_filters`, for columns listed from the most selective to the least.

    Without statistics SQLite rates all equalities alike, so only the first may use an index.
    """
    filters = build_equality_filters(values_by_column)
    # The planner does not look inside a function call.
    return [*filters[:1], *(func.coalesce(condition, False) for condition in filters[1:])]


def build_json_contains(array: SQLColumnExpression[Any], value: Any) -> ColumnElement[bool]:
    elements = func.json_each(array).table_valued("value")
    return select(elements).where(elements.c.value == value).correlate_except(elements).exists()
