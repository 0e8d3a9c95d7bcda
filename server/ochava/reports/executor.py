"""Runs any report, with one query for its page and at most one more for its totals."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any, cast

from ochava.core.context import AgencyContext
from ochava.core.errors import FieldError
from ochava.core.money import Currency
from ochava.core.pagination import SqliteInteger, decode_cursor, encode_cursor
from ochava.core.text import fold_text
from ochava.reports.definitions import Filter, Report
from ochava.reports.fields import ONE, ColumnType, Condition, Field, Measure
from ochava.reports.local_time import build_time_parameters
from ochava.reports.schemas import HeadlineValue, ReportColumn, ReportQuery, ReportResult, Row
from ochava.reports.statements import Statement, count_sort_keys, select_page, select_totals
from ochava.reports.values import StoredRow, compute_measure, convert_field

SortKey = cast(type, SqliteInteger | float | str)
# These filters compare with a column that holds text without case or accents.
FOLDED_FILTERS = (Filter.ZONE, Filter.CATEGORY)


def describe_column(column: Field | Measure) -> ReportColumn:
    choices = list(column.choices) if isinstance(column, Field) else []
    return ReportColumn(key=column.key, type=column.type, choices=choices)


def describe_columns(report: Report) -> list[ReportColumn]:
    columns = [describe_column(column) for column in report.visible_columns]
    if report.currency is not None:
        columns.append(ReportColumn(key="currency", type=ColumnType.CURRENCY))
    return columns


def build_filters(context: AgencyContext, report: Report, query: ReportQuery) -> list[Condition]:
    if query.from_date and query.to_date and query.to_date < query.from_date:
        raise FieldError("to", code="too_small", message="`to` must not be before `from`.")
    filters = report.date_basis.build_filters(context.time_zone, query.from_date, query.to_date)
    values = query.model_dump(by_alias=True)
    for name in Filter:
        if values[name] is None:
            continue
        if name not in report.filters:
            raise FieldError(
                name, code="invalid", message=f"Report {report.id} has no {name} filter."
            )
        value = fold_text(values[name]) if name in FOLDED_FILTERS else values[name]
        filters.append(report.filters[name] == value)
    return filters


def fetch_rows(context: AgencyContext, statement: Statement) -> Sequence[StoredRow]:
    parameters = {"agency_id": context.agency_id, **build_time_parameters(context)}
    return context.session.connection().execute(statement, parameters).mappings().all()


def build_row(report: Report, stored: StoredRow) -> Row:
    currency = stored["row_currency"]
    row: Row = {
        column.key: convert_field(column, stored)
        if isinstance(column, Field)
        else compute_measure(column, [stored], currency)
        for column in report.visible_columns
    }
    if report.currency is not None:
        row["currency"] = currency
    if stored["record_type"] and stored["record_id"]:
        row |= {"recordType": stored["record_type"], "recordId": stored["record_id"]}
    if report.group_by:
        row["group"] = "" if stored["group_value"] is None else str(stored["group_value"])
    return row


def split_by_currency(
    measures: Sequence[Measure], rows: Sequence[StoredRow]
) -> list[tuple[Currency | None, list[StoredRow]]]:
    """Return the rows that `measures` may add together, the currency with most records first."""
    has_amounts = any(measure.type is ColumnType.MONEY for measure in measures)
    groups = defaultdict[Any, list[StoredRow]](list)
    for row in rows:
        if row["record_count"]:
            groups[row["row_currency"] if has_amounts else None].append(row)
    return sorted(
        groups.items(),
        key=lambda item: (-sum(row["record_count"] for row in item[1]), item[0] or ""),
    )


def build_totals(report: Report, rows: Sequence[StoredRow]) -> list[Row]:
    measures = [measure for measure in report.measures if measure.has_total]
    return [
        {
            "currency": currency,
            **{item.key: compute_measure(item, group, currency) for item in measures},
        }
        for currency, group in split_by_currency(measures, rows)
    ]


def build_headline(report: Report, rows: Sequence[StoredRow]) -> list[HeadlineValue]:
    measure = report.headline_measure
    # A rate, such as collected over billed, can divide amounts; so it follows the totals.
    is_ratio_of_sums = measure.denominator is not None and measure.denominator is not ONE
    related_measures = report.measures if is_ratio_of_sums else [measure]
    return [
        HeadlineValue(value=compute_measure(measure, group, currency), currency=currency)
        for currency, group in split_by_currency(related_measures, rows)
    ]


def run_report(context: AgencyContext, report: Report, query: ReportQuery) -> ReportResult:
    filters = build_filters(context, report, query)
    key_count = count_sort_keys(report)
    position = decode_cursor(query.cursor, (SortKey,) * key_count) if query.cursor else None
    rows = fetch_rows(context, select_page(report, filters, position, query.limit + 1))
    page_rows, has_next_page = rows[: query.limit], len(rows) > query.limit

    next_cursor = None
    if has_next_page:
        last_position = [page_rows[-1][f"sort_{index}"] for index in range(key_count)]
        next_cursor = encode_cursor(last_position)
    total_rows: Sequence[StoredRow] = []
    if position is None:
        total_rows = fetch_rows(context, select_totals(report, filters)) if has_next_page else rows
    return ReportResult(
        columns=describe_columns(report),
        rows=[build_row(report, row) for row in page_rows],
        totals=build_totals(report, total_rows),
        headline=build_headline(report, total_rows),
        next_cursor=next_cursor,
    )
