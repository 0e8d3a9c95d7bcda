from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page, PageQuery, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.signboards import moves, service
from ochava.signboards.models import Signboard, SignMove
from ochava.signboards.schemas import (
    SignboardCount,
    SignboardCreate,
    SignboardQuery,
    SignboardResponse,
    SignboardUpdate,
    SignMoveCreate,
    SignMoveResponse,
)

router = create_tenant_router(Permission.SALES, tag="signboards")


@router.get("/signboards")
def list_signboards(
    context: Context, query: Annotated[SignboardQuery, Query()]
) -> Page[SignboardResponse]:
    return service.list_signboards(context, query)


@router.get("/signboards/counts")
def count_signboards(context: Context) -> ItemList[SignboardCount]:
    return ItemList(items=service.count_signboards(context))


@router.post("/signboards", status_code=201)
def create_signboard(context: Context, body: SignboardCreate) -> SignboardResponse:
    return SignboardResponse.model_validate(service.create_signboard(context, body))


@router.get("/signboards/{signboard_id}")
def get_signboard(context: Context, signboard_id: str) -> SignboardResponse:
    return SignboardResponse.model_validate(context.get(Signboard, signboard_id))


@router.patch("/signboards/{signboard_id}")
def update_signboard(
    context: Context, signboard_id: str, body: SignboardUpdate
) -> SignboardResponse:
    signboard = context.get(Signboard, signboard_id)
    service.update_signboard(context, signboard, body)
    return SignboardResponse.model_validate(signboard)


@router.delete("/signboards/{signboard_id}", status_code=204)
def delete_signboard(context: Context, signboard_id: str) -> None:
    service.delete_signboard(context, context.get(Signboard, signboard_id))


@router.get("/signboards/{signboard_id}/moves")
def list_sign_moves(
    context: Context, signboard_id: str, query: Annotated[PageQuery, Query()]
) -> Page[SignMoveResponse]:
    statement = moves.select_moves(context, context.get(Signboard, signboard_id))
    return paginate(
        context.session, statement, query, schema=SignMoveResponse, order_by=[SignMove.row_id]
    )


@router.post("/signboards/{signboard_id}/moves", status_code=201)
def create_sign_move(context: Context, signboard_id: str, body: SignMoveCreate) -> SignMoveResponse:
    signboard = context.get(Signboard, signboard_id)
    return SignMoveResponse.model_validate(moves.create_move(context, signboard, body))
