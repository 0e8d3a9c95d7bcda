from datetime import datetime

from ochava.clients.schemas import ClientContact
from ochava.core.pagination import PageQuery
from ochava.core.schemas import Id, RequestSchema, ResponseSchema, Timestamp, make_partial
from ochava.interests.schemas import InterestResponse
from ochava.properties.schemas import PropertySummary


class MatchQuery(PageQuery):
    property_id: Id | None = None
    client_id: Id | None = None
    seen: bool | None = None
    dismissed: bool = False


@make_partial
class MatchUpdate(RequestSchema):
    seen: bool
    dismissed: bool


class MatchSelection(RequestSchema):
    property_id: Id | None = None
    client_id: Id | None = None
    # Excludes later matches, which the sender of a queued request has never seen.
    created_until: Timestamp | None = None


class MatchResponse(ResponseSchema):
    id: str
    interest_id: str
    property_id: str
    client_id: str
    seen: bool
    dismissed: bool
    created_at: datetime
    property: PropertySummary
    client: ClientContact
    interest: InterestResponse
