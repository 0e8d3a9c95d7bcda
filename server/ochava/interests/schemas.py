from typing import Annotated

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import (
    Amount,
    Area,
    Count,
    Id,
    Latitude,
    Longitude,
    Name,
    Number,
    PositiveAmount,
    RequestSchema,
    ResponseSchema,
    make_partial,
)
from ochava.properties.enums import Operation, PropertyType

RadiusKm = Annotated[float, Field(gt=0, le=500)]


class InterestFields(RequestSchema):
    operation: Operation
    types: list[PropertyType] = Field(default=[], max_length=len(PropertyType))
    min_price: Amount | None = None
    max_price: PositiveAmount | None = None
    currency: Currency
    min_rooms: Count | None = None
    min_bedrooms: Count | None = None
    min_covered_m2: Area | None = None
    zones: list[Name] = Field(default=[], max_length=30)
    center_lat: Latitude | None = None
    center_lng: Longitude | None = None
    radius_km: RadiusKm | None = None
    active: bool = True


class NewInterest(InterestFields):
    id: Id | None = None


class InterestCreate(NewInterest):
    client_id: Id


@make_partial
class InterestUpdate(InterestFields):
    pass


class InterestQuery(PageQuery):
    client_id: Id | None = None


class InterestResponse(ResponseSchema):
    id: str
    client_id: str
    operation: Operation
    types: list[PropertyType]
    min_price: Number | None
    max_price: Number | None
    currency: Currency
    min_rooms: int | None
    min_bedrooms: int | None
    min_covered_m2: float | None
    zones: list[str]
    center_lat: float | None
    center_lng: float | None
    radius_km: float | None
    active: bool
