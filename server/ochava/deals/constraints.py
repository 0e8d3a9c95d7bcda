"""The limits that deals put on writes to their properties and clients."""

from collections.abc import Collection
from datetime import datetime

from sqlalchemy import Select

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.deals.history import enter_stage
from ochava.deals.models import BINDING_STAGES, OPEN_STAGES, Deal, DealStage
from ochava.properties.enums import ON_MARKET_STATUSES
from ochava.properties.models import Property


def select_property_deals(
    context: AgencyContext, property_id: str, stages: Collection[DealStage] = tuple(DealStage)
) -> Select[Deal]:
    return context.select(Deal).where(Deal.property_id == property_id, Deal.stage.in_(stages))


def validate_no_binding_deal(context: AgencyContext, property_id: str) -> None:
    if context.exists(select_property_deals(context, property_id, BINDING_STAGES)):
        raise ConflictError(
            code="property_held_by_deal",
            message="A reserved or contracted deal holds the property: close or cancel it.",
        )


def validate_no_open_deal(context: AgencyContext, property_id: str) -> None:
    if context.exists(select_property_deals(context, property_id, OPEN_STAGES)):
        raise ConflictError(
            code="property_has_open_deal",
            message="operation cannot change while the property has an open deal.",
        )


def validate_property_has_no_deal(context: AgencyContext, property_id: str) -> None:
    if context.exists(select_property_deals(context, property_id)):
        raise ConflictError(code="property_has_deal", message="The property has a deal.")


def validate_client_has_no_deal(context: AgencyContext, client_id: str) -> None:
    if context.exists(context.select(Deal).where(Deal.client_id == client_id)):
        raise ConflictError(code="client_has_deal", message="The client has a deal.")


def cancel_obsolete_offers(context: AgencyContext, record: Property, at: datetime) -> None:
    """Cancel the open offers on a property that has left the market."""
    if record.status in ON_MARKET_STATUSES:
        return
    offers = select_property_deals(context, record.id, [DealStage.OFFER])
    for offer in context.session.scalars(offers).all():
        enter_stage(context, offer, DealStage.CANCELLED, at)
