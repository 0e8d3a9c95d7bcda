"""The records behind one row of a grouped report, as a detail report."""

from dataclasses import replace

from sqlalchemy import String, func, type_coerce

from ochava.reports.datasets.record_columns import RECORD_COLUMNS
from ochava.reports.definitions import Report
from ochava.reports.fields import Field


def build_group_report(report: Report, group_by: Field, group_value: str) -> Report:
    """An empty `group_value` selects the records that have no value for `group_by`."""
    value = type_coerce(group_by.expression, String)
    is_in_group = value == group_value if group_value else func.coalesce(value, "") == ""
    return replace(
        report,
        columns=RECORD_COLUMNS[report.dataset.table],
        group_by=None,
        where=[*report.where, is_in_group],
        order_by=None,
        headline=report.column_measures[0],
    )
