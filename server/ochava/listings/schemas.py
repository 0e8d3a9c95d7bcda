"""What leaves an agency. Partners, the feed and public pages get these fields and no others."""

from datetime import datetime
from typing import Self

from ochava.core.countries import Country
from ochava.core.money import Currency
from ochava.core.pagination import PageQuery
from ochava.core.schemas import Amount, Count, Number, ResponseSchema, ShortText
from ochava.properties.enums import LocationPrecision, Operation, PropertyStatus, PropertyType
from ochava.properties.schemas import PhotoResponse


class ListingQuery(PageQuery):
    """Filters are an allowlist too: one on a private field would reveal its value."""

    q: ShortText = ""
    operation: Operation | None = None
    type: PropertyType | None = None
    zone: ShortText | None = None
    currency: Currency | None = None
    min_price: Amount | None = None
    max_price: Amount | None = None
    min_rooms: Count | None = None
    min_bedrooms: Count | None = None


class AgencyContact(ResponseSchema):
    id: str
    name: str
    country: Country
    phone: str | None
    email: str | None
    licence_number: str | None
    logo_url: str | None


class Listing(ResponseSchema):
    """It extends no internal schema, so that a new property field stays private by default."""

    id: str
    reference_number: int
    address: str
    zone: str | None
    lat: float | None
    lng: float | None
    location_precision: LocationPrecision | None
    type: PropertyType
    operation: Operation
    status: PropertyStatus
    rooms: int | None
    bedroom_count: int | None
    bathroom_count: int | None
    covered_m2: float | None
    total_m2: float | None
    price: Number
    currency: Currency
    building_fee: Number | None
    building_fee_currency: Currency | None
    description: str | None
    photos: list[PhotoResponse]
    cover_thumbnail_url: str | None
    agency: AgencyContact
    updated_at: datetime

    def prefix_photo_urls(self, url_prefix: str) -> Self:
        """Point the photos at the routes of one audience, which check that audience's access."""
        for photo in self.photos:
            photo.url = url_prefix + photo.url
            photo.thumbnail_url = url_prefix + photo.thumbnail_url
        if self.cover_thumbnail_url:
            self.cover_thumbnail_url = url_prefix + self.cover_thumbnail_url
        return self
