from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.geocoding import service
from ochava.geocoding.schemas import GeocodeResponse

router = create_tenant_router(Permission.RECORDS, tag="geocoding")


@router.get("/geocode")
def geocode_address(
    context: Context,
    runtime: RuntimeDependency,
    q: Annotated[str, Query(min_length=1, max_length=400)],
) -> GeocodeResponse:
    with runtime.address_engine.connect() as address_connection:
        return service.geocode_address(context, address_connection, q)
