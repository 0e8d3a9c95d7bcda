"""Leases, what they charge and what tenants pay. Settlements have their own module."""

from datetime import date, datetime
from decimal import Decimal

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.clients.models import Client
from ochava.core.columns import RateColumn
from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index, tenant_key
from ochava.core.money import Currency
from ochava.properties.models import Property
from ochava.rentals.enums import (
    AdjustmentMethod,
    ChargeKind,
    ChargeLineKind,
    IndexFrequency,
    LeaseStatus,
    PaymentMethod,
)

ZERO = Decimal(0)
# SQLite uses a partial index only when the query repeats its condition with the same literal.
IS_UNPAID = text("charges.balance > 0")


class Lease(TenantRecord):
    __tablename__ = "leases"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("property_id", "properties"),
        tenant_foreign_key("tenant_client_id", "clients"),
        tenant_foreign_key("owner_client_id", "clients"),
        tenant_index(),
        tenant_index("property_id"),
        tenant_index("tenant_client_id"),
        tenant_index("owner_client_id"),
        tenant_index("status"),
        tenant_index("status", "effective_end"),
        tenant_index("next_adjustment_on"),
        tenant_index("oldest_unpaid_due_on"),
        tenant_index("next_sync_on"),
    )

    property_id: Mapped[str]
    tenant_client_id: Mapped[str]
    owner_client_id: Mapped[str]
    status: Mapped[LeaseStatus]
    start: Mapped[date]
    end: Mapped[date]
    # The initial rent; adjustments never change this column.
    monthly_rent: Mapped[Decimal]
    currency: Mapped[Currency]
    due_day: Mapped[int]
    commission_pct: Mapped[Decimal] = mapped_column(RateColumn)
    daily_late_interest_pct: Mapped[Decimal] = mapped_column(RateColumn, default=ZERO)
    adjustment_method: Mapped[AdjustmentMethod]
    adjust_every_months: Mapped[int | None]
    adjust_pct: Mapped[Decimal | None] = mapped_column(RateColumn)
    index_name: Mapped[str | None]
    index_frequency: Mapped[IndexFrequency | None]
    index_lag_months: Mapped[int] = mapped_column(default=0)
    first_billed_period: Mapped[str]
    opening_debt: Mapped[Decimal | None]
    deposit: Mapped[Decimal | None]
    deposit_currency: Mapped[Currency | None]
    deposit_refunded_on: Mapped[date | None]
    guarantor_name: Mapped[str | None]
    guarantor_phone: Mapped[str | None]
    notes: Mapped[str | None]
    # A future date keeps the lease active until that day.
    ended_on: Mapped[date | None]

    # The columns below are derived, so that the grid, Today and the job read an index.
    # The earlier of `end` and `ended_on`.
    effective_end: Mapped[date]
    current_rent: Mapped[Decimal]
    balance: Mapped[Decimal] = mapped_column(default=ZERO)
    # date.max when nothing is owed, which sorts debtors first.
    oldest_unpaid_due_on: Mapped[date] = mapped_column(default=date.max)
    next_adjustment_on: Mapped[date | None]
    is_renewed: Mapped[bool] = mapped_column(default=False)
    # The next day on which the job has work to do for this lease.
    next_sync_on: Mapped[date | None]
    announced_end: Mapped[date | None]
    announced_adjustment_on: Mapped[date | None]

    property: Mapped[Property] = relationship(viewonly=True)
    tenant: Mapped[Client] = relationship(
        viewonly=True, primaryjoin="foreign(Lease.tenant_client_id) == Client.id"
    )
    owner: Mapped[Client] = relationship(
        viewonly=True, primaryjoin="foreign(Lease.owner_client_id) == Client.id"
    )


