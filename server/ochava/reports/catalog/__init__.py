"""Every report, by area. Titles and labels are in the app's translations."""

from ochava.reports.catalog import (
    advertising,
    calls,
    clients,
    expenses,
    rentals,
    sales,
    signboards,
    stock,
)
from ochava.reports.executor import describe_column, describe_columns
from ochava.reports.groups import build_group_report
from ochava.reports.schemas import Area, ReportEntry

REPORTS_BY_AREA = {
    Area.STOCK: stock.REPORTS,
    Area.CLIENTS: clients.REPORTS,
    Area.SALES: sales.REPORTS,
    Area.RENTALS: rentals.REPORTS,
    Area.CALLS: calls.REPORTS,
    Area.SIGNBOARDS: signboards.REPORTS,
    Area.ADVERTISING: advertising.REPORTS,
    Area.EXPENSES: expenses.REPORTS,
}
REPORTS_BY_ID = {report.id: report for reports in REPORTS_BY_AREA.values() for report in reports}
CATALOG = [
    ReportEntry(
        id=report.id,
        area=area,
        is_grouped=report.group_by is not None,
        is_ordinal=report.group_by is not None and report.group_by.is_ordinal,
        date_basis=report.date_basis.key,
        default_range=report.default_range,
        filters=list(report.filters),
        columns=describe_columns(report),
        record_columns=describe_columns(build_group_report(report, report.group_by, ""))
        if report.group_by
        else [],
        headline=describe_column(report.headline_measure),
    )
    for area, reports in REPORTS_BY_AREA.items()
    for report in reports
]
