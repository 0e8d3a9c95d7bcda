import datetime
from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.properties.models import Property


class PropertyCost(TenantRecord):
    __tablename__ = "property_costs"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_index("property_id", "date"),
        tenant_index("date"),
        # Answers the agency's totals without reading the table.
        tenant_index("currency", "amount"),
    )

    property_id: Mapped[str] = mapped_column()
    concept: Mapped[str]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    date: Mapped[datetime.date]

    property_address: Mapped[str] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
