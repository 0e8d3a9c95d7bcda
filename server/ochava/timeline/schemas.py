from datetime import datetime
from typing import Any

from pydantic import Field

from ochava.core.pagination import PageQuery
from ochava.core.schemas import Id, LongText, RequestSchema, ResponseSchema, Timestamp
from ochava.timeline.models import TimelineKind


class TimelineQuery(PageQuery):
    client_id: Id | None = None
    property_id: Id | None = None


class NoteUpdate(RequestSchema):
    text: LongText = Field(min_length=1)


class NoteCreate(NoteUpdate):
    id: Id | None = None
    client_id: Id
    at: Timestamp | None = None


class TimelineEventResponse(ResponseSchema):
    id: str
    kind: TimelineKind
    at: datetime
    ref_id: str | None
    client_id: str | None
    property_id: str | None
    member_name: str | None
    client_name: str | None
    property_address: str | None
    details: dict[str, Any]
