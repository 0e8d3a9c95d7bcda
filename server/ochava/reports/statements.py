"""Builds the SQL of a report: a page of rows, and the totals.

A page is chosen on ids and sort keys alone; names and other lookups are joined to it afterwards.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Label,
    Select,
    String,
    case,
    func,
    literal,
    literal_column,
    null,
    select,
    tuple_,
    type_coerce,
)
from sqlalchemy.types import NullType

from ochava.core.money import Currency
from ochava.reports.definitions import AGENCY_ID, Report
from ochava.reports.fields import (
    ColumnType,
    Condition,
    Expression,
    Field,
    Measure,
    get_stored_value,
)

Position = tuple[Any, ...]
Statement = Select[*tuple[Any, ...]]

NEWEST_FIRST_TYPES = (ColumnType.MONTH, ColumnType.YEAR)


def label_stored(expression: Expression, name: str) -> Label[Any]:
    """Select the value as SQLite stores it; the executor converts it."""
    return type_coerce(expression, NullType).label(name)


def list_parts(report: Report, *, is_aggregated: bool) -> list[Label[Any]]:
    """Return the number of records, and the numerator and denominator of every measure."""
    parts: list[Label[Any]] = [
        (func.count() if is_aggregated else literal_column("1")).label("record_count")
    ]
    for measure in report.measures:
        for suffix, part in (
            ("numerator", measure.numerator),
            ("denominator", measure.denominator),
        ):
            if part is not None:
                # Unlike sum(), total() cannot overflow.
                value = func.total(part) if is_aggregated else part
                parts.append(label_stored(value, f"{measure.key}_{suffix}"))
    return parts


def label_currency(report: Report) -> Label[Any]:
    return label_stored(null() if report.currency is None else report.currency, "row_currency")


def select_records(report: Report, filters: Sequence[Condition], *columns: Expression) -> Statement:
    table = report.dataset.table
    conditions = [table.c.agency_id == AGENCY_ID, *report.dataset.where, *report.where, *filters]
    return select(*columns).select_from(table).where(*conditions)


def select_totals(report: Report, filters: Sequence[Condition]) -> Statement:
    parts = list_parts(report, is_aggregated=True)
    has_amounts = any(measure.type is ColumnType.MONEY for measure in report.measures)
    if not has_amounts:
        return select_records(report, filters, null().label("row_currency"), *parts)
    statement = select_records(report, filters, label_currency(report), *parts)
    return statement.group_by(literal_column("row_currency"))


def build_ratio(numerator: Expression, denominator: Expression | None) -> Expression:
    return (
        numerator
        if denominator is None
        else get_stored_value(numerator) / get_stored_value(denominator)
    )


def rank_currency(currency: Expression | None) -> Expression:
    """In a descending order, the local currencies come first."""
    if currency is None:
        return literal(0)
    ranks = {code.value: -index for index, code in enumerate(Currency)}
    return case(ranks, value=currency, else_=-len(ranks))


def label_sort_keys(keys: Sequence[Expression]) -> list[Label[Any]]:
    return [label_stored(key, f"sort_{index}") for index, key in enumerate(keys)]


def order_rows(
    statement: Statement, keys: Sequence[ColumnElement[Any]], *, ascending: bool
) -> Statement:
    return statement.order_by(*(key if ascending else key.desc() for key in keys))


def limit_to_page(
    statement: Statement,
    keys: Sequence[Expression],
    position: Position | None,
    limit: int,
    *,
    ascending: bool,
) -> Statement:
    """`keys` are never null and identify a row. They are selected as sort_0, sort_1 and so on."""
    labels = label_sort_keys(keys)
    if position is not None:
        sort_key = tuple_(*(label.element for label in labels))
        statement = statement.where(sort_key > position if ascending else sort_key < position)
    return order_rows(statement.add_columns(*labels), labels, ascending=ascending).limit(limit)


def list_record_keys(report: Report) -> list[Expression]:
    order_by, row_id = report.order_by, report.dataset.table.c.row_id
    if order_by is None:
        return [report.date_basis.column, row_id]
    if isinstance(order_by, Field) and order_by.sort_column is not None:
        return [order_by.sort_column, row_id]
    value = (
        order_by.expression
        if isinstance(order_by, Field)
        else build_ratio(order_by.numerator, order_by.denominator)
    )
    # Amounts are ranked within their currency.
    is_amount = order_by.type is ColumnType.MONEY
    currency = [rank_currency(report.currency)] if is_amount else []
    return [*currency, func.coalesce(value, 0), row_id]


def select_record_page(
    report: Report, filters: Sequence[Condition], position: Position | None, limit: int
) -> Statement:
    table, keys = report.dataset.table, list_record_keys(report)
    candidates = select_records(report, filters)
    page = limit_to_page(candidates, keys, position, limit, ascending=report.ascending).subquery()
    fields = [
        label_stored(column.build_label(column.expression), column.key)
        for column in report.columns
        if isinstance(column, Field)
    ]
    record_type, record_id = report.dataset.record
    statement = select(
        *page.c,
        *fields,
        *list_parts(report, is_aggregated=False),
        label_currency(report),
        type_coerce(record_type, String).label("record_type"),
        label_stored(record_id, "record_id"),
    ).join_from(page, table, table.c.row_id == page.c[len(keys) - 1])
    return order_rows(statement, list(page.c), ascending=report.ascending)


def build_group_order(group_by: Field, value: Expression) -> Expression:
    if group_by.choices:
        return case(
            {choice: index for index, choice in enumerate(group_by.choices)}, value=value, else_=-1
        )
    return func.coalesce(group_by.build_label(value), "")


def select_group_page(
    report: Report,
    group_by: Field,
    filters: Sequence[Condition],
    position: Position | None,
    limit: int,
) -> Statement:
    columns = [label_stored(group_by.expression, "group_value"), label_currency(report)]
    grouped_columns = columns[:1] if report.currency is None else columns
    groups = (
        select_records(report, filters, *columns, *list_parts(report, is_aggregated=True))
        .group_by(*(literal_column(column.name) for column in grouped_columns))
        .subquery()
    )
    currency = rank_currency(None if report.currency is None else groups.c.row_currency)
    identity = func.coalesce(groups.c.group_value, "")
    order_by = report.order_by or (group_by if group_by.is_ordinal else report.column_measures[0])
    keys: list[Expression]
    if isinstance(order_by, Measure):
        ratio = build_ratio(
            groups.c[f"{order_by.key}_numerator"], groups.c.get(f"{order_by.key}_denominator")
        )
        keys, ascending = [currency, func.coalesce(ratio, 0), identity], report.ascending
    else:
        keys = [build_group_order(group_by, groups.c.group_value), identity, currency]
        ascending = report.ascending or group_by.type not in NEWEST_FIRST_TYPES
    page = limit_to_page(select(groups), keys, position, limit, ascending=ascending).subquery()
    statement = select(
        page,
        label_stored(group_by.build_label(page.c.group_value), group_by.key),
        literal(group_by.record_type, String).label("record_type"),
        page.c.group_value.label("record_id"),
    )
    return order_rows(statement, list(page.c)[-len(keys) :], ascending=ascending)


def count_sort_keys(report: Report) -> int:
    return 3 if report.group_by else len(list_record_keys(report))


def select_page(
    report: Report, filters: Sequence[Condition], position: Position | None, limit: int
) -> Statement:
    if report.group_by:
        return select_group_page(report, report.group_by, filters, position, limit)
    return select_record_page(report, filters, position, limit)
