from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ochava.accounts.models import Agency
from ochava.core.models import Base, generate_id


class PartnershipStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"


class Partnership(Base):
    """The only row that belongs to two agencies. A revoked one is never reactivated."""

    __tablename__ = "partnerships"

    row_id: Mapped[int] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(unique=True, default=generate_id)
    inviter_id: Mapped[str] = mapped_column(
        ForeignKey("agencies.id", ondelete="CASCADE"), index=True
    )
    invitee_id: Mapped[str] = mapped_column(
        ForeignKey("agencies.id", ondelete="CASCADE"), index=True
    )
    status: Mapped[PartnershipStatus]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    inviter: Mapped[Agency] = relationship(foreign_keys=inviter_id, viewonly=True)
    invitee: Mapped[Agency] = relationship(foreign_keys=invitee_id, viewonly=True)

    def get_partner(self, agency_id: str) -> Agency:
        return self.invitee if agency_id == self.inviter_id else self.inviter
