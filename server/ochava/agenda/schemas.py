from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from ochava.agenda.models import AgendaItemType, VisitOutcome
from ochava.core.date_ranges import DateRangeQuery
from ochava.core.schemas import Id, RequestSchema, ResponseSchema, Timestamp, make_partial

MAX_NOTES_LENGTH = 2_000

Notes = Annotated[str, StringConstraints(max_length=MAX_NOTES_LENGTH)]
DurationMinutes = Annotated[int, Field(gt=0, le=24 * 60)]


class AgendaItemFields(RequestSchema):
    type: AgendaItemType
    start: Timestamp
    duration_min: DurationMinutes = 30
    client_id: Id | None = None
    property_id: Id | None = None
    done: bool = False
    remind: bool = False
    outcome: VisitOutcome | None = None
    feedback: Notes | None = None
    notes: Notes | None = None


class AgendaItemCreate(AgendaItemFields):
    id: Id | None = None
    member_id: Id | None = Field(default=None, description="Defaults to the caller.")


@make_partial
class AgendaItemUpdate(AgendaItemFields):
    member_id: Id


class AgendaQuery(DateRangeQuery):
    member_id: Id | None = None
    client_id: Id | None = None
    property_id: Id | None = None
    type: AgendaItemType | None = None
    done: bool | None = None
    order: Literal["asc", "desc"] = "asc"


class AgendaItemResponse(ResponseSchema):
    id: str
    type: AgendaItemType
    start: datetime
    duration_min: int
    client_id: str | None
    property_id: str | None
    member_id: str
    call_id: str | None
    done: bool
    remind: bool
    outcome: VisitOutcome | None
    feedback: str | None
    notes: str | None
    member_name: str
    client_name: str | None
    phone: str | None
    property_address: str | None
    property_zone: str | None
