from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.interests import service
from ochava.interests.models import Interest
from ochava.interests.schemas import (
    InterestCreate,
    InterestQuery,
    InterestResponse,
    InterestUpdate,
)

router = create_tenant_router(Permission.RECORDS, tag="interests")


@router.get("/interests")
def list_interests(
    context: Context, query: Annotated[InterestQuery, Query()]
) -> Page[InterestResponse]:
    filters = build_equality_filters({Interest.client_id: query.client_id})
    statement = context.select(Interest).where(*filters)
    return paginate(
        context.session, statement, query, schema=InterestResponse, order_by=[Interest.row_id]
    )


@router.post("/interests", status_code=201)
def create_interest(context: Context, body: InterestCreate) -> InterestResponse:
    return InterestResponse.model_validate(service.create_interest(context, body))


@router.get("/interests/{interest_id}")
def get_interest(context: Context, interest_id: str) -> InterestResponse:
    return InterestResponse.model_validate(context.get(Interest, interest_id))


@router.patch("/interests/{interest_id}")
def update_interest(context: Context, interest_id: str, body: InterestUpdate) -> InterestResponse:
    interest = context.get(Interest, interest_id)
    service.update_interest(context, interest, body)
    return InterestResponse.model_validate(interest)


@router.delete("/interests/{interest_id}", status_code=204)
def delete_interest(context: Context, interest_id: str) -> None:
    context.delete(context.get(Interest, interest_id))
