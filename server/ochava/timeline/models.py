from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index
from ochava.core.permissions import Permission
from ochava.properties.models import Property


class TimelineKind(StrEnum):
    NOTE = "note"
    INQUIRY = "inquiry"
    CLIENT_CREATED = "clientCreated"
    STAGE_CHANGE = "stageChange"
    APPRAISAL = "appraisal"
    DEAL_STAGE = "dealStage"
    SIGNBOARD_PLACED = "signboardPlaced"
    SIGNBOARD_REMOVED = "signboardRemoved"
    PROPERTY_CREATED = "propertyCreated"
    STATUS_CHANGE = "statusChange"
    PRICE_CHANGE = "priceChange"
    LEASE_STARTED = "leaseStarted"
    LEASE_ENDED = "leaseEnded"
    CALL = "call"
    VISIT = "visit"
    SHEET_SENT = "sheetSent"


class TimelineEvent(TenantRecord):
    """Something that happened to a client, a property or both."""

    __tablename__ = "timeline_events"
    __table_args__ = (
        tenant_foreign_key("client_id", "clients", cascade=True),
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("client_id", "at"),
        tenant_index("property_id", "at"),
        tenant_index("ref_id"),
    )

    kind: Mapped[TimelineKind]
    at: Mapped[datetime]
    client_id: Mapped[str | None] = mapped_column()
    property_id: Mapped[str | None] = mapped_column()
    member_id: Mapped[str | None] = mapped_column()
    # The record that the event describes, such as a call.
    ref_id: Mapped[str | None]
    # Only members with this permission see the event.
    permission: Mapped[Permission]
    details: Mapped[dict[str, Any]]

    member_name: Mapped[str | None] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )
    client_name: Mapped[str | None] = column_property(
        select(Client.name).where(Client.id == client_id).scalar_subquery()
    )
    property_address: Mapped[str | None] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
