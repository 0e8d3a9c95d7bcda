from datetime import datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.properties.models import Property


class SignboardStatus(StrEnum):
    WAREHOUSE = "warehouse"
    PLACED = "placed"
    DAMAGED = "damaged"
    LOST = "lost"


class Signboard(TenantRecord):
    __tablename__ = "signboards"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("property_id", "properties"),
        tenant_index("code_key", unique=True),
        tenant_index("status", "code_key"),
        tenant_index("property_id", "code_key"),
    )

    code: Mapped[str]
    # The code without case or accents.
    code_key: Mapped[str]
    size: Mapped[str | None]
    status: Mapped[SignboardStatus]
    property_id: Mapped[str | None] = mapped_column()
    placed_at: Mapped[datetime | None]

    property_address: Mapped[str | None] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )


class SignMove(TenantRecord):
    """A change of a signboard's location or status.

    The property columns are copies without a foreign key, so the history outlives a property.
    """

    __tablename__ = "sign_moves"
    __table_args__ = (
        tenant_foreign_key("signboard_id", "signboards", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("signboard_id"),
        tenant_index("at"),
        tenant_index("from_property_id"),
        tenant_index("to_property_id"),
    )

    signboard_id: Mapped[str]
    from_status: Mapped[SignboardStatus]
    from_property_id: Mapped[str | None]
    from_address: Mapped[str | None]
    to_status: Mapped[SignboardStatus]
    to_property_id: Mapped[str | None]
    to_address: Mapped[str | None]
    at: Mapped[datetime]
    member_id: Mapped[str | None] = mapped_column()

    member_name: Mapped[str | None] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )

    @property
    def origin(self) -> str:
        return self.from_property_id or self.from_status

    @property
    def destination(self) -> str:
        return self.to_property_id or self.to_status
