from datetime import date
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index
from ochava.core.money import Currency
from ochava.properties.models import Property


class Ad(TenantRecord):
    __tablename__ = "ads"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_index("property_id", "last_active_on"),
        tenant_index("last_active_on"),
        tenant_index("start"),
        # Answers the totals without reading the table.
        tenant_index("last_active_on", "currency", "cost"),
    )

    property_id: Mapped[str] = mapped_column()
    medium: Mapped[str]
    start: Mapped[date]
    end: Mapped[date | None]
    # Taken down by a member, so it is finished even on the day of `end`.
    stopped: Mapped[bool]
    # The ad is finished after this day. Never null, so that lists can be ordered by it.
    last_active_on: Mapped[date]
    cost: Mapped[Decimal]
    currency: Mapped[Currency]

    property_address: Mapped[str] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
