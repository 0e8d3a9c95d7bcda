from typing import Annotated

from fastapi import Query

from ochava.clients.models import Client
from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.timeline import service
from ochava.timeline.models import TimelineKind
from ochava.timeline.schemas import NoteCreate, NoteUpdate, TimelineEventResponse, TimelineQuery

router = create_tenant_router(Permission.RECORDS, tag="timeline")


@router.get("/timeline")
def list_timeline_events(
    context: Context, query: Annotated[TimelineQuery, Query()]
) -> Page[TimelineEventResponse]:
    return service.list_events(context, query)


@router.post("/notes", status_code=201)
def create_note(context: Context, body: NoteCreate) -> TimelineEventResponse:
    context.validate_reference(Client, body.client_id, field="clientId")
    note = service.record_event(
        context,
        TimelineKind.NOTE,
        event_id=body.id,
        client_id=body.client_id,
        at=context.resolve_event_time(body.at),
        details={"text": body.text},
    )
    return TimelineEventResponse.model_validate(note)


@router.patch("/notes/{note_id}")
def update_note(context: Context, note_id: str, body: NoteUpdate) -> TimelineEventResponse:
    note = service.get_note(context, note_id)
    note.details = {"text": body.text}
    return TimelineEventResponse.model_validate(note)


@router.delete("/notes/{note_id}", status_code=204)
def delete_note(context: Context, note_id: str) -> None:
    context.delete(service.get_note(context, note_id))
