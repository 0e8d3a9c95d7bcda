"""Turns a visitor's inquiry into a client, a timeline event, a follow-up and a news entry."""

from datetime import timedelta
from typing import Any

from ochava.accounts.models import Member
from ochava.agenda.service import create_follow_up
from ochava.clients.models import Client, LeadSource
from ochava.clients.schemas import ClientCreate
from ochava.clients.search import find_clients_by_contact
from ochava.clients.service import CLIENT_ROLES_BY_OPERATION, create_client
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.errors import FieldError
from ochava.core.permissions import Role
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import publish_news
from ochava.properties.models import Property
from ochava.timeline.models import TimelineEvent, TimelineKind
from ochava.timeline.service import record_event
from ochava.website.schemas import InquiryCreate

REPEAT_WINDOW = timedelta(hours=1)


def validate_contact(inquiry: InquiryCreate) -> None:
    if not inquiry.phone and not inquiry.email:
        raise FieldError("phone", code="contact_required", message="Send phone or email.")


def choose_assignee_id(
    context: AgencyContext, client: Client | None, record: Property | None
) -> str:
    """Return the client's agent, else the property's, else the oldest admin; active ones only."""
    for subject in (client, record):
        if subject and subject.agent_id and context.get(Member, subject.agent_id).active:
            return subject.agent_id
    admins = context.select(Member).where(Member.role == Role.ADMIN, Member.active)
    return context.session.scalars(admins.order_by(Member.row_id).limit(1)).one().id


def find_or_create_client(
    context: AgencyContext, inquiry: InquiryCreate, record: Property | None
) -> Client:
    """Anyone can type a client's phone, so an existing client is returned unchanged."""
    phones = [inquiry.phone] if inquiry.phone else []
    if clients := find_clients_by_contact(context, phones=phones, email=inquiry.email):
        return clients[0]
    fields = {
        "name": inquiry.name,
        "phones": phones,
        "email": inquiry.email,
        "roles": [CLIENT_ROLES_BY_OPERATION[record.operation]] if record else [],
        "leadSource": LeadSource.WEBSITE,
        "agentId": choose_assignee_id(context, None, record),
    }
    return create_client(context, ClientCreate.model_validate(fields))


def is_repeated(
    context: AgencyContext, client_id: str, property_id: str | None, details: dict[str, Any]
) -> bool:
    recent_events = context.select(TimelineEvent).where(
        TimelineEvent.client_id == client_id,
        TimelineEvent.at > context.now - REPEAT_WINDOW,
        TimelineEvent.kind == TimelineKind.INQUIRY,
    )
    return any(
        (event.property_id, event.details) == (property_id, details)
        for event in context.session.scalars(recent_events).all()
    )


def format_follow_up_notes(inquiry: InquiryCreate) -> str:
    sender = " · ".join(filter(None, ["Web", inquiry.name, inquiry.phone, inquiry.email]))
    return "\n".join(filter(None, [inquiry.message, sender]))


def receive_inquiry(
    context: AgencyContext, inquiry: InquiryCreate, record: Property | None
) -> None:
    """The caller has checked that the visitor may see `record`."""
    client = find_or_create_client(context, inquiry, record)
    property_id = record.id if record else None
    details = inquiry.model_dump(exclude={"property_id"})
    if is_repeated(context, client.id, property_id, details):
        return
    record_event(
        context,
        TimelineKind.INQUIRY,
        at=context.now,
        client_id=client.id,
        property_id=property_id,
        details=details,
    )
    create_follow_up(
        context,
        member_id=choose_assignee_id(context, client, record),
        start=context.now,
        client_id=client.id,
        property_id=property_id,
        notes=format_follow_up_notes(inquiry),
    )
    news_details = {"clientName": client.name, "address": record.address if record else None}
    publish_news(context, NewsKind.INQUIRY, NewsRefType.CLIENT, client.id, news_details)
    for resource in ("clients", "agenda"):
        mark_changed(context.session, context.agency_id, resource)
