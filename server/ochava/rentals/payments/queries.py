from sqlalchemy import select

from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.core.context import AgencyContext
from ochava.core.errors import build_not_found_error
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.rentals.charges.queries import list_charge_lines
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, build_bundle, select_client_column
from ochava.rentals.models import Charge, Lease, Payment
from ochava.rentals.payments.schemas import PaymentQuery, PaymentResponse, ReceiptResponse

RECEIPT_BUNDLE = build_bundle(
    ReceiptResponse,
    Payment,
    *LEASE_SUBJECT_COLUMNS,
    Charge.kind.label("charge_kind"),
    select_client_column(Client.tax_id, Lease.tenant_client_id).label("tenant_tax_id"),
    select_client_column(Client.name, Charge.owner_client_id).label("owner_name"),
    select(Member.name).where(Member.id == Payment.member_id).label("member_name"),
)


def list_payments(context: AgencyContext, query: PaymentQuery) -> Page[PaymentResponse]:
    filters = build_equality_filters(
        {Payment.lease_id: query.lease_id, Payment.charge_id: query.charge_id}
    )
    return paginate(
        context.session,
        context.select(Payment).where(*filters),
        query,
        schema=PaymentResponse,
        order_by=[Payment.receipt_number],
    )


def get_receipt(context: AgencyContext, payment_id: str) -> ReceiptResponse:
    row = context.session.scalar(
        select(RECEIPT_BUNDLE)
        .join_from(Payment, Charge, Charge.id == Payment.charge_id)
        .join(Lease, Lease.id == Payment.lease_id)
        .where(Payment.agency_id == context.agency_id, Payment.id == payment_id)
    )
    if row is None:
        raise build_not_found_error("Payment")
    receipt = ReceiptResponse.model_validate(row)
    if receipt.line_amount:
        receipt.lines = list_charge_lines(context, receipt.charge_id, before=receipt.created_at)
    return receipt
