"""Queues mail in the caller's transaction. `delivery` sends it later, outside the write lock."""

from datetime import timedelta
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import format_datetime, make_msgid

from sqlalchemy import Select

from ochava.accounts.agencies import get_agency
from ochava.core.context import AgencyContext, MemberContext
from ochava.core.errors import ConflictError, RateLimitError, build_not_found_error
from ochava.core.pagination import count_rows
from ochava.core.runtime import Runtime
from ochava.mail.models import MailMessage, MailStatus
from ochava.mail.schemas import MailMessageResponse
from ochava.timeline.service import delete_events


def flatten_header(text: str) -> str:
    """Return `text` as one line, so that it cannot start another header."""
    one_line = " ".join(text.split())
    # The email package would decode an RFC 2047 encoded word, line breaks included.
    return one_line.replace("=?", "= ?")


def validate_mail_allowed(context: AgencyContext, runtime: Runtime) -> None:
    if runtime.mail_transport is None:
        raise ConflictError(code="mail_not_configured", message="The server has no SMTP settings.")
    limit = runtime.settings.daily_mail_limit
    recent_messages = context.select(MailMessage).where(
        MailMessage.created_at > context.now - timedelta(days=1),
        MailMessage.member_id.is_not(None),
    )
    if context.member_id and count_rows(context.session, recent_messages, limit=limit) >= limit:
        raise RateLimitError(
            code="mail_limit_reached", message=f"An agency sends at most {limit} messages a day."
        )


def enqueue_mail(
    context: AgencyContext,
    runtime: Runtime,
    message: EmailMessage,
    *,
    recipient: str,
    subject: str,
    reply_to: str | None = None,
) -> MailMessage:
    """Add the headers to `message`, which holds only the body and attachments, and queue it."""
    validate_mail_allowed(context, runtime)
    subject = flatten_header(subject)
    sender = Address(flatten_header(get_agency(context).name), addr_spec=runtime.settings.mail_from)
    message["From"] = sender
    message["To"] = flatten_header(recipient)
    message["Subject"] = subject
    message["Date"] = format_datetime(context.now)
    message["Message-ID"] = make_msgid(domain=sender.domain)
    if reply_to:
        message["Reply-To"] = flatten_header(reply_to)
    return context.add(
        MailMessage(
            member_id=context.member_id,
            recipient=recipient,
            subject=subject,
            next_attempt_at=context.now,
            content=message.as_bytes(
                policy=policy.SMTP if recipient.isascii() else policy.SMTPUTF8
            ),
        )
    )


def select_own_messages(context: MemberContext) -> Select[MailMessage]:
    return context.select(MailMessage).where(MailMessage.member_id == context.member_id)


def list_failed_messages(context: MemberContext, *, limit: int) -> list[MailMessageResponse]:
    statement = select_own_messages(context).where(MailMessage.status == MailStatus.FAILED)
    messages = context.session.scalars(statement.order_by(MailMessage.row_id.desc()).limit(limit))
    return [MailMessageResponse.model_validate(message) for message in messages]


def get_failed_message(context: MemberContext, message_id: str) -> MailMessage:
    message = context.session.scalar(
        select_own_messages(context).where(MailMessage.id == message_id)
    )
    if message is None:
        raise build_not_found_error("MailMessage")
    if message.status != MailStatus.FAILED:
        raise ConflictError(code="mail_not_failed", message=f"The message is {message.status}.")
    return message


def retry_message(context: AgencyContext, message: MailMessage) -> None:
    message.status = MailStatus.PENDING
    message.attempt_count = 0
    message.next_attempt_at = context.now


def dismiss_message(context: AgencyContext, message: MailMessage) -> None:
    """The row stays, because it counts towards the daily limit. Its timeline entry does not."""
    delete_events(context, message.id)
    message.status = MailStatus.DISMISSED
    message.content = None
