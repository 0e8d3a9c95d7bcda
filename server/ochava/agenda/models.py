from datetime import datetime
from enum import StrEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.calls.models import Call
from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index
from ochava.properties.models import Property


class AgendaItemType(StrEnum):
    VISIT = "visit"
    CALL = "call"
    MEETING = "meeting"
    APPRAISAL = "appraisal"
    OTHER = "other"


class VisitOutcome(StrEnum):
    INTERESTED = "interested"
    UNDECIDED = "undecided"
    NOT_INTERESTED = "notInterested"
    NO_SHOW = "noShow"


class AgendaItem(TenantRecord):
    __tablename__ = "agenda_items"
    __table_args__ = (
        tenant_foreign_key("client_id", "clients"),
        tenant_foreign_key("property_id", "properties"),
        tenant_foreign_key("member_id", "members"),
        tenant_foreign_key("call_id", "calls"),
        tenant_index("start"),
        tenant_index("member_id", "start"),
        tenant_index("member_id", "done", "start"),
        tenant_index("client_id", "start"),
        tenant_index("property_id", "start"),
        tenant_index("call_id", unique=True),
        tenant_index("type", "done", "start"),
    )

    type: Mapped[AgendaItemType]
    start: Mapped[datetime]
    duration_min: Mapped[int]
    client_id: Mapped[str | None] = mapped_column()
    property_id: Mapped[str | None] = mapped_column()
    member_id: Mapped[str] = mapped_column()
    # The call that this item follows up.
    call_id: Mapped[str | None] = mapped_column()
    done: Mapped[bool]
    remind: Mapped[bool]
    # How a visit went. The owner activity report shows both.
    outcome: Mapped[VisitOutcome | None]
    feedback: Mapped[str | None]
    notes: Mapped[str | None]

    member_name: Mapped[str] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )
    client_name: Mapped[str | None] = column_property(
        select(Client.name).where(Client.id == client_id).scalar_subquery()
    )
    phone: Mapped[str | None] = column_property(
        func.coalesce(
            select(func.json_extract(Client.phones, "$[0]"))
            .where(Client.id == client_id)
            .scalar_subquery(),
            select(Call.phone).where(Call.id == call_id).scalar_subquery(),
        )
    )
    property_address: Mapped[str | None] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
    property_zone: Mapped[str | None] = column_property(
        select(Property.zone).where(Property.id == property_id).scalar_subquery()
    )
