from datetime import datetime
from typing import Literal

from pydantic import Field, computed_field

from ochava.clients.schemas import ClientContact
from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Amount,
    Area,
    Count,
    Id,
    Latitude,
    Longitude,
    LongText,
    Name,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    ShortText,
    Timestamp,
    make_partial,
)
from ochava.properties.enums import LocationPrecision, Operation, PropertyStatus, PropertyType
from ochava.properties.transitions import get_allowed_statuses

MAX_PHOTO_COUNT = 40


class PropertyFields(RequestSchema):
    address: Name
    unit_number: ShortText | None = None
    zone: ShortText | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_precision: LocationPrecision | None = None
    type: PropertyType
    operation: Operation
    rooms: Count | None = None
    bedroom_count: Count | None = None
    bathroom_count: Count | None = None
    covered_m2: Area | None = None
    total_m2: Area | None = None
    price: PositiveAmount | None = None
    currency: Currency | None = None
    building_fee: Amount | None = None
    building_fee_currency: Currency | None = None
    description: LongText | None = None
    publish_web: bool = False
    shared: bool = False
    owner_client_id: Id | None = None
    agent_id: Id | None = None
    at: Timestamp | None = Field(default=None, description="When the write was made.")


class PropertyCreate(PropertyFields):
    id: Id | None = None
    status: Literal[PropertyStatus.APPRAISAL, PropertyStatus.AVAILABLE] = PropertyStatus.AVAILABLE


@make_partial
class PropertyUpdate(PropertyFields):
    # What the editor saw. If the stored price differs, a colleague changed it meanwhile.
    previous_price: Amount | None = None
    previous_currency: Currency | None = None


class StatusUpdate(RequestSchema):
    status: PropertyStatus
    at: Timestamp | None = None


class PhotoOrder(RequestSchema):
    photo_ids: list[Id] = Field(max_length=MAX_PHOTO_COUNT)


class PropertyQuery(PageQuery):
    q: ShortText = ""
    operation: Operation | None = None
    type: PropertyType | None = None
    status: PropertyStatus | None = None
    currency: Currency | None = None
    min_price: Amount | None = None
    max_price: Amount | None = None
    owner_client_id: Id | None = None
    agent_id: Id | None = None
    has_location: bool | None = None


class PhotoResponse(ResponseSchema):
    id: str
    url: str
    thumbnail_url: str


class PropertyCompact(ResponseSchema):
    id: str
    reference_number: int
    address: str
    unit_number: str | None
    zone: str | None
    type: PropertyType
    operation: Operation
    status: PropertyStatus
    price: Number | None
    currency: Currency | None
    owner_client_id: str | None
    agent_id: str | None
    covered_m2: float | None
    total_m2: float | None


class PropertySummary(PropertyCompact):
    lat: float | None
    lng: float | None
    location_precision: LocationPrecision | None
    rooms: int | None
    bedroom_count: int | None
    bathroom_count: int | None
    building_fee: Number | None
    building_fee_currency: Currency | None
    description: str | None
    publish_web: bool
    shared: bool
    cover_thumbnail_url: str | None
    match_count: int
    created_at: datetime
    updated_at: datetime


class PropertyDetail(PropertySummary):
    photos: list[PhotoResponse]
    owner: ClientContact | None
    agent_name: str | None
    has_active_lease: bool = False

    @computed_field  # type: ignore[prop-decorator]
    @property
    def allowed_statuses(self) -> list[PropertyStatus]:
        statuses = get_allowed_statuses(self.status, self.operation)
        if self.has_active_lease:
            return [status for status in statuses if status != PropertyStatus.AVAILABLE]
        return statuses
