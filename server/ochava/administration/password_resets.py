"""Single-use codes that let a member set a new password."""

from datetime import datetime, timedelta
from email.message import EmailMessage

from sqlalchemy import delete
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.codes import generate_code, hash_code
from ochava.accounts.models import Agency, Member, PasswordReset
from ochava.accounts.registration import find_member_by_email
from ochava.accounts.sessions import end_member_sessions
from ochava.administration.schemas import ResetCode, ResetConfirmation, ResetRequest
from ochava.core.runtime import Runtime
from ochava.mail.outbox import enqueue_mail

CODE_LIFETIME = timedelta(hours=1)
MAX_FAILED_ATTEMPTS = 5

SUBJECTS = {"es": "Código para cambiar tu contraseña", "en": "Your password reset code"}
TEXTS = {
    "es": "Tu código de Ochava es {code}\n\nSirve una sola vez y vence en una hora. "
    "Si no lo pediste, tu contraseña sigue siendo la misma.\n",
    "en": "Your Ochava code is {code}\n\nIt works once and expires in an hour. "
    "If you did not ask for it, your password stays the same.\n",
}


def issue_reset_code(session: Session, member: Member, now: datetime) -> ResetCode:
    """Replace any earlier code of `member`."""
    reset_code = ResetCode(code=generate_code(group_count=2), expires_at=now + CODE_LIFETIME)
    session.merge(
        PasswordReset(
            member_id=member.id,
            code_hash=hash_code(reset_code.code),
            failed_attempt_count=0,
            expires_at=reset_code.expires_at,
        )
    )
    return reset_code


def send_reset_code(session: Session, runtime: Runtime, body: ResetRequest) -> None:
    member = find_member_by_email(session, body.email)
    if member is None or not member.active:
        return
    now = runtime.clock()
    message = EmailMessage()
    message.set_content(
        TEXTS[body.language].format(code=issue_reset_code(session, member, now).code)
    )
    context = build_agency_context(session, session.get_one(Agency, member.agency_id), now)
    enqueue_mail(context, runtime, message, recipient=member.email, subject=SUBJECTS[body.language])


def set_password(
    session: Session, member: Member, password_hash: str, *, kept_session_id: str | None = None
) -> None:
    member.password_hash = password_hash
    session.execute(delete(PasswordReset).where(PasswordReset.member_id == member.id))
    end_member_sessions(session, member, kept_id=kept_session_id)


def redeem_reset_code(
    session: Session, body: ResetConfirmation, *, password_hash: str, now: datetime
) -> Member | None:
    """Return None for a wrong code instead of raising, so that the failed attempt commits."""
    member = find_member_by_email(session, body.email)
    if member is None or not member.active:
        return None
    reset = session.get(PasswordReset, member.id)
    if (
        reset is None
        or reset.expires_at <= now
        or reset.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        return None
    if reset.code_hash != hash_code(body.code):
        reset.failed_attempt_count += 1
        return None
    set_password(session, member, password_hash)
    return member
