from datetime import datetime

from ochava.accounts.agencies import increment_counter
from ochava.accounts.models import Agency, Member
from ochava.clients.models import Client, ClientRole
from ochava.clients.service import add_role
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import ConflictError, FieldError
from ochava.core.money import validate_precision
from ochava.core.text import fold_text
from ochava.deals.constraints import cancel_obsolete_offers, validate_no_open_deal
from ochava.matching.service import match_property
from ochava.properties import history
from ochava.properties.enums import LocationPrecision, PropertyStatus
from ochava.properties.models import Property
from ochava.properties.schemas import PropertyCreate, PropertyFields, PropertyUpdate
from ochava.properties.transitions import (
    OPERATIONS_BY_CLOSED_STATUS,
    get_allowed_statuses,
    is_status_compatible,
)
from ochava.rentals.guards import validate_no_active_lease
from ochava.sharing.access import is_visible_to_partners
from ochava.sharing.notifications import notify_partners

# An appraisal that never got a price can still be withdrawn.
STATUSES_WITH_OPTIONAL_PRICE = (PropertyStatus.APPRAISAL, PropertyStatus.WITHDRAWN)


def validate_property(record: Property) -> None:
    if record.price is None and record.status not in STATUSES_WITH_OPTIONAL_PRICE:
        raise FieldError("price", code="required", message="Only an appraisal may lack a price.")
    if record.price is not None:
        if record.currency is None:
            raise FieldError("currency", code="required", message="price needs a currency.")
        validate_precision(record.price, record.currency, field="price")
    if (record.lat is None) != (record.lng is None):
        raise FieldError("lat", code="required", message="lat and lng must be set together.")
    if not is_status_compatible(record.status, record.operation):
        raise ConflictError(
            code="operation_locked",
            message=f"A {record.status} property cannot have operation {record.operation}.",
        )


def prepare_property(context: AgencyContext, record: Property) -> None:
    """Check the rules that span fields, and set the derived columns."""
    validate_property(record)
    if record.building_fee is not None:
        record.building_fee_currency = record.building_fee_currency or context.local_currency
    if record.lat is None:
        record.location_precision = None
    elif record.location_precision is None:
        record.location_precision = LocationPrecision.EXACT
    if record.status in OPERATIONS_BY_CLOSED_STATUS:
        record.publish_web = False
    record.zone_key = fold_text(record.zone or "") or None
    record.updated_at = context.now


def link_agent_and_owner(context: AgencyContext, body: PropertyFields) -> None:
    context.validate_reference(Member, body.agent_id, field="agentId")
    if body.owner_client_id:
        owner = context.get_reference(Client, body.owner_client_id, field="ownerClientId")
        add_role(owner, ClientRole.OWNER)


def create_property(context: AgencyContext, body: PropertyCreate) -> Property:
    link_agent_and_owner(context, body)
    record = Property(
        **body.model_dump(exclude={"at"}),
        reference_number=increment_counter(context, Agency.last_reference_number),
        created_at=context.resolve_event_time(body.at),
    )
    record.agent_id = body.agent_id or context.member_id
    prepare_property(context, record)
    context.add(record)
    history.record_creation(context, record)
    match_property(context, record)
    notify_partners(context, record, was_visible=False)
    return record


def validate_price_is_current(record: Property, body: PropertyUpdate) -> None:
    sent_fields = body.model_fields_set
    is_price_stale = "previous_price" in sent_fields and body.previous_price != record.price
    is_currency_stale = (
        "previous_currency" in sent_fields
        and record.price is not None
        and body.previous_currency != record.currency
    )
    if is_price_stale or is_currency_stale:
        raise ConflictError(
            code="price_conflict",
            message=f"The stored price is now {record.currency} {record.price}.",
        )


def update_property(context: AgencyContext, record: Property, body: PropertyUpdate) -> None:
    validate_price_is_current(record, body)
    if body.operation not in (None, record.operation):
        validate_no_open_deal(context, record.id)
    link_agent_and_owner(context, body)
    was_visible = is_visible_to_partners(record)
    previous_price, previous_currency = record.price, record.currency
    excluded_fields = {"at", "previous_price", "previous_currency"}
    apply_changes(record, body.model_dump(exclude_unset=True, exclude=excluded_fields))
    prepare_property(context, record)

    has_currency_changed = record.price is not None and record.currency != previous_currency
    if record.price != previous_price or has_currency_changed:
        history.record_price_change(
            context,
            record,
            previous_price=previous_price,
            previous_currency=previous_currency,
            at=context.resolve_event_time(body.at),
        )
    match_property(context, record)
    notify_partners(context, record, was_visible=was_visible)


def change_status(
    context: AgencyContext, record: Property, status: PropertyStatus, *, at: datetime | None = None
) -> None:
    if status not in get_allowed_statuses(record.status, record.operation):
        raise ConflictError(
            code="invalid_status_transition",
            message=f"A {record.operation} property cannot go from {record.status} to {status}.",
        )
    if status == PropertyStatus.AVAILABLE:
        validate_no_active_lease(context, record.id)
    was_visible = is_visible_to_partners(record)
    previous_status, record.status = record.status, status
    prepare_property(context, record)
    changed_at = context.resolve_event_time(at)
    history.record_status(context, record, previous_status, changed_at)
    cancel_obsolete_offers(context, record, changed_at)
    match_property(context, record)
    notify_partners(context, record, was_visible=was_visible)
