from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.rentals.models import Payment
from ochava.rentals.payments import queries, refunds, service
from ochava.rentals.payments.schemas import (
    PaymentCreate,
    PaymentQuery,
    PaymentResponse,
    PaymentVoid,
    ReceiptResponse,
    RefundCreate,
)

router = create_tenant_router(Permission.RENTALS, tag="payments")


@router.get("/payments")
def list_payments(
    context: Context, query: Annotated[PaymentQuery, Query()]
) -> Page[PaymentResponse]:
    return queries.list_payments(context, query)


@router.post("/payments", status_code=201)
def create_payment(context: Context, body: PaymentCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(service.create_payment(context, body))


@router.post("/refunds", status_code=201)
def create_refund(context: Context, body: RefundCreate) -> PaymentResponse:
    return PaymentResponse.model_validate(refunds.create_refund(context, body))


@router.get("/payments/{payment_id}")
def get_receipt(context: Context, payment_id: str) -> ReceiptResponse:
    return queries.get_receipt(context, payment_id)


@router.post("/payments/{payment_id}/void")
def void_payment(context: Context, payment_id: str, body: PaymentVoid) -> PaymentResponse:
    payment = context.get(Payment, payment_id)
    service.void_payment(context, payment, body.reason)
    return PaymentResponse.model_validate(payment)
