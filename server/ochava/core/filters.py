"""SQL conditions that lists and the matcher share."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, func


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
    """Test a JSON array of strings. Searching its text is several times faster than json_each."""
    return func.instr(array, func.json_quote(value)) > 0
