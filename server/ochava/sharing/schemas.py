from datetime import datetime
from typing import Literal

from pydantic import Field

from ochava.core.pagination import PageQuery
from ochava.core.schemas import Id, Name, RequestSchema, ResponseSchema
from ochava.listings.schemas import AgencyContact, ListingQuery
from ochava.sharing.models import PartnershipStatus


class PartnershipCreate(RequestSchema):
    id: Id | None = None
    agency_code: Name


class PartnershipQuery(PageQuery):
    status: PartnershipStatus | None = Field(default=None, description="Default: not revoked.")


class PartnershipParties(ResponseSchema):
    id: str
    status: PartnershipStatus
    inviter: AgencyContact
    invitee: AgencyContact
    created_at: datetime
    updated_at: datetime


class PartnershipResponse(ResponseSchema):
    id: str
    status: PartnershipStatus
    direction: Literal["incoming", "outgoing"]
    agency: AgencyContact = Field(description="The other agency.")
    created_at: datetime
    updated_at: datetime


class SharedPropertyQuery(ListingQuery):
    agency_id: Id | None = None
    client_id: Id | None = Field(default=None, description="Only what matches this client.")
