from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.errors import NotFoundError
from ochava.core.permissions import Permission
from ochava.core.routing import LongReadRoute, create_tenant_router
from ochava.core.schemas import ItemList
from ochava.reports.catalog import CATALOG, REPORTS_BY_ID
from ochava.reports.definitions import Report
from ochava.reports.executor import run_report
from ochava.reports.groups import build_group_report
from ochava.reports.schemas import GroupQuery, ReportEntry, ReportQuery, ReportResult

catalog_router = create_tenant_router(Permission.RECORDS, tag="reports")
router = create_tenant_router(Permission.RECORDS, tag="reports", route_class=LongReadRoute)


@catalog_router.get("/reports")
def list_reports(context: Context) -> ItemList[ReportEntry]:
    """The reports that the caller's role may open."""
    return ItemList(
        items=[
            entry
            for entry in CATALOG
            if context.has_permission(REPORTS_BY_ID[entry.id].required_permission)
        ]
    )


def get_permitted_report(context: Context, report_id: str) -> Report:
    report = REPORTS_BY_ID.get(report_id)
    if report is None:
        raise NotFoundError(code="not_found", message="The report does not exist.")
    context.require_permission(report.required_permission)
    return report


@router.get("/reports/{id}")
def get_report(context: Context, id: str, query: Annotated[ReportQuery, Query()]) -> ReportResult:
    return run_report(context, get_permitted_report(context, id), query)


@router.get("/reports/{id}/records")
def list_group_records(
    context: Context, id: str, query: Annotated[GroupQuery, Query()]
) -> ReportResult:
    """The records that one row of a grouped report adds up."""
    report = get_permitted_report(context, id)
    if report.group_by is None:
        raise NotFoundError(code="not_found", message=f"Report {id} has no groups.")
    return run_report(context, build_group_report(report, report.group_by, query.group), query)
