from datetime import date, datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from ochava.agenda.schemas import Notes
from ochava.calls.models import CallDirection
from ochava.core.date_ranges import DateRangeQuery
from ochava.core.schemas import (
    CalendarDate,
    Id,
    Phone,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    make_partial,
)

CallResult = Annotated[str, StringConstraints(max_length=500)]


class CallFields(RequestSchema):
    direction: CallDirection
    client_id: Id | None = None
    property_id: Id | None = None
    phone: Phone | None = None
    result: CallResult | None = None
    follow_up: CalendarDate | None = None
    notes: Notes | None = None


class CallCreate(CallFields):
    id: Id | None = None
    member_id: Id | None = Field(default=None, description="Defaults to the caller.")
    at: Timestamp | None = None


@make_partial
class CallUpdate(CallFields):
    member_id: Id
    at: Timestamp


class CallQuery(DateRangeQuery):
    client_id: Id | None = None
    property_id: Id | None = None
    member_id: Id | None = None
    direction: CallDirection | None = None
    result: CallResult | None = None


class CallResponse(ResponseSchema):
    id: str
    direction: CallDirection
    at: datetime
    client_id: str | None
    property_id: str | None
    member_id: str
    phone: str | None
    result: str | None
    follow_up: date | None
    notes: str | None
    member_name: str
    client_name: str | None
    property_address: str | None
