from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.orm import Mapped, column_property, mapped_column

from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.core.columns import RateColumn
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.properties.enums import Operation
from ochava.properties.models import Property


class DealStage(StrEnum):
    OFFER = "offer"
    RESERVED = "reserved"
    CONTRACT = "contract"
    CLOSED = "closed"
    CANCELLED = "cancelled"


# A property has at most one deal in these stages, and that deal controls its status.
BINDING_STAGES = (DealStage.RESERVED, DealStage.CONTRACT)
OPEN_STAGES = (DealStage.OFFER, *BINDING_STAGES)


class Deal(TenantRecord):
    __tablename__ = "deals"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("property_id", "properties"),
        tenant_foreign_key("client_id", "clients"),
        tenant_foreign_key("agent_id", "members"),
        tenant_index("stage_changed_at"),
        tenant_index("stage", "stage_changed_at"),
        tenant_index("property_id", "stage_changed_at"),
        tenant_index("client_id", "stage_changed_at"),
        tenant_index("stage", "deposit_expires_on"),
        tenant_index("closed_on"),
        # Answers the totals per stage without reading the table.
        tenant_index("stage", "currency", "agent_id", "price", "commission"),
    )

    property_id: Mapped[str] = mapped_column()
    client_id: Mapped[str] = mapped_column()
    agent_id: Mapped[str | None] = mapped_column()
    # The property's operation when the offer was made.
    operation: Mapped[Operation]
    stage: Mapped[DealStage]
    stage_changed_at: Mapped[datetime]
    price: Mapped[Decimal]
    currency: Mapped[Currency]
    deposit: Mapped[Decimal | None]
    deposit_currency: Mapped[Currency | None]
    deposit_expires_on: Mapped[date | None]
    buyer_commission_pct: Mapped[Decimal] = mapped_column(RateColumn)
    seller_commission_pct: Mapped[Decimal] = mapped_column(RateColumn)
    commission: Mapped[Decimal]
    closed_on: Mapped[date | None]
    # Null on a cancelled offer when the property left the market.
    cancellation_reason: Mapped[str | None]
    notes: Mapped[str | None]

    property_address: Mapped[str] = column_property(
        select(Property.address).where(Property.id == property_id).scalar_subquery()
    )
    client_name: Mapped[str] = column_property(
        select(Client.name).where(Client.id == client_id).scalar_subquery()
    )
    agent_name: Mapped[str | None] = column_property(
        select(Member.name).where(Member.id == agent_id).scalar_subquery()
    )


class DealStageChange(TenantRecord):
    """One row for each stage that a deal entered; the first has no previous stage."""

    __tablename__ = "deal_stage_changes"
    __table_args__ = (
        tenant_foreign_key("deal_id", "deals", cascade=True),
        tenant_foreign_key("member_id", "members"),
        tenant_index("deal_id"),
        tenant_index("at"),
    )

    deal_id: Mapped[str]
    previous_stage: Mapped[DealStage | None]
    stage: Mapped[DealStage]
    price: Mapped[Decimal]
    currency: Mapped[Currency]
    at: Mapped[datetime]
    member_id: Mapped[str | None] = mapped_column()

    member_name: Mapped[str | None] = column_property(
        select(Member.name).where(Member.id == member_id).scalar_subquery()
    )
