import datetime
from decimal import Decimal
from typing import Any

from sqlalchemy import JSON, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.core.columns import RateColumn
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index
from ochava.core.money import Currency


class Appraisal(TenantRecord):
    __tablename__ = "appraisals"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("property_id", "date"),
        tenant_index("date"),
    )

    property_id: Mapped[str]
    member_id: Mapped[str | None] = mapped_column()
    date: Mapped[datetime.date]
    # Copies, not references: a report must not change when a comparable's price does.
    comparables: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    # The property's area on the day of the appraisal.
    area_m2: Mapped[float]
    adjustment_pct: Mapped[Decimal] = mapped_column(RateColumn)
    suggested_value: Mapped[Decimal]
    currency: Mapped[Currency]
    notes: Mapped[str | None]

    member_name: Mapped[str | None] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )
