from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.deals import queries, service, stages
from ochava.deals.models import Deal
from ochava.deals.schemas import (
    DealCreate,
    DealQuery,
    DealResponse,
    DealStageChangeResponse,
    DealStageUpdate,
    DealTotal,
    DealUpdate,
)

router = create_tenant_router(Permission.SALES, tag="deals")


@router.get("/deals")
def list_deals(context: Context, query: Annotated[DealQuery, Query()]) -> Page[DealResponse]:
    return paginate(
        context.session,
        queries.select_deals(context, query),
        query,
        schema=DealResponse,
        order_by=[Deal.stage_changed_at, Deal.row_id],
    )


@router.get("/deals/totals")
def list_deal_totals(context: Context, query: Annotated[DealQuery, Query()]) -> ItemList[DealTotal]:
    return ItemList(items=queries.list_totals(context, query))


@router.post("/deals", status_code=201)
def create_deal(context: Context, body: DealCreate) -> DealResponse:
    return DealResponse.model_validate(service.create_deal(context, body))


@router.get("/deals/{deal_id}")
def get_deal(context: Context, deal_id: str) -> DealResponse:
    return DealResponse.model_validate(context.get(Deal, deal_id))


@router.patch("/deals/{deal_id}")
def update_deal(context: Context, deal_id: str, body: DealUpdate) -> DealResponse:
    deal = context.get(Deal, deal_id)
    service.update_deal(context, deal, body)
    return DealResponse.model_validate(deal)


@router.post("/deals/{deal_id}/stage")
def change_deal_stage(context: Context, deal_id: str, body: DealStageUpdate) -> DealResponse:
    deal = context.get(Deal, deal_id)
    stages.change_deal_stage(context, deal, body)
    return DealResponse.model_validate(deal)


@router.get("/deals/{deal_id}/history")
def list_deal_stage_changes(context: Context, deal_id: str) -> ItemList[DealStageChangeResponse]:
    return ItemList(items=queries.list_stage_changes(context, context.get(Deal, deal_id)))


@router.delete("/deals/{deal_id}", status_code=204)
def delete_deal(context: Context, deal_id: str) -> None:
    service.delete_deal(context, context.get(Deal, deal_id))
