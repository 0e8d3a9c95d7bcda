from datetime import datetime
from decimal import Decimal

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.accounts.models import Agency, Member
from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.properties.enums import LocationPrecision, Operation, PropertyStatus, PropertyType

FILTER_COLUMNS = ("operation", "type", "status", "currency", "price", "rooms", "bedroom_count")


class Photo(TenantRecord):
    __tablename__ = "photos"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_index("property_id", "position"),
    )

    property_id: Mapped[str]
    position: Mapped[int]
    # Names the files. The server chooses it, whereas the app may choose `id`.
    file_key: Mapped[str]

    @property
    def url(self) -> str:
        return f"/photos/{self.id}"

    @property
    def thumbnail_url(self) -> str:
        return f"/photos/{self.id}/thumbnail"


class Property(TenantRecord):
    __tablename__ = "properties"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("owner_client_id", "clients"),
        tenant_foreign_key("agent_id", "members"),
        tenant_index("owner_client_id", "reference_number"),
        tenant_index("zone_key", "zone"),
        tenant_index("status", "created_at", "relisted_at", "id"),
        # These two give the list its order and answer its filters without reading the table.
        tenant_index("status", "reference_number", "operation", "type", "currency", "price"),
        tenant_index("reference_number", *FILTER_COLUMNS),
        # Answers the matcher without reading the table.
        tenant_index(
            *("status", "operation", "currency", "price", "type", "zone_key", "rooms"),
            *("bedroom_count", "covered_m2", "lat", "lng", "location_precision", "owner_client_id"),
        ),
        # Answers a search within a radius without reading the table.
        tenant_index("lat", "lng", "location_precision", *FILTER_COLUMNS),
        # These two give the order of partners' lists and of the website feed.
        tenant_index("shared", "row_id", *FILTER_COLUMNS),
        tenant_index("publish_web", "status", "reference_number", "zone_key", "zone"),
        Index(
            "ix_properties_located",
            *("agency_id", "reference_number", "lat", "lng"),
            sqlite_where=text("lat IS NOT NULL"),
        ),
        Index(
            "ix_properties_unlocated",
            *("agency_id", "lat", "reference_number"),
            sqlite_where=text("lat IS NULL"),
        ),
    )

    reference_number: Mapped[int]
    address: Mapped[str]
    unit_number: Mapped[str | None]
    zone: Mapped[str | None]
    # The zone without case or accents.
    zone_key: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    location_precision: Mapped[LocationPrecision | None]
    type: Mapped[PropertyType]
    operation: Mapped[Operation]
    status: Mapped[PropertyStatus]
    rooms: Mapped[int | None]
    bedroom_count: Mapped[int | None]
    bathroom_count: Mapped[int | None]
    covered_m2: Mapped[float | None]
    total_m2: Mapped[float | None]
    price: Mapped[Decimal | None]
    currency: Mapped[Currency | None]
    building_fee: Mapped[Decimal | None]
    building_fee_currency: Mapped[Currency | None]
    publish_web: Mapped[bool]
    shared: Mapped[bool]
    owner_client_id: Mapped[str | None]
    agent_id: Mapped[str | None]
    cover_photo_id: Mapped[str | None]
    # Clients with a match that is not dismissed. Maintained by database triggers on matches.
    match_count: Mapped[int] = mapped_column(default=0)
    # When it last came on the market, unless that was on its creation.
    relisted_at: Mapped[datetime | None]
    updated_at: Mapped[datetime]
    description: Mapped[str | None]

    agency: Mapped[Agency] = relationship(viewonly=True)
    owner: Mapped[Client | None] = relationship(viewonly=True)
    agent: Mapped[Member | None] = relationship(viewonly=True)
    photos: Mapped[list[Photo]] = relationship(viewonly=True, order_by=Photo.position)

    @property
    def cover_thumbnail_url(self) -> str | None:
        return f"/photos/{self.cover_photo_id}/thumbnail" if self.cover_photo_id else None

    @property
    def agent_name(self) -> str | None:
        return self.agent.name if self.agent else None


class PropertyStatusChange(TenantRecord):
    __tablename__ = "property_status_changes"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("property_id"),
        tenant_index("status", "at"),
    )

    property_id: Mapped[str]
    previous_status: Mapped[PropertyStatus | None]
    status: Mapped[PropertyStatus]
    at: Mapped[datetime]
    member_id: Mapped[str | None]


class PropertyPriceChange(TenantRecord):
    __tablename__ = "property_price_changes"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("property_id"),
    )

    property_id: Mapped[str]
    previous_price: Mapped[Decimal | None]
    previous_currency: Mapped[Currency | None]
    price: Mapped[Decimal | None]
    currency: Mapped[Currency | None]
    at: Mapped[datetime]
    member_id: Mapped[str | None]
