from datetime import timedelta

from sqlalchemy import Select, func

from ochava.core.context import AgencyContext, MemberContext
from ochava.core.filters import build_ranked_filters
from ochava.core.permissions import Permission
from ochava.deals.models import OPEN_STAGES, Deal, DealStage, DealStageChange
from ochava.deals.schemas import DealQuery, DealResponse, DealStageChangeResponse, DealTotal

EXPIRY_NOTICE_PERIOD = timedelta(days=3)
MAX_EXPIRING_RESERVATION_COUNT = 10


def select_deals(context: AgencyContext, query: DealQuery) -> Select[Deal]:
    filters = build_ranked_filters(
        {
            Deal.property_id: query.property_id,
            Deal.client_id: query.client_id,
            Deal.stage: query.stage,
            Deal.agent_id: query.agent_id,
        }
    )
    if query.is_open:
        filters.append(Deal.stage.in_(OPEN_STAGES))
    return context.select(Deal).where(*filters)


def list_totals(context: AgencyContext, query: DealQuery) -> list[DealTotal]:
    statement = (
        select_deals(context, query)
        .with_only_columns(
            Deal.stage,
            Deal.currency,
            func.count().label("count"),
            func.sum(Deal.price).label("price"),
            func.sum(Deal.commission).label("commission"),
        )
        .group_by(Deal.stage, Deal.currency)
        .order_by(Deal.stage, Deal.currency)
    )
    return [DealTotal.model_validate(row) for row in context.session.execute(statement).mappings()]


def list_stage_changes(context: AgencyContext, deal: Deal) -> list[DealStageChangeResponse]:
    statement = context.select(DealStageChange).where(DealStageChange.deal_id == deal.id)
    changes = context.session.scalars(statement.order_by(DealStageChange.row_id.desc()))
    return [DealStageChangeResponse.model_validate(change) for change in changes]


def list_expiring_reservations(context: MemberContext) -> list[DealResponse]:
    """Return the reservations that expire soon or have expired, the latest expiry first.

    That order keeps old, unattended reservations from displacing those that can still be saved.
    """
    if not context.has_permission(Permission.SALES):
        return []
    statement = (
        context.select(Deal)
        .where(
            Deal.stage == DealStage.RESERVED,
            Deal.deposit_expires_on <= context.today + EXPIRY_NOTICE_PERIOD,
        )
        .order_by(Deal.deposit_expires_on.desc())
        .limit(MAX_EXPIRING_RESERVATION_COUNT)
    )
    return [DealResponse.model_validate(deal) for deal in context.session.scalars(statement)]
