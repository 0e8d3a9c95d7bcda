from typing import Annotated

from fastapi import Query

from ochava.appraisals import comparables, service
from ochava.appraisals.models import Appraisal
from ochava.appraisals.schemas import (
    AppraisalCreate,
    AppraisalQuery,
    AppraisalResponse,
    AppraisalUpdate,
    ComparableQuery,
    StockComparable,
)
from ochava.core.dependencies import Context
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.properties.models import Property

router = create_tenant_router(Permission.SALES, tag="appraisals")


@router.get("/appraisals")
def list_appraisals(
    context: Context, query: Annotated[AppraisalQuery, Query()]
) -> Page[AppraisalResponse]:
    filters = build_equality_filters({Appraisal.property_id: query.property_id})
    return paginate(
        context.session,
        context.select(Appraisal).where(*filters),
        query,
        schema=AppraisalResponse,
        order_by=[Appraisal.date, Appraisal.row_id],
    )


@router.get("/properties/{property_id}/comparables")
def list_comparables(
    context: Context, property_id: str, query: Annotated[ComparableQuery, Query()]
) -> ItemList[StockComparable]:
    subject = context.get(Property, property_id)
    return ItemList(items=comparables.list_comparables(context, subject, query))


@router.post("/appraisals", status_code=201)
def create_appraisal(context: Context, body: AppraisalCreate) -> AppraisalResponse:
    return AppraisalResponse.model_validate(service.create_appraisal(context, body))


@router.get("/appraisals/{appraisal_id}")
def get_appraisal(context: Context, appraisal_id: str) -> AppraisalResponse:
    return AppraisalResponse.model_validate(context.get(Appraisal, appraisal_id))


@router.patch("/appraisals/{appraisal_id}")
def update_appraisal(
    context: Context, appraisal_id: str, body: AppraisalUpdate
) -> AppraisalResponse:
    appraisal = context.get(Appraisal, appraisal_id)
    service.update_appraisal(context, appraisal, body)
    return AppraisalResponse.model_validate(appraisal)


@router.delete("/appraisals/{appraisal_id}", status_code=204)
def delete_appraisal(context: Context, appraisal_id: str) -> None:
    service.delete_appraisal(context, context.get(Appraisal, appraisal_id))
