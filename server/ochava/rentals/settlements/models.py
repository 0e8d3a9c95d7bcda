import datetime
from decimal import Decimal

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.clients.models import Client
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.rentals.enums import PaymentMethod, SettlementStatus
from ochava.rentals.models import ZERO, Lease


class Deduction(TenantRecord):
    __tablename__ = "deductions"
    __table_args__ = (
        tenant_foreign_key("settlement_id", "settlements"),
        tenant_foreign_key("cost_id", "property_costs"),
        tenant_index("settlement_id"),
        tenant_index("cost_id", unique=True),
    )

    settlement_id: Mapped[str]
    concept: Mapped[str]
    amount: Mapped[Decimal]
    # The property cost that it recovers.
    cost_id: Mapped[str | None]


class Settlement(TenantRecord):
    """What one lease yields its owner for one period, less what was issued before."""

    __tablename__ = "settlements"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("lease_id", "leases"),
        tenant_foreign_key("owner_client_id", "clients"),
        tenant_foreign_key("statement_id", "statements"),
        tenant_index("period"),
        # Answers reports without reading the table.
        tenant_index("period", "currency", "commission", "collected"),
        tenant_index("lease_id", "period"),
        tenant_index("owner_client_id", "period"),
        tenant_index("statement_id", "period"),
        Index(
            "uq_settlements_draft",
            *("agency_id", "lease_id", "period", "owner_client_id"),
            unique=True,
            sqlite_where=text("statement_id IS NULL"),
        ),
        Index(
            "ix_settlements_draft_by_owner",
            *("agency_id", "owner_client_id", "currency", "payout", "statement_id"),
            sqlite_where=text("statement_id IS NULL"),
        ),
    )

    lease_id: Mapped[str]
    owner_client_id: Mapped[str]
    period: Mapped[str]
    currency: Mapped[Currency]
    status: Mapped[SettlementStatus]
    # The day of issue; on a draft, the day of its last change.
    date: Mapped[datetime.date]
    collected: Mapped[Decimal] = mapped_column(default=ZERO)
    commission: Mapped[Decimal] = mapped_column(default=ZERO)
    net: Mapped[Decimal] = mapped_column(default=ZERO)
    deduction_total: Mapped[Decimal] = mapped_column(default=ZERO)
    payout: Mapped[Decimal] = mapped_column(default=ZERO)
    # Null on a draft.
    statement_id: Mapped[str | None]

    lease: Mapped[Lease] = relationship(viewonly=True)


class Statement(TenantRecord):
    """The numbered document that issues an owner's settlements in one currency."""

    __tablename__ = "statements"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("owner_client_id", "clients"),
        tenant_foreign_key("member_id", "members"),
        tenant_index("number", unique=True),
        tenant_index("owner_client_id", "number"),
        tenant_index("status", "number"),
    )

    number: Mapped[int]
    owner_client_id: Mapped[str]
    currency: Mapped[Currency]
    status: Mapped[SettlementStatus]
    issued_on: Mapped[datetime.date]
    member_id: Mapped[str | None]
    collected: Mapped[Decimal]
    commission: Mapped[Decimal]
    net: Mapped[Decimal]
    deduction_total: Mapped[Decimal]
    payout: Mapped[Decimal]
    paid_on: Mapped[datetime.date | None]
    method: Mapped[PaymentMethod | None]

    owner: Mapped[Client] = relationship(viewonly=True)
