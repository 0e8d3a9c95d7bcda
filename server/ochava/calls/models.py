from datetime import date, datetime
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.properties.models import Property


class CallDirection(StrEnum):
    IN = "in"
    OUT = "out"


class Call(TenantRecord):
    __tablename__ = "calls"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("client_id", "clients"),
        tenant_foreign_key("property_id", "properties"),
        tenant_foreign_key("member_id", "members"),
        tenant_index("at"),
        tenant_index("client_id", "at"),
        tenant_index("property_id", "at"),
        tenant_index("member_id", "at"),
        tenant_index("result", "at"),
        # Answers reports without reading the table.
        tenant_index("at", "direction", "member_id"),
    )

    direction: Mapped[CallDirection]
    at: Mapped[datetime]
    client_id: Mapped[str | None] = mapped_column()
    property_id: Mapped[str | None] = mapped_column()
    member_id: Mapped[str] = mapped_column()
    # The other party's number, when they are not a client.
    phone: Mapped[str | None]
    result: Mapped[str | None]
    # The date of the agenda item whose call_id is this call.
    follow_up: Mapped[date | None]
    notes: Mapped[str | None]

    member_name: Mapped[str] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )
    client_name: Mapped[str | None] = column_property(
        select(Client.name).where(Client.id == client_id).scalar_subquery()
    )
    property_address: Mapped[str | None] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