class Charge(TenantRecord):
    """What a tenant owes for one period. It keeps the lease's terms as they were when billed."""

    __tablename__ = "charges"
    __table_args__ = (
        tenant_key(),
        tenant_foreign_key("lease_id", "leases", cascade=True),
        tenant_foreign_key("owner_client_id", "clients"),
        tenant_index("lease_id", "period"),
        tenant_index("owner_client_id"),
        tenant_index("period"),
        # Answers a month's totals and the grid's status filter without reading the table.
        tenant_index("period", "voided_at", "currency", "due_on", "paid", "balance", "lease_id"),
        Index(
            "uq_charges_rent_period",
            *("agency_id", "lease_id", "period"),
            unique=True,
            sqlite_where=text("kind = 'rent' AND voided_at IS NULL"),
        ),
        Index(
            "ix_charges_unpaid",
            *("agency_id", "due_on", "row_id", "currency", "balance"),
            sqlite_where=text("balance > 0"),
        ),
        Index(
            "ix_charges_unpaid_by_lease",
            *("agency_id", "lease_id", "due_on", "balance"),
            sqlite_where=text("balance > 0"),
        ),
        Index(
            "ix_charges_indexed",
            *("agency_id", "index_name", "base_index_date", "adjustment_index_date"),
            sqlite_where=text("index_name IS NOT NULL"),
        ),
        Index(
            "ix_charges_adjustment_pending",
            "agency_id",
            sqlite_where=text("is_adjustment_pending = 1"),
        ),
    )

    lease_id: Mapped[str]
    kind: Mapped[ChargeKind]
    period: Mapped[str]
    due_on: Mapped[date]
    currency: Mapped[Currency]
    owner_client_id: Mapped[str]
    commission_pct: Mapped[Decimal] = mapped_column(RateColumn)
    daily_late_interest_pct: Mapped[Decimal] = mapped_column(RateColumn, default=ZERO)

    # amount = rent + carried_adjustment + interest + line_total, and balance = amount - paid.
    rent: Mapped[Decimal]
    # Index differences of earlier charges that this one bills.
    carried_adjustment: Mapped[Decimal] = mapped_column(default=ZERO)
    # Late interest up to the last valid payment.
    interest: Mapped[Decimal] = mapped_column(default=ZERO)
    line_total: Mapped[Decimal] = mapped_column(default=ZERO)
    amount: Mapped[Decimal] = mapped_column(default=ZERO)
    paid: Mapped[Decimal] = mapped_column(default=ZERO)
    # Zero on a void charge.
    balance: Mapped[Decimal] = mapped_column(default=ZERO)
    # Valid payments, and their part that carries commission, in the settlement currency.
    collected: Mapped[Decimal] = mapped_column(default=ZERO)
    commission_base: Mapped[Decimal] = mapped_column(default=ZERO)

    # An indexed rent is initial_rent * value(adjustment_index_date) / value(base_index_date).
    index_name: Mapped[str | None]
    initial_rent: Mapped[Decimal | None]
    base_index_date: Mapped[date | None]
    adjustment_index_date: Mapped[date | None]
    is_adjustment_pending: Mapped[bool] = mapped_column(default=False)
    # The indexed rent minus `rent`, when a value came too late to change this charge.
    adjustment_difference: Mapped[Decimal | None]

    is_announced: Mapped[bool] = mapped_column(default=False)
    voided_at: Mapped[datetime | None]

    lease: Mapped[Lease] = relationship(viewonly=True)


class ChargeLine(TenantRecord):
    """An amount that the tenant reimburses with the rent, such as building fees."""

    __tablename__ = "charge_lines"
    __table_args__ = (
        tenant_foreign_key("charge_id", "charges", cascade=True),
        tenant_index("charge_id"),
    )

    charge_id: Mapped[str]
    kind: Mapped[ChargeLineKind]
    concept: Mapped[str | None]
    amount: Mapped[Decimal]


class Payment(TenantRecord):
    """A payment and its receipt. Only the void columns are ever updated."""

    __tablename__ = "payments"
    __table_args__ = (
        tenant_foreign_key("charge_id", "charges"),
        tenant_foreign_key("lease_id", "leases"),
        tenant_foreign_key("member_id", "members"),
        tenant_foreign_key("voided_by_member_id", "members"),
        tenant_index("receipt_number", unique=True),
        tenant_index("charge_id", "receipt_number"),
        tenant_index("lease_id", "receipt_number"),
        tenant_index("paid_on"),
    )

    charge_id: Mapped[str]
    lease_id: Mapped[str]
    period: Mapped[str]
    receipt_number: Mapped[int]
    paid_on: Mapped[date]
    method: Mapped[PaymentMethod]
    member_id: Mapped[str | None]
    amount: Mapped[Decimal]
    currency: Mapped[Currency]
    # Pesos per UF or UI.
    exchange_rate: Mapped[Decimal | None] = mapped_column(RateColumn)
    # The money received: `amount`, or its pesos for a lease in UF or UI.
    settled_amount: Mapped[Decimal]
    settlement_currency: Mapped[Currency]
    waive_interest: Mapped[bool] = mapped_column(default=False)

    # The figures printed on the receipt.
    interest_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    rent_amount: Mapped[Decimal]
    line_amount: Mapped[Decimal] = mapped_column(default=ZERO)
    waived_interest: Mapped[Decimal] = mapped_column(default=ZERO)
    balance_after: Mapped[Decimal] = mapped_column(default=ZERO)

    voided_at: Mapped[datetime | None]
    void_reason: Mapped[str | None]
    voided_by_member_id: Mapped[str | None]

    charge: Mapped[Charge] = relationship(viewonly=True)


class IndexValue(TenantRecord):
    __tablename__ = "index_values"
    __table_args__ = (tenant_index("index_name", "date", unique=True), tenant_index("date"))

    index_name: Mapped[str]
    # The first of the month for a monthly index.
    date: Mapped[date]
    value: Mapped[Decimal] = mapped_column(RateColumn)
