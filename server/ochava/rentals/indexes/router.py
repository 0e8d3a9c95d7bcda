from typing import Annotated

from fastapi import BackgroundTasks, Depends, Query

from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.rentals.indexes import missing, service
from ochava.rentals.indexes.schemas import (
    AgencyMissingValue,
    IndexValueCreate,
    IndexValueQuery,
    IndexValueResponse,
    IndexValueUpdate,
)
from ochava.rentals.jobs import sync_due_leases
from ochava.rentals.models import IndexValue

router = create_tenant_router(Permission.RENTALS, tag="index values")


async def schedule_sync(
    context: Context, runtime: RuntimeDependency, tasks: BackgroundTasks
) -> None:
    """One value can change hundreds of leases: they are synced in batches after the response."""
    tasks.add_task(sync_due_leases, runtime, context.agency_id)


@router.get("/index-values")
def list_index_values(
    context: Context, query: Annotated[IndexValueQuery, Query()]
) -> Page[IndexValueResponse]:
    filters = build_equality_filters({IndexValue.index_name: query.index_name})
    return paginate(
        context.session,
        context.select(IndexValue).where(*filters),
        query,
        schema=IndexValueResponse,
        order_by=[IndexValue.date, IndexValue.row_id],
    )


@router.get("/index-values/missing")
def list_missing_index_values(context: Context) -> ItemList[AgencyMissingValue]:
    return ItemList(items=missing.list_missing_values(context))


@router.post("/index-values", status_code=201, dependencies=[Depends(schedule_sync)])
def create_index_value(context: Context, body: IndexValueCreate) -> IndexValueResponse:
    return IndexValueResponse.model_validate(service.create_value(context, body))


@router.patch("/index-values/{index_value_id}", dependencies=[Depends(schedule_sync)])
def update_index_value(
    context: Context, index_value_id: str, body: IndexValueUpdate
) -> IndexValueResponse:
    record = context.get(IndexValue, index_value_id)
    record.value = body.value
    service.apply_value(context, record)
    return IndexValueResponse.model_validate(record)


@router.delete("/index-values/{index_value_id}", status_code=204)
def delete_index_value(context: Context, index_value_id: str) -> None:
    service.delete_value(context, context.get(IndexValue, index_value_id))
