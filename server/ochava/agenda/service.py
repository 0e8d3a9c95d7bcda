from datetime import date, datetime

from ochava.agenda.models import AgendaItem, AgendaItemType
from ochava.agenda.references import validate_references
from ochava.agenda.schemas import MAX_NOTES_LENGTH, AgendaItemCreate, AgendaItemUpdate
from ochava.calls.models import Call
from ochava.core.context import AgencyContext, MemberContext, apply_changes
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import delete_events, record_event

FOLLOW_UP_DURATION_MINUTES = 15


def record_visit(context: AgencyContext, item: AgendaItem) -> None:
    """Add a completed visit to the timelines of its client and its property."""
    is_completed_visit = item.done and item.type == AgendaItemType.VISIT
    if not is_completed_visit or not (item.client_id or item.property_id):
        return
    event = record_event(
        context,
        TimelineKind.VISIT,
        # The app shows a queued entry under this id until the server's entry replaces it.
        event_id=item.id,
        ref_id=item.id,
        client_id=item.client_id,
        property_id=item.property_id,
        at=context.resolve_event_time(item.start),
        details={"outcome": item.outcome, "feedback": item.feedback},
    )
    event.member_id = item.member_id


def set_call_follow_up(context: AgencyContext, item: AgendaItem, follow_up: date | None) -> None:
    if item.call_id:
        context.get(Call, item.call_id).follow_up = follow_up


def create_item(context: MemberContext, body: AgendaItemCreate) -> AgendaItem:
    validate_references(context, body)
    item = AgendaItem(**body.model_dump())
    item.member_id = body.member_id or context.member_id
    context.add(item)
    record_visit(context, item)
    return item


def create_follow_up(
    context: AgencyContext,
    *,
    member_id: str,
    start: datetime,
    client_id: str | None,
    property_id: str | None,
    notes: str | None = None,
    call_id: str | None = None,
    item_id: str | None = None,
) -> AgendaItem:
    """Ask `member_id` to call back. The context needs no member; the caller validates the ids."""
    return context.add(
        AgendaItem(
            id=item_id,
            type=AgendaItemType.CALL,
            start=start,
            duration_min=FOLLOW_UP_DURATION_MINUTES,
            client_id=client_id,
            property_id=property_id,
            member_id=member_id,
            call_id=call_id,
            done=False,
            remind=False,
            notes=notes and notes[:MAX_NOTES_LENGTH],
        )
    )


def apply_item_changes(
    context: AgencyContext, item: AgendaItem, changes: dict[str, object]
) -> None:
    apply_changes(item, changes)
    if "start" in changes:
        set_call_follow_up(context, item, context.get_local_date(item.start))
    delete_events(context, item.id)
    record_visit(context, item)


def update_item(context: AgencyContext, item: AgendaItem, body: AgendaItemUpdate) -> None:
    validate_references(context, body)
    apply_item_changes(context, item, body.model_dump(exclude_unset=True))


def delete_item(context: AgencyContext, item: AgendaItem) -> None:
    set_call_follow_up(context, item, None)
    delete_events(context, item.id)
    context.delete(item)
