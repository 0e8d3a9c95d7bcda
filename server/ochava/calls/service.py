from ochava.agenda.references import validate_references
from ochava.calls.follow_ups import add_follow_up, remove_follow_up, update_follow_up
from ochava.calls.models import Call
from ochava.calls.schemas import CallCreate, CallQuery, CallResponse, CallUpdate
from ochava.core.context import AgencyContext, MemberContext, apply_changes
from ochava.core.date_ranges import build_date_range_filters
from ochava.core.filters import build_ranked_filters
from ochava.core.pagination import Page, paginate
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import delete_events, record_event


def list_calls(context: AgencyContext, query: CallQuery) -> Page[CallResponse]:
    statement = context.select(Call).where(
        *build_ranked_filters(
            {
                Call.client_id: query.client_id,
                Call.property_id: query.property_id,
                Call.result: query.result,
                Call.member_id: query.member_id,
                Call.direction: query.direction,
            }
        ),
        *build_date_range_filters(Call.at, context.time_zone, query.from_date, query.to_date),
    )
    return paginate(
        context.session, statement, query, schema=CallResponse, order_by=[Call.at, Call.row_id]
    )


def record_call(context: AgencyContext, call: Call) -> None:
    if not (call.client_id or call.property_id):
        return
    event = record_event(
        context,
        TimelineKind.CALL,
        # The app shows a queued entry under this id until the server's entry replaces it.
        event_id=call.id,
        ref_id=call.id,
        client_id=call.client_id,
        property_id=call.property_id,
        at=call.at,
        details={"direction": call.direction, "result": call.result, "notes": call.notes},
    )
    event.member_id = call.member_id


def create_call(context: MemberContext, body: CallCreate) -> Call:
    validate_references(context, body)
    call = Call(**body.model_dump())
    call.member_id = body.member_id or context.member_id
    call.at = context.resolve_event_time(body.at)
    context.add(call)
    record_call(context, call)
    if call.follow_up:
        add_follow_up(context, call, call.follow_up)
    return call


def update_call(context: AgencyContext, call: Call, body: CallUpdate) -> None:
    validate_references(context, body)
    values = body.model_dump(exclude_unset=True)
    changes = {name: value for name, value in values.items() if value != getattr(call, name)}
    apply_changes(call, changes)
    call.at = context.resolve_event_time(call.at)
    delete_events(context, call.id)
    record_call(context, call)
    update_follow_up(context, call, changes)


def delete_call(context: AgencyContext, call: Call) -> None:
    remove_follow_up(context, call)
    delete_events(context, call.id)
    context.delete(call)
