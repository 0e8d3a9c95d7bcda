"""A lease with its account and its adjustments, and the preview of its schedule."""

from itertools import pairwise

from sqlalchemy import select

from ochava.clients.schemas import ClientContact
from ochava.core.context import AgencyContext
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property
from ochava.rentals.charges.billing import list_lease_charges
from ochava.rentals.charges.differences import compute_unbilled_difference
from ochava.rentals.charges.service import find_advance_period
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, select_property_column
from ochava.rentals.enums import LeaseStatus
from ochava.rentals.indexes.missing import list_lease_missing_values
from ochava.rentals.indexes.series import load_lease_series
from ochava.rentals.leases.lifecycle import list_active_leases
from ochava.rentals.leases.schemas import (
    AdjustmentResponse,
    InstallmentResponse,
    LeaseDetail,
    LeaseRecord,
    LeaseTerms,
    ScheduleResponse,
)
from ochava.rentals.leases.service import has_payments
from ochava.rentals.leases.terms import prepare_terms
from ochava.rentals.models import ZERO, Lease
from ochava.rentals.payments.refunds import compute_refundable_credit
from ochava.rentals.schedule import Installment, build_schedule, filter_billable

SUBJECT_COLUMNS = (
    *LEASE_SUBJECT_COLUMNS,
    select_property_column(Property.status).label("property_status"),
)


def list_adjustments(schedule: list[Installment]) -> list[AdjustmentResponse]:
    return [
        AdjustmentResponse(
            date=item.starts_on,
            period=item.period,
            previous_rent=previous.rent,
            rent=None if item.is_adjustment_pending else item.rent,
        )
        for previous, item in pairwise(schedule)
        if item.is_adjustment
    ]


def get_lease_detail(context: AgencyContext, lease: Lease) -> LeaseDetail:
    series = load_lease_series(context, lease)
    schedule = build_schedule(lease, series)
    charges = list_lease_charges(context, lease)
    adjustments = [] if lease.status == LeaseStatus.ENDED else list_adjustments(schedule)
    past_adjustments = [item for item in adjustments if item.date < context.today]
    subject = context.session.execute(
        select(*SUBJECT_COLUMNS).select_from(Lease).where(Lease.id == lease.id)
    ).one()
    columns = Lease.__table__.c
    return LeaseDetail(
        **{name: getattr(lease, name) for name in LeaseRecord.model_fields if name in columns},
        **subject._asdict(),
        tenant=ClientContact.model_validate(lease.tenant),
        owner=ClientContact.model_validate(lease.owner),
        can_relist_property=(
            lease.status == LeaseStatus.ENDED
            and subject.property_status == PropertyStatus.RENTED
            and not list_active_leases(context, lease.property_id)
        ),
        overdue_balance=sum(
            (item.balance for item in charges if item.due_on < context.today), ZERO
        ),
        unbilled_adjustment=compute_unbilled_difference(charges),
        refundable_credit=compute_refundable_credit(lease, schedule, charges),
        final_rent=schedule[-1].rent if schedule else lease.monthly_rent,
        has_payments=has_payments(context, lease),
        advance_period=find_advance_period(context, lease, schedule, charges),
        last_adjustment=past_adjustments[-1] if past_adjustments else None,
        next_adjustment=next((item for item in adjustments if item.date >= context.today), None),
        missing_values=list_lease_missing_values(lease, schedule, series, context.today),
    )


def preview_schedule(context: AgencyContext, terms: LeaseTerms) -> ScheduleResponse:
    lease = Lease(**terms.model_dump())
    prepare_terms(lease)
    series = load_lease_series(context, lease)
    schedule = build_schedule(lease, series)
    return ScheduleResponse(
        installments=[
            InstallmentResponse.model_validate(item) for item in filter_billable(lease, schedule)
        ],
        missing_values=list_lease_missing_values(lease, schedule, series, context.today),
    )
