from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.core.schemas import ItemList
from ochava.core.totals import CurrencyTotal, sum_by_currency
from ochava.costs import service
from ochava.costs.models import PropertyCost
from ochava.costs.schemas import CostCreate, CostQuery, CostResponse, CostUpdate
from ochava.rentals.guards import validate_cost_is_not_deducted

router = create_tenant_router(Permission.RECORDS, tag="costs")


@router.get("/costs")
def list_costs(context: Context, query: Annotated[CostQuery, Query()]) -> Page[CostResponse]:
    return paginate(
        context.session,
        service.select_costs(context, query),
        query,
        schema=CostResponse,
        order_by=[PropertyCost.date, PropertyCost.row_id],
    )


@router.get("/costs/totals")
def list_cost_totals(
    context: Context, query: Annotated[CostQuery, Query()]
) -> ItemList[CurrencyTotal]:
    costs = service.select_costs(context, query)
    return ItemList(
        items=sum_by_currency(context.session, costs, PropertyCost.amount, PropertyCost.currency)
    )


@router.post("/costs", status_code=201)
def create_cost(context: Context, body: CostCreate) -> CostResponse:
    return CostResponse.model_validate(service.create_cost(context, body))


@router.get("/costs/{cost_id}")
def get_cost(context: Context, cost_id: str) -> CostResponse:
    return CostResponse.model_validate(context.get(PropertyCost, cost_id))


@router.patch("/costs/{cost_id}")
def update_cost(context: Context, cost_id: str, body: CostUpdate) -> CostResponse:
    cost = context.get(PropertyCost, cost_id)
    validate_cost_is_not_deducted(context, cost.id)
    service.update_cost(cost, body)
    return CostResponse.model_validate(cost)


@router.delete("/costs/{cost_id}", status_code=204)
def delete_cost(context: Context, cost_id: str) -> None:
    cost = context.get(PropertyCost, cost_id)
    validate_cost_is_not_deducted(context, cost.id)
    context.delete(cost)
