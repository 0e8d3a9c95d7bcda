from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.clients.service import CLIENT_ROLES_BY_OPERATION, add_role
from ochava.core.context import AgencyContext, MemberContext, apply_changes
from ochava.core.errors import ConflictError, FieldError
from ochava.core.money import MAX_AMOUNT, round_amount, validate_precision
from ochava.core.permissions import Permission
from ochava.deals.history import record_stage, release_client
from ochava.deals.models import BINDING_STAGES, Deal, DealStage
from ochava.deals.schemas import DealCreate, DealUpdate
from ochava.properties.enums import ON_MARKET_STATUSES, Operation
from ochava.properties.models import Property
from ochava.timeline.service import delete_events

MAX_SALE_COMMISSION_PCT = 100


def validate_sale_commission(deal: Deal) -> None:
    for field, commission_pct in (
        ("buyerCommissionPct", deal.buyer_commission_pct),
        ("sellerCommissionPct", deal.seller_commission_pct),
    ):
        if commission_pct > MAX_SALE_COMMISSION_PCT:
            message = f"{field} of a sale must not exceed {MAX_SALE_COMMISSION_PCT}."
            raise FieldError(field, code="too_large", message=message)


def prepare_deal(context: AgencyContext, deal: Deal) -> None:
    """Check the rules that span fields, and set the derived columns."""
    validate_precision(deal.price, deal.currency, field="price")
    if deal.deposit is None:
        deal.deposit_currency = None
    else:
        deal.deposit_currency = deal.deposit_currency or deal.currency
        validate_precision(deal.deposit, deal.deposit_currency, field="deposit")
    if deal.closed_on and deal.stage != DealStage.CLOSED:
        raise FieldError("closedOn", code="invalid", message="Only a closed deal has closedOn.")
    if deal.closed_on and deal.closed_on > context.today:
        raise FieldError(
            "closedOn", code="closing_in_future", message="closedOn must not be after today."
        )
    if deal.operation == Operation.SALE:
        validate_sale_commission(deal)
    commission_pct = deal.buyer_commission_pct + deal.seller_commission_pct
    deal.commission = round_amount(deal.price * commission_pct / 100, deal.currency)
    if deal.commission > MAX_AMOUNT:
        raise FieldError("price", code="too_large", message=f"commission exceeds {MAX_AMOUNT}.")


def validate_on_market(record: Property) -> None:
    if record.status not in ON_MARKET_STATUSES:
        raise ConflictError(
            code="property_not_on_market",
            message=f"The property is {record.status}, not available or reserved.",
        )


def create_deal(context: AgencyContext, body: DealCreate) -> Deal:
    record = context.get_reference(Property, body.property_id, field="propertyId")
    client = context.get_reference(Client, body.client_id, field="clientId")
    context.validate_reference(Member, body.agent_id, field="agentId")
    if client.id == record.owner_client_id:
        raise FieldError(
            "clientId", code="client_is_owner", message="The client owns the property."
        )
    at = context.resolve_event_time(body.at)
    deal = Deal(
        **body.model_dump(exclude={"at", "agent_id"}),
        agent_id=body.agent_id or context.member_id,
        operation=record.operation,
        stage=DealStage.OFFER,
        stage_changed_at=at,
        created_at=at,
    )
    prepare_deal(context, deal)
    context.add(deal)
    validate_on_market(record)
    add_role(client, CLIENT_ROLES_BY_OPERATION[deal.operation])
    record_stage(context, deal, None)
    return deal


def update_deal(context: AgencyContext, deal: Deal, body: DealUpdate) -> None:
    context.validate_reference(Member, body.agent_id, field="agentId")
    apply_changes(deal, body.model_dump(exclude_unset=True))
    prepare_deal(context, deal)
    # Expires agent_name, which SQL computes.
    context.session.flush()


def delete_deal(context: MemberContext, deal: Deal) -> None:
    if deal.stage in BINDING_STAGES:
        raise ConflictError(
            code="deal_holds_property", message=f"Cancel a {deal.stage} deal before deleting it."
        )
    if deal.stage == DealStage.CLOSED:
        context.require_permission(Permission.ADMINISTRATION)
    delete_events(context, deal.id)
    context.delete(deal)
    if deal.stage == DealStage.OFFER:
        release_client(context, deal.client_id, context.now)
