from collections.abc import Mapping
from datetime import datetime
from typing import Any

from sqlalchemy import delete, update

from ochava.core.context import AgencyContext, MemberContext
from ochava.core.errors import FieldError, build_not_found_error
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import PERMISSIONS_BY_ROLE, Permission
from ochava.timeline.models import TimelineEvent, TimelineKind
from ochava.timeline.schemas import TimelineEventResponse, TimelineQuery


def record_event(
    context: AgencyContext,
    kind: TimelineKind,
    *,
    at: datetime,
    details: Mapping[str, Any],
    client_id: str | None = None,
    property_id: str | None = None,
    ref_id: str | None = None,
    event_id: str | None = None,
    permission: Permission = Permission.RECORDS,
) -> TimelineEvent:
    return context.add(
        TimelineEvent(
            id=event_id,
            kind=kind,
            at=at,
            client_id=client_id,
            property_id=property_id,
            member_id=context.member_id,
            ref_id=ref_id,
            permission=permission,
            details=details,
        )
    )


def delete_events(context: AgencyContext, ref_id: str) -> None:
    context.session.execute(
        delete(TimelineEvent).where(
            TimelineEvent.agency_id == context.agency_id, TimelineEvent.ref_id == ref_id
        )
    )


def unlink_client_events(context: AgencyContext, client_id: str) -> None:
    """Keep the events that also belong to a property when their client is deleted."""
    context.session.execute(
        update(TimelineEvent)
        .where(
            TimelineEvent.agency_id == context.agency_id,
            TimelineEvent.client_id == client_id,
            TimelineEvent.property_id.is_not(None),
        )
        .values(client_id=None)
    )


def unlink_property_events(context: AgencyContext, property_id: str) -> None:
    """Keep the events that also belong to a client when their property is deleted."""
    context.session.execute(
        update(TimelineEvent)
        .where(
            TimelineEvent.agency_id == context.agency_id,
            TimelineEvent.property_id == property_id,
            TimelineEvent.client_id.is_not(None),
        )
        .values(property_id=None)
    )


def list_events(context: MemberContext, query: TimelineQuery) -> Page[TimelineEventResponse]:
    filters = build_equality_filters(
        {TimelineEvent.client_id: query.client_id, TimelineEvent.property_id: query.property_id}
    )
    if not filters:
        raise FieldError("clientId", code="required", message="Send clientId or propertyId.")
    is_visible = TimelineEvent.permission.in_(PERMISSIONS_BY_ROLE[context.role])
    return paginate(
        context.session,
        context.select(TimelineEvent).where(is_visible, *filters),
        query,
        schema=TimelineEventResponse,
        order_by=[TimelineEvent.at, TimelineEvent.row_id],
    )


def get_note(context: AgencyContext, note_id: str) -> TimelineEvent:
    event = context.find(TimelineEvent, note_id)
    if event is None or event.kind != TimelineKind.NOTE:
        raise build_not_found_error("Note")
    return event
