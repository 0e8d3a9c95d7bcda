from datetime import datetime
from enum import StrEnum

from sqlalchemy import Integer, String, column, table
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.interests.models import Interest


class ClientRole(StrEnum):
    BUYER = "buyer"
    TENANT = "tenant"
    OWNER = "owner"


class ClientStage(StrEnum):
    NEW = "new"
    CONTACTED = "contacted"
    VISITING = "visiting"
    NEGOTIATING = "negotiating"
    CLOSED = "closed"
    LOST = "lost"


class LeadSource(StrEnum):
    WEBSITE = "website"
    PORTAL = "portal"
    SIGNBOARD = "signboard"
    REFERRAL = "referral"
    SOCIAL = "social"
    WALK_IN = "walkIn"
    PHONE = "phone"
    OTHER = "other"


class Client(TenantRecord):
    __tablename__ = "clients"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("agent_id", "members"),
        tenant_index(),
        tenant_index("stage"),
        tenant_index("agent_id"),
        # Answers reports without reading the table.
        tenant_index("created_at", "stage", "roles", "lead_source", "agent_id", "id"),
    )

    name: Mapped[str]
    phones: Mapped[list[str]]
    email: Mapped[str | None]
    roles: Mapped[list[str]]
    stage: Mapped[ClientStage]
    notes: Mapped[str | None]
    lead_source: Mapped[LeadSource | None]
    tax_id: Mapped[str | None]
    agent_id: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(deferred=True)
    # Maintained by database triggers on properties.
    property_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime]

    interests: Mapped[list[Interest]] = relationship(viewonly=True, order_by=Interest.row_id)


class ClientStageChange(TenantRecord):
    __tablename__ = "client_stage_changes"
    __table_args__ = (
        tenant_foreign_key("client_id", "clients", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("client_id"),
    )

    client_id: Mapped[str]
    previous_stage: Mapped[ClientStage | None]
    stage: Mapped[ClientStage]
    at: Mapped[datetime]
    member_id: Mapped[str | None]


# A trigram FTS5 index of Client.search_text, maintained by database triggers.
clients_fts = table("clients_fts", column("rowid", Integer), column("search_text", String))
