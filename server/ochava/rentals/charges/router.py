from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.rentals.charges import grid, queries, service
from ochava.rentals.charges.schemas import (
    ChargeCreate,
    ChargeDetail,
    ChargeLineCreate,
    ChargeLineResponse,
    ChargeQuery,
    ChargeSummary,
    GridQuery,
    GridRow,
    MonthSummary,
    PeriodQuery,
    QuoteQuery,
    QuoteResponse,
)
from ochava.rentals.models import Charge, ChargeLine, Lease
from ochava.rentals.periods import format_period

router = create_tenant_router(Permission.RENTALS, tag="charges")


@router.get("/charges")
def list_charges(context: Context, query: Annotated[ChargeQuery, Query()]) -> Page[ChargeSummary]:
    return queries.list_charges(context, query)


@router.get("/charges/grid")
def list_grid_rows(context: Context, query: Annotated[GridQuery, Query()]) -> Page[GridRow]:
    return grid.list_grid_rows(context, query)


@router.get("/charges/summary")
def summarize_month(context: Context, query: Annotated[PeriodQuery, Query()]) -> MonthSummary:
    return grid.summarize_month(context, query.period or format_period(context.today))


@router.post("/charges", status_code=201)
def create_next_charge(context: Context, body: ChargeCreate) -> ChargeDetail:
    lease = context.get_reference(Lease, body.lease_id, field="leaseId")
    return queries.get_charge_detail(context, service.create_next_charge(context, lease).id)


@router.get("/charges/{charge_id}")
def get_charge(context: Context, charge_id: str) -> ChargeDetail:
    return queries.get_charge_detail(context, charge_id)


@router.get("/charges/{charge_id}/quote")
def get_quote(
    context: Context, charge_id: str, query: Annotated[QuoteQuery, Query()]
) -> QuoteResponse:
    charge = context.get(Charge, charge_id)
    service.validate_is_not_void(charge)
    return queries.get_quote(context, charge, query.paid_on or context.today)


@router.post("/charge-lines", status_code=201)
def create_charge_line(context: Context, body: ChargeLineCreate) -> ChargeLineResponse:
    return ChargeLineResponse.model_validate(service.create_line(context, body))


@router.delete("/charge-lines/{charge_line_id}", status_code=204)
def delete_charge_line(context: Context, charge_line_id: str) -> None:
    service.delete_line(context, context.get(ChargeLine, charge_line_id))
