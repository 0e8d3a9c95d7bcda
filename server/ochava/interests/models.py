from decimal import Decimal

from sqlalchemy.orm import Mapped

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.properties.enums import Operation


class Interest(TenantRecord):
    """What a client is looking for. An empty bound or list does not constrain."""

    __tablename__ = "interests"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("client_id", "clients", cascade=True),
        tenant_index(),
        tenant_index("client_id"),
        tenant_index("operation", "currency", "min_price", "max_price"),
    )

    client_id: Mapped[str]
    operation: Mapped[Operation]
    types: Mapped[list[str]]
    min_price: Mapped[Decimal | None]
    max_price: Mapped[Decimal | None]
    currency: Mapped[Currency]
    min_rooms: Mapped[int | None]
    min_bedrooms: Mapped[int | None]
    min_covered_m2: Mapped[float | None]
    zones: Mapped[list[str]]
    # The zones without case or accents, for comparison with Property.zone_key.
    zone_keys: Mapped[list[str]]
    center_lat: Mapped[float | None]
    center_lng: Mapped[float | None]
    radius_km: Mapped[float | None]
    active: Mapped[bool]
