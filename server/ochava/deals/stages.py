"""Moves a deal through its stages, and its property through the matching statuses."""

from datetime import datetime

from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import ConflictError, FieldError
from ochava.deals.constraints import validate_no_binding_deal
from ochava.deals.history import enter_stage
from ochava.deals.models import BINDING_STAGES, OPEN_STAGES, Deal, DealStage
from ochava.deals.schemas import DealStageUpdate, DealTerms
from ochava.deals.service import prepare_deal, validate_on_market
from ochava.properties.enums import Operation, PropertyStatus
from ochava.properties.models import Property
from ochava.properties.service import change_status

STAGE_ORDER = tuple(DealStage)
CLOSED_STATUSES = {Operation.SALE: PropertyStatus.SOLD, Operation.RENT: PropertyStatus.RENTED}


def validate_transition(
    context: AgencyContext, deal: Deal, record: Property, body: DealStageUpdate
) -> None:
    is_forward = STAGE_ORDER.index(body.stage) > STAGE_ORDER.index(deal.stage)
    if deal.stage not in OPEN_STAGES or not is_forward:
        raise ConflictError(
            code="invalid_deal_transition",
            message=f"A deal cannot go from {deal.stage} to {body.stage}.",
        )
    if body.stage == DealStage.CANCELLED:
        if not body.reason:
            raise FieldError("reason", code="required", message="Cancelling needs a reason.")
    elif deal.stage == DealStage.OFFER:
        validate_on_market(record)
        validate_no_binding_deal(context, record.id)


def update_property_status(
    context: AgencyContext, record: Property, deal: Deal, previous_stage: DealStage, at: datetime
) -> None:
    """A lease may have rented the property already; then its status stays."""
    if deal.stage == DealStage.CANCELLED:
        if previous_stage in BINDING_STAGES and record.status == PropertyStatus.RESERVED:
            change_status(context, record, PropertyStatus.AVAILABLE, at=at)
        return
    if record.status == PropertyStatus.AVAILABLE:
        change_status(context, record, PropertyStatus.RESERVED, at=at)
    if deal.stage == DealStage.CLOSED and record.status == PropertyStatus.RESERVED:
        change_status(context, record, CLOSED_STATUSES[deal.operation], at=at)


def change_deal_stage(context: AgencyContext, deal: Deal, body: DealStageUpdate) -> None:
    record = context.get(Property, deal.property_id)
    validate_transition(context, deal, record, body)
    at = context.resolve_event_time(body.at)
    previous_stage = deal.stage

    apply_changes(deal, body.model_dump(exclude_unset=True, include=set(DealTerms.model_fields)))
    if body.stage == DealStage.CANCELLED:
        deal.cancellation_reason = body.reason
    if body.stage == DealStage.CLOSED:
        deal.closed_on = body.closed_on or context.get_local_date(at)
    enter_stage(context, deal, body.stage, at)
    prepare_deal(context, deal)
    update_property_status(context, record, deal, previous_stage, at)
