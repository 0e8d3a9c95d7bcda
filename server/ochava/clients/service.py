from datetime import datetime

from ochava.accounts.models import Member
from ochava.clients.models import Client, ClientRole, ClientStage, ClientStageChange
from ochava.clients.schemas import ClientCreate, ClientUpdate
from ochava.clients.search import build_search_text
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import FieldError
from ochava.interests.service import insert_interest
from ochava.matching.service import match_interests
from ochava.properties.enums import Operation
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import record_event

CLIENT_ROLES_BY_OPERATION = {Operation.SALE: ClientRole.BUYER, Operation.RENT: ClientRole.TENANT}


def prepare_client(context: AgencyContext, client: Client) -> None:
    """Check the rules that span fields, and set the derived columns."""
    if not client.phones and not client.email:
        raise FieldError(
            "phones", code="contact_required", message="A client needs a phone or an email."
        )
    client.roles = list(dict.fromkeys(client.roles))
    client.search_text = build_search_text(client, context.country)
    client.updated_at = context.now


def record_stage(
    context: AgencyContext, client: Client, previous_stage: ClientStage | None, at: datetime
) -> None:
    context.add(
        ClientStageChange(
            client_id=client.id,
            previous_stage=previous_stage,
            stage=client.stage,
            at=at,
            member_id=context.member_id,
        )
    )
    record_event(
        context,
        TimelineKind.STAGE_CHANGE if previous_stage else TimelineKind.CLIENT_CREATED,
        client_id=client.id,
        at=at,
        details={"previousStage": previous_stage, "stage": client.stage},
    )


def insert_client(context: AgencyContext, body: ClientCreate) -> Client:
    """Store a client without interests. The caller has validated `agent_id`."""
    at = context.resolve_event_time(body.at)
    client = Client(**body.model_dump(exclude={"interests", "at"}), created_at=at)
    client.agent_id = body.agent_id or context.member_id
    prepare_client(context, client)
    context.add(client)
    record_stage(context, client, None, at)
    return client


def create_client(context: AgencyContext, body: ClientCreate) -> Client:
    context.validate_reference(Member, body.agent_id, field="agentId")
    client = insert_client(context, body)
    interests = [
        insert_interest(context, client.id, interest, field_prefix=f"interests.{index}.")
        for index, interest in enumerate(body.interests)
    ]
    if interests:
        match_interests(context, client, interests)
    return client


def update_client(context: AgencyContext, client: Client, body: ClientUpdate) -> None:
    context.validate_reference(Member, body.agent_id, field="agentId")
    apply_changes(client, body.model_dump(exclude_unset=True, exclude={"stage", "at"}))
    prepare_client(context, client)
    if "stage" in body.model_fields_set:
        change_stage(context, client, body.stage, at=body.at)


def change_stage(
    context: AgencyContext, client: Client, stage: ClientStage, *, at: datetime | None = None
) -> None:
    if stage == client.stage:
        return
    previous_stage, client.stage = client.stage, stage
    client.updated_at = context.now
    record_stage(context, client, previous_stage, context.resolve_event_time(at))


def add_role(client: Client, role: ClientRole) -> None:
    if role not in client.roles:
        client.roles = [*client.roles, role]
