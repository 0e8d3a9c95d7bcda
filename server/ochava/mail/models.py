from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ochava.core.models import TenantRecord, tenant_foreign_key, tenant_index


class MailStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"
    DISMISSED = "dismissed"


class MailMessage(TenantRecord):
    """A row of the outbox."""

    __tablename__ = "mail_messages"
    __table_args__ = (
        tenant_foreign_key("member_id", "members"),
        tenant_index("created_at"),
        tenant_index("member_id", "status"),
    )

    # The sender, who sees a failure. None for mail that the server sends by itself.
    member_id: Mapped[str | None]
    recipient: Mapped[str]
    subject: Mapped[str]
    status: Mapped[MailStatus] = mapped_column(default=MailStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set only while the message is pending.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    # The encoded message, erased once no attempt can need it.
    content: Mapped[bytes | None] = mapped_column(deferred=True)
