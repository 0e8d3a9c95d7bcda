"""Creates, edits and deletes leases."""

from typing import Any

from pydantic.alias_generators import to_camel

from ochava.clients.models import Client, ClientRole
from ochava.clients.service import add_role
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import ConflictError, FieldError
from ochava.news.service import delete_news
from ochava.properties.models import Property
from ochava.rentals.charges import billing
from ochava.rentals.enums import AdjustmentMethod, LeaseStatus
from ochava.rentals.indexes.series import load_schedule
from ochava.rentals.leases import lifecycle
from ochava.rentals.leases.schemas import LeaseCreate, LeaseUpdate
from ochava.rentals.leases.terms import prepare_terms
from ochava.rentals.models import Lease, Payment
from ochava.rentals.periods import format_period
from ochava.rentals.sync import sync_lease
from ochava.timeline.service import delete_events

PRICE_FIELDS = (
    "start",
    "monthly_rent",
    "currency",
    "adjustment_method",
    "adjust_every_months",
    "adjust_pct",
    "index_name",
    "index_frequency",
    "index_lag_months",
)
# Receipts already name them.
FIELDS_LOCKED_BY_PAYMENTS = ("currency", "tenant_client_id")


def has_payments(context: AgencyContext, lease: Lease) -> bool:
    """Void payments count: their receipts exist."""
    return context.exists(context.select(Payment).where(Payment.lease_id == lease.id))


def link_parties(context: AgencyContext, lease: Lease) -> None:
    record = context.get_reference(Property, lease.property_id, field="propertyId")
    tenant = context.get_reference(Client, lease.tenant_client_id, field="tenantClientId")
    owner_id = lease.owner_client_id or record.owner_client_id
    if owner_id is None:
        raise FieldError("ownerClientId", code="required", message="The property has no owner.")
    owner = context.get_reference(Client, owner_id, field="ownerClientId")
    if tenant is owner:
        raise FieldError(
            "tenantClientId", code="tenant_is_owner", message="The tenant cannot be the owner."
        )
    lease.owner_client_id = owner.id
    add_role(tenant, ClientRole.TENANT)
    add_role(owner, ClientRole.OWNER)


def create_lease(context: AgencyContext, body: LeaseCreate) -> Lease:
    lease = Lease(**body.model_dump(exclude={"status"}), status=LeaseStatus.DRAFT)
    link_parties(context, lease)
    prepare_terms(lease)
    lease.current_rent = lease.monthly_rent
    context.add(lease)
    if body.status == "active":
        lifecycle.activate_lease(context, lease)
    else:
        sync_lease(context, lease)
    return lease


def validate_changes(context: AgencyContext, lease: Lease, changes: dict[str, Any]) -> None:
    context.validate_reference(Property, changes.get("property_id"), field="propertyId")
    for name in ("tenant_client_id", "owner_client_id"):
        context.validate_reference(Client, changes.get(name), field=to_camel(name))
    if lease.status == LeaseStatus.ENDED and changes.keys() - {"notes"}:
        raise ConflictError(code="lease_ended", message="An ended lease can change only its notes.")
    if lease.status != LeaseStatus.DRAFT and "property_id" in changes:
        raise ConflictError(
            code="lease_property_locked", message="Only a draft can change its property."
        )
    if changes.keys() & FIELDS_LOCKED_BY_PAYMENTS and has_payments(context, lease):
        raise ConflictError(
            code="lease_terms_locked",
            message="A lease with payments cannot change its tenant or its currency.",
        )


def build_implied_changes(lease: Lease, changes: dict[str, Any]) -> dict[str, None]:
    """Return the fields that go back to their default, because it follows a changed field."""
    # An earlier start keeps first_billed_period, so that it never creates past debt by itself.
    start_period = format_period(changes.get("start", lease.start))
    is_implied_by_name = {
        "first_billed_period": start_period > lease.first_billed_period,
        "owner_client_id": "property_id" in changes,
        "adjustment_method": lease.adjustment_method == AdjustmentMethod.NONE,
    }
    return {name: None for name, is_implied in is_implied_by_name.items() if is_implied}


def update_lease(context: AgencyContext, lease: Lease, body: LeaseUpdate) -> None:
    sent_values = body.model_dump(exclude_unset=True)
    changes = {name: value for name, value in sent_values.items() if getattr(lease, name) != value}
    validate_changes(context, lease, changes)
    previous_price = [getattr(lease, name) for name in PRICE_FIELDS]
    implied_changes = build_implied_changes(lease, changes)
    with context.session.no_autoflush:
        apply_changes(lease, implied_changes | sent_values)
        link_parties(context, lease)
        prepare_terms(lease)
    context.session.flush()
    context.session.expire(lease, ["property", "tenant", "owner"])

    if lease.status == LeaseStatus.ACTIVE:
        lifecycle.validate_no_overlap(context, lease)
        billing.apply_edited_terms(
            lease,
            load_schedule(context, lease),
            billing.list_lease_charges(context, lease),
            reprice=previous_price != [getattr(lease, name) for name in PRICE_FIELDS],
        )
        lifecycle.update_renewals(context, lease.property_id)
    sync_lease(context, lease)


def delete_lease(context: AgencyContext, lease: Lease) -> None:
    if has_payments(context, lease):
        raise ConflictError(
            code="lease_has_payments", message="A lease with payments can only be ended."
        )
    delete_news(context, lease.id)
    delete_events(context, lease.id)
    context.delete(lease)
    lifecycle.update_renewals(context, lease.property_id)
