"""Activates and ends leases."""

from collections.abc import Sequence
from datetime import date

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError, FieldError
from ochava.core.money import validate_precision
from ochava.core.permissions import Permission
from ochava.deals.constraints import validate_no_binding_deal
from ochava.properties.enums import Operation, PropertyStatus
from ochava.properties.models import Property
from ochava.properties.service import change_status
from ochava.rentals.charges import billing
from ochava.rentals.enums import ChargeKind, LeaseStatus
from ochava.rentals.leases.schemas import LeaseEnd
from ochava.rentals.models import Lease
from ochava.rentals.periods import resolve_past_date
from ochava.rentals.sync import sync_lease
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import record_event

STEPS_TO_RENTED = {
    PropertyStatus.AVAILABLE: (PropertyStatus.RESERVED, PropertyStatus.RENTED),
    PropertyStatus.RESERVED: (PropertyStatus.RENTED,),
    PropertyStatus.RENTED: (),
}


def list_property_leases(context: AgencyContext, property_id: str) -> Sequence[Lease]:
    statement = context.select(Lease).where(Lease.property_id == property_id)
    return context.session.scalars(statement).all()


def list_active_leases(context: AgencyContext, property_id: str) -> Sequence[Lease]:
    leases = list_property_leases(context, property_id)
    return [lease for lease in leases if lease.status == LeaseStatus.ACTIVE]


def validate_no_overlap(context: AgencyContext, lease: Lease) -> None:
    """A lease may start on the day on which another ends."""
    for other in list_active_leases(context, lease.property_id):
        is_overlapping = other.start < lease.effective_end and lease.start < other.effective_end
        if other is not lease and is_overlapping:
            raise ConflictError(
                code="lease_overlap",
                message=f"The property is leased from {other.start} to {other.effective_end}.",
            )


def is_renewal(successor: Lease, lease: Lease) -> bool:
    """A lease to another tenant is no renewal: the outgoing tenant is still owed the deposit."""
    return (
        successor.status != LeaseStatus.DRAFT
        and successor.tenant_client_id == lease.tenant_client_id
        and lease.start < successor.start < successor.effective_end
    )


def update_renewals(context: AgencyContext, property_id: str) -> None:
    leases = list_property_leases(context, property_id)
    for lease in leases:
        is_renewed = any(is_renewal(other, lease) for other in leases)
        if lease.is_renewed != is_renewed:
            lease.is_renewed = is_renewed
            sync_lease(context, lease)


def record_lease_event(context: AgencyContext, lease: Lease, kind: TimelineKind, day: date) -> None:
    record_event(
        context,
        kind,
        at=context.now,
        details={"date": day},
        client_id=lease.tenant_client_id,
        property_id=lease.property_id,
        ref_id=lease.id,
        permission=Permission.RENTALS,
    )


def activate_lease(context: AgencyContext, lease: Lease) -> None:
    if lease.status != LeaseStatus.DRAFT:
        raise ConflictError(code="lease_not_draft", message="Only a draft can be activated.")
    record = context.get(Property, lease.property_id)
    if record.operation != Operation.RENT or record.status not in STEPS_TO_RENTED:
        raise ConflictError(
            code="property_not_rentable",
            message="The property must be for rent, and available, reserved or rented.",
        )
    validate_no_binding_deal(context, record.id)
    validate_no_overlap(context, lease)
    for status in STEPS_TO_RENTED[record.status]:
        change_status(context, record, status)
    lease.status = LeaseStatus.ACTIVE
    record_lease_event(context, lease, TimelineKind.LEASE_STARTED, lease.start)
    update_renewals(context, lease.property_id)
    sync_lease(context, lease)


def end_lease(context: AgencyContext, lease: Lease, body: LeaseEnd) -> None:
    """Ending again before a future date arrives replaces that date and its unpaid penalty."""
    if lease.status != LeaseStatus.ACTIVE:
        raise ConflictError(code="lease_not_active", message="Only an active lease can be ended.")
    validate_precision(body.penalty, lease.currency, field="penalty")
    ended_on = body.ended_on or context.today
    if ended_on > max(lease.end, context.today):
        raise FieldError(
            "endedOn", code="date_after_lease_end", message=f"endedOn is after {lease.end}."
        )
    # Only a lease that has not started can be cancelled with an earlier date.
    if ended_on < min(lease.start, context.today):
        raise FieldError(
            "endedOn", code="date_before_lease_start", message=f"endedOn is before {lease.start}."
        )
    lease.ended_on = ended_on
    lease.effective_end = min(lease.end, ended_on)
    validate_no_overlap(context, lease)

    for charge in billing.list_lease_charges(context, lease):
        if charge.kind == ChargeKind.PENALTY and not charge.paid:
            billing.void_charge(context, charge)
    if body.penalty:
        due_on = max(ended_on, context.today)
        billing.create_charge(context, lease, ChargeKind.PENALTY, due_on=due_on, rent=body.penalty)
    record_lease_event(context, lease, TimelineKind.LEASE_ENDED, ended_on)
    sync_lease(context, lease)
    update_renewals(context, lease.property_id)


def refund_deposit(context: AgencyContext, lease: Lease, refunded_on: date | None) -> None:
    if lease.status != LeaseStatus.ENDED or not lease.deposit or lease.deposit_refunded_on:
        raise ConflictError(
            code="no_deposit_to_refund", message="Only an ended lease refunds its deposit, once."
        )
    lease.deposit_refunded_on = resolve_past_date(refunded_on, context.today, field="refundedOn")
