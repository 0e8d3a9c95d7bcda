"""Sends the outbox's due messages, and schedules their retries."""

import logging
import smtplib
from collections.abc import Sequence
from datetime import datetime, timedelta
from email import message_from_bytes, policy
from functools import partial

from sqlalchemy import select
from sqlalchemy.orm import Session, undefer
from starlette.concurrency import run_in_threadpool

from ochava.core.database import mark_changed
from ochava.core.runtime import MailTransport, Runtime
from ochava.mail.models import MailMessage, MailStatus

BATCH_SIZE = 10
RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (0.5, 2, 10, 30, 120))

logger = logging.getLogger(__name__)


def list_due_messages(session: Session, now: datetime) -> Sequence[MailMessage]:
    return session.scalars(
        select(MailMessage)
        .where(MailMessage.next_attempt_at <= now)
        .order_by(MailMessage.next_attempt_at)
        .options(undefer(MailMessage.content))
        .limit(BATCH_SIZE)
    ).all()


def is_permanent_failure(error: OSError) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, smtplib.SMTPResponseException) and error.smtp_code >= 500


def attempt_delivery(transport: MailTransport, message: MailMessage) -> MailStatus:
    try:
        transport(message_from_bytes(message.content or b"", policy=policy.default))
    except OSError as error:
        logger.warning("Mail %s was not delivered: %r", message.id, error)
        has_retries_left = message.attempt_count < len(RETRY_DELAYS)
        should_retry = has_retries_left and not is_permanent_failure(error)
        return MailStatus.PENDING if should_retry else MailStatus.FAILED
    return MailStatus.SENT


def record_attempt(session: Session, *, row_id: int, status: MailStatus, now: datetime) -> None:
    message = session.get(MailMessage, row_id)
    if message is None:
        return
    is_pending = status == MailStatus.PENDING
    message.status = status
    message.next_attempt_at = now + RETRY_DELAYS[message.attempt_count] if is_pending else None
    message.attempt_count += 1
    can_be_retried_by_sender = status == MailStatus.FAILED and message.member_id is not None
    if not is_pending and not can_be_retried_by_sender:
        message.content = None
    mark_changed(session, message.agency_id, "mail")


async def deliver_due_mail(runtime: Runtime) -> None:
    if runtime.mail_transport is None:
        return
    async with runtime.mail_lock:
        messages = await runtime.database.run_read(partial(list_due_messages, now=runtime.clock()))
        for message in messages:
            status = await run_in_threadpool(attempt_delivery, runtime.mail_transport, message)
            await runtime.database.run_write(
                partial(record_attempt, row_id=message.row_id, status=status, now=runtime.clock())
            )
