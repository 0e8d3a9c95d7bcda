from typing import Annotated

from fastapi import Depends, Query

from ochava.core.dependencies import Context, RuntimeDependency, require_permission
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.deals.constraints import validate_no_binding_deal
from ochava.properties import deletion, queries, service
from ochava.properties.models import Property
from ochava.properties.schemas import (
    PropertyCompact,
    PropertyCreate,
    PropertyDetail,
    PropertyQuery,
    PropertySummary,
    PropertyUpdate,
    StatusUpdate,
)

router = create_tenant_router(Permission.RECORDS, tag="properties")


@router.get("/properties")
def list_properties(
    context: Context, query: Annotated[PropertyQuery, Query()]
) -> Page[PropertySummary]:
    return queries.list_properties(context, query)


@router.get("/properties/compact")
def list_compact_properties(context: Context) -> ItemList[PropertyCompact]:
    return ItemList(items=queries.list_compact_properties(context))


@router.get("/zones")
def list_zones(context: Context) -> ItemList[str]:
    return ItemList(items=queries.list_zones(context))


@router.post("/properties", status_code=201)
def create_property(context: Context, body: PropertyCreate) -> PropertyDetail:
    return PropertyDetail.model_validate(service.create_property(context, body))


@router.get("/properties/{property_id}")
def get_property(context: Context, property_id: str) -> PropertyDetail:
    return queries.get_property_detail(context, property_id)


@router.patch("/properties/{property_id}")
def update_property(context: Context, property_id: str, body: PropertyUpdate) -> PropertyDetail:
    record = context.get(Property, property_id)
    service.update_property(context, record, body)
    return queries.build_property_detail(context, record)


@router.post("/properties/{property_id}/status")
def change_property_status(
    context: Context, property_id: str, body: StatusUpdate
) -> PropertyDetail:
    record = context.get(Property, property_id)
    validate_no_binding_deal(context, record.id)
    service.change_status(context, record, body.status, at=body.at)
    return queries.build_property_detail(context, record)


@router.delete(
    "/properties/{property_id}",
    status_code=204,
    dependencies=[Depends(require_permission(Permission.DELETE_PROPERTY))],
)
def delete_property(context: Context, runtime: RuntimeDependency, property_id: str) -> None:
    record = context.get(Property, property_id)
    deletion.delete_property(context, record, runtime.settings.photo_directory)
