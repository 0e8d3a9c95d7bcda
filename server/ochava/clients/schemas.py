from datetime import datetime

from pydantic import ConfigDict, Field

from ochava.clients.models import ClientRole, ClientStage, LeadSource
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Email,
    Id,
    LongText,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
    ShortText,
    Timestamp,
    make_partial,
)
from ochava.interests.schemas import InterestResponse, NewInterest
from ochava.properties.enums import Operation, PropertyType


class ClientFields(RequestSchema):
    name: Name
    phones: list[Phone] = Field(default=[], max_length=10)
    email: Email | None = None
    roles: list[ClientRole] = Field(default=[], max_length=len(ClientRole))
    stage: ClientStage = ClientStage.NEW
    notes: LongText | None = None
    lead_source: LeadSource | None = None
    tax_id: ShortText | None = None
    agent_id: Id | None = None
    at: Timestamp | None = Field(default=None, description="When the write was made.")


class ClientCreate(ClientFields):
    id: Id | None = None
    interests: list[NewInterest] = Field(default=[], max_length=20)


@make_partial
class ClientUpdate(ClientFields):
    pass


class ClientQuery(PageQuery):
    q: ShortText = ""
    stage: ClientStage | None = None
    role: ClientRole | None = None
    agent_id: Id | None = None
    operation: Operation | None = Field(default=None, description="Of an active interest.")
    type: PropertyType | None = Field(default=None, description="Of an active interest.")


class DuplicateQuery(RequestSchema):
    model_config = ConfigDict(extra="ignore")

    phone: list[ShortText] = Field(default=[], max_length=10)
    email: str | None = Field(default=None, max_length=254)
    exclude_id: Id | None = None


class ClientContact(ResponseSchema):
    id: str
    name: str
    phones: list[str]
    email: str | None


class InterestCompact(ResponseSchema):
    id: str
    operation: Operation
    types: list[PropertyType]
    active: bool


class ClientCompact(ClientContact):
    """What the app needs to search, filter and call offline."""

    roles: list[ClientRole]
    stage: ClientStage
    agent_id: str | None
    interests: list[InterestCompact]


class ClientResponse(ClientContact):
    roles: list[ClientRole]
    stage: ClientStage
    notes: str | None
    lead_source: LeadSource | None
    tax_id: str | None
    agent_id: str | None
    property_count: int
    interests: list[InterestResponse]
    created_at: datetime
    updated_at: datetime
