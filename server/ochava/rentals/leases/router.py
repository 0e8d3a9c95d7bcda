from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.rentals.leases import lifecycle, queries, service
from ochava.rentals.leases.detail import get_lease_detail, preview_schedule
from ochava.rentals.leases.schemas import (
    DepositRefund,
    LeaseCreate,
    LeaseDetail,
    LeaseEnd,
    LeaseQuery,
    LeaseSummary,
    LeaseTerms,
    LeaseUpdate,
    ScheduleResponse,
)
from ochava.rentals.models import Lease

router = create_tenant_router(Permission.RENTALS, tag="leases")


@router.get("/leases")
def list_leases(context: Context, query: Annotated[LeaseQuery, Query()]) -> Page[LeaseSummary]:
    return queries.list_leases(context, query)


@router.get("/leases/schedule")
def get_schedule(context: Context, terms: Annotated[LeaseTerms, Query()]) -> ScheduleResponse:
    return preview_schedule(context, terms)


@router.post("/leases", status_code=201)
def create_lease(context: Context, body: LeaseCreate) -> LeaseDetail:
    return get_lease_detail(context, service.create_lease(context, body))


@router.get("/leases/{lease_id}")
def get_lease(context: Context, lease_id: str) -> LeaseDetail:
    return get_lease_detail(context, context.get(Lease, lease_id))


@router.patch("/leases/{lease_id}")
def update_lease(context: Context, lease_id: str, body: LeaseUpdate) -> LeaseDetail:
    lease = context.get(Lease, lease_id)
    service.update_lease(context, lease, body)
    return get_lease_detail(context, lease)


@router.post("/leases/{lease_id}/activate")
def activate_lease(context: Context, lease_id: str) -> LeaseDetail:
    lease = context.get(Lease, lease_id)
    lifecycle.activate_lease(context, lease)
    return get_lease_detail(context, lease)


@router.post("/leases/{lease_id}/end")
def end_lease(context: Context, lease_id: str, body: LeaseEnd) -> LeaseDetail:
    lease = context.get(Lease, lease_id)
    lifecycle.end_lease(context, lease, body)
    return get_lease_detail(context, lease)


@router.post("/leases/{lease_id}/deposit-refund")
def refund_deposit(context: Context, lease_id: str, body: DepositRefund) -> LeaseDetail:
    lease = context.get(Lease, lease_id)
    lifecycle.refund_deposit(context, lease, body.refunded_on)
    return get_lease_detail(context, lease)


@router.delete("/leases/{lease_id}", status_code=204)
def delete_lease(context: Context, lease_id: str) -> None:
    service.delete_lease(context, context.get(Lease, lease_id))
