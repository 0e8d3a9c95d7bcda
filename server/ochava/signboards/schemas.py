from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Id,
    RequestSchema,
    ResponseSchema,
    ShortText,
    Timestamp,
    make_partial,
)
from ochava.signboards.models import SignboardStatus

LOCATION_DESCRIPTION = "A property's id, or warehouse, damaged or lost."


class SignboardFields(RequestSchema):
    code: Annotated[str, StringConstraints(min_length=1, max_length=40)]
    size: ShortText | None = None


class SignboardCreate(SignboardFields):
    id: Id | None = None


@make_partial
class SignboardUpdate(SignboardFields):
    status: Literal[SignboardStatus.WAREHOUSE, SignboardStatus.DAMAGED, SignboardStatus.LOST]
    at: Timestamp | None


class SignMoveCreate(RequestSchema):
    id: Id | None = None
    property_id: Id | None = Field(description="Null for the warehouse.")
    at: Timestamp | None = None


class SignboardQuery(PageQuery):
    q: ShortText = ""
    status: SignboardStatus | None = None
    property_id: Id | None = None


class SignboardResponse(ResponseSchema):
    id: str
    code: str
    size: str | None
    status: SignboardStatus
    property_id: str | None
    property_address: str | None
    placed_at: datetime | None
    created_at: datetime


class SignboardCount(ResponseSchema):
    status: SignboardStatus
    count: int


class SignMoveResponse(ResponseSchema):
    id: str
    signboard_id: str
    origin: str = Field(alias="from", description=LOCATION_DESCRIPTION)
    destination: str = Field(alias="to", description=LOCATION_DESCRIPTION)
    from_address: str | None
    to_address: str | None
    at: datetime
    member_id: str | None
    member_name: str | None
