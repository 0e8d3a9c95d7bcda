from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ochava.core.countries import COUNTRY_PROFILES, Country
from ochava.core.models import (
    Base,
    TenantRecord,
    generate_id,
    tenant_foreign_key,
    tenant_index,
    tenant_key,
)
from ochava.core.money import Currency
from ochava.core.permissions import PERMISSIONS_BY_ROLE, Permission, Role


class Agency(Base):
    __tablename__ = "agencies"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    name: Mapped[str]
    country: Mapped[Country]
    time_zone: Mapped[str]
    code: Mapped[str] = mapped_column(unique=True)
    default_currency: Mapped[Currency]
    default_sale_currency: Mapped[Currency]
    default_rent_currency: Mapped[Currency]
    enabled_currencies: Mapped[list[str]]
    phone: Mapped[str | None]
    email: Mapped[str | None]
    licence_number: Mapped[str | None]
    logo_file_key: Mapped[str | None] = mapped_column(unique=True)
    last_reference_number: Mapped[int] = mapped_column(default=0)
    last_receipt_number: Mapped[int] = mapped_column(default=0)
    last_statement_number: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]

    @property
    def local_currency(self) -> Currency:
        return COUNTRY_PROFILES[self.country].local_currency

    @property
    def logo_url(self) -> str | None:
        return f"/logos/{self.logo_file_key}" if self.logo_file_key else None


class Member(TenantRecord):
    __tablename__ = "members"
    __table_args__ = (tenant_key(), tenant_index())

    name: Mapped[str]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    role: Mapped[Role]
    active: Mapped[bool] = mapped_column(default=True)
    # A deleted account keeps its row, without personal data, for the records that name it.
    deleted: Mapped[bool] = mapped_column(default=False)
    news_read_at: Mapped[datetime | None]

    @property
    def permissions(self) -> tuple[Permission, ...]:
        return PERMISSIONS_BY_ROLE[self.role]


class AuthSession(Base):
    """One signed-in device. Deleting the row invalidates its access and refresh tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[str] = mapped_column(primary_key=True, default=generate_id)
    member_id: Mapped[str] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), index=True)
    # The generation of the newest refresh token that has been used.
    generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]


class Invite(TenantRecord):
    __tablename__ = "invites"
    __table_args__ = (tenant_foreign_key("issuer_id", "members"), tenant_index())

    issuer_id: Mapped[str]
    code_hash: Mapped[str] = mapped_column(unique=True)
    role: Mapped[Role]
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    __tablename__ = "password_resets"

    member_id: Mapped[str] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
