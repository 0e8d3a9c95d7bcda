from typing import Annotated

from fastapi import Query

from ochava.advertising import service
from ochava.advertising.models import Ad
from ochava.advertising.schemas import AdCreate, AdQuery, AdResponse, AdState, AdStop, AdUpdate
from ochava.core.dependencies import Context
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.core.totals import CurrencyTotal, sum_by_currency

router = create_tenant_router(Permission.SALES, tag="ads")


@router.get("/ads")
def list_ads(context: Context, query: Annotated[AdQuery, Query()]) -> Page[AdResponse]:
    """Running ads come in the order in which they end; other lists start with the latest end."""
    return paginate(
        context.session,
        service.select_ads(context, query),
        query,
        schema=AdResponse,
        order_by=[Ad.last_active_on, Ad.row_id],
        descending=query.state in (None, AdState.FINISHED),
    )


@router.get("/ads/totals")
def list_ad_totals(context: Context, query: Annotated[AdQuery, Query()]) -> ItemList[CurrencyTotal]:
    ads = service.select_ads(context, query)
    return ItemList(items=sum_by_currency(context.session, ads, Ad.cost, Ad.currency))


@router.post("/ads", status_code=201)
def create_ad(context: Context, body: AdCreate) -> AdResponse:
    return AdResponse.model_validate(service.create_ad(context, body))


@router.get("/ads/{ad_id}")
def get_ad(context: Context, ad_id: str) -> AdResponse:
    return AdResponse.model_validate(context.get(Ad, ad_id))


@router.patch("/ads/{ad_id}")
def update_ad(context: Context, ad_id: str, body: AdUpdate) -> AdResponse:
    ad = context.get(Ad, ad_id)
    service.update_ad(context, ad, body)
    return AdResponse.model_validate(ad)


@router.post("/ads/{ad_id}/stop")
def stop_ad(context: Context, ad_id: str, body: AdStop) -> AdResponse:
    ad = context.get(Ad, ad_id)
    service.stop_ad(context, ad, body.stopped_on)
    return AdResponse.model_validate(ad)


@router.delete("/ads/{ad_id}", status_code=204)
def delete_ad(context: Context, ad_id: str) -> None:
    context.delete(context.get(Ad, ad_id))
