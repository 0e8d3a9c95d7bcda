"""What follows from a deal entering a stage: its history, the timelines and the client's stage."""

from datetime import datetime

from ochava.clients.models import Client, ClientStage
from ochava.clients.service import change_stage
from ochava.core.context import AgencyContext
from ochava.core.permissions import Permission
from ochava.deals.models import OPEN_STAGES, Deal, DealStage, DealStageChange
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import record_event


def release_client(context: AgencyContext, client_id: str, at: datetime) -> None:
    """Return a negotiating client to visiting once no open deal is left."""
    client = context.get(Client, client_id)
    open_deals = context.select(Deal).where(
        Deal.client_id == client_id, Deal.stage.in_(OPEN_STAGES)
    )
    if client.stage == ClientStage.NEGOTIATING and not context.exists(open_deals):
        change_stage(context, client, ClientStage.VISITING, at=at)


def update_client_stage(context: AgencyContext, deal: Deal, at: datetime) -> None:
    if deal.stage == DealStage.CANCELLED:
        release_client(context, deal.client_id, at)
        return
    stage = ClientStage.NEGOTIATING if deal.stage in OPEN_STAGES else ClientStage.CLOSED
    change_stage(context, context.get(Client, deal.client_id), stage, at=at)


def record_stage(context: AgencyContext, deal: Deal, previous_stage: DealStage | None) -> None:
    at = deal.stage_changed_at
    context.add(
        DealStageChange(
            deal_id=deal.id,
            previous_stage=previous_stage,
            stage=deal.stage,
            price=deal.price,
            currency=deal.currency,
            at=at,
            member_id=context.member_id,
        )
    )
    record_event(
        context,
        TimelineKind.DEAL_STAGE,
        at=at,
        client_id=deal.client_id,
        property_id=deal.property_id,
        ref_id=deal.id,
        permission=Permission.SALES,
        details={"stage": deal.stage, "price": deal.price, "currency": deal.currency},
    )
    update_client_stage(context, deal, at)


def enter_stage(context: AgencyContext, deal: Deal, stage: DealStage, at: datetime) -> None:
    previous_stage, deal.stage = deal.stage, stage
    # Phones' clocks differ; the history must stay in order for the reports' durations.
    deal.stage_changed_at = max(at, deal.stage_changed_at)
    record_stage(context, deal, previous_stage)
