from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.owner_reports.schemas import OwnerReport, OwnerReportQuery
from ochava.owner_reports.service import build_owner_report
from ochava.properties.models import Property

router = create_tenant_router(Permission.SALES, tag="owner reports")


@router.get("/properties/{property_id}/owner-report")
def get_owner_report(
    context: Context, property_id: str, query: Annotated[OwnerReportQuery, Query()]
) -> OwnerReport:
    return build_owner_report(context, context.get(Property, property_id), query.from_date)
