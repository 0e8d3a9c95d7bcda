"""Keeps the one agenda item of a call in step with the call."""

from collections.abc import Mapping
from datetime import date, datetime, time
from uuid import NAMESPACE_URL, uuid5

from ochava.agenda.models import AgendaItem
from ochava.agenda.service import apply_item_changes, create_follow_up, delete_item
from ochava.calls.models import Call
from ochava.core.context import AgencyContext

FOLLOW_UP_TIME = time(10)
SHARED_FIELDS = ("client_id", "property_id", "member_id")


def derive_follow_up_id(call_id: str) -> str:
    """The app derives the same id, so it can edit the item before the call has been sent."""
    return str(uuid5(NAMESPACE_URL, f"calls/{call_id}/follow-up"))


def find_follow_up(context: AgencyContext, call: Call) -> AgendaItem | None:
    return context.session.scalar(context.select(AgendaItem).where(AgendaItem.call_id == call.id))


def add_follow_up(context: AgencyContext, call: Call, follow_up: date) -> None:
    create_follow_up(
        context,
        item_id=derive_follow_up_id(call.id),
        call_id=call.id,
        member_id=call.member_id,
        client_id=call.client_id,
        property_id=call.property_id,
        start=datetime.combine(follow_up, FOLLOW_UP_TIME, context.time_zone),
    )


def update_follow_up(context: AgencyContext, call: Call, changes: Mapping[str, object]) -> None:
    """`changes` holds the fields of `call` that have a new value."""
    item = find_follow_up(context, call)
    if item is None:
        if call.follow_up:
            add_follow_up(context, call, call.follow_up)
        return
    if call.follow_up is None and not item.done:
        delete_item(context, item)
        return

    item_changes = {name: changes[name] for name in SHARED_FIELDS if name in changes}
    if call.follow_up and "follow_up" in changes:
        local_time = item.start.astimezone(context.time_zone).time()
        item_changes["start"] = datetime.combine(call.follow_up, local_time, context.time_zone)
        item_changes["done"] = False
    apply_item_changes(context, item, item_changes)


def remove_follow_up(context: AgencyContext, call: Call) -> None:
    """Delete the open item of `call`. A completed one stays in the agenda, unlinked."""
    item = find_follow_up(context, call)
    if item and item.done:
        item.call_id = None
    elif item:
        delete_item(context, item)
