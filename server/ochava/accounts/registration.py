"""Adds members: the first one with a new agency, the others with an invite."""

from datetime import datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import create_agency
from ochava.accounts.codes import generate_code, hash_code
from ochava.accounts.models import Invite, Member
from ochava.accounts.schemas import InviteCreated, Registration
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.errors import FieldError
from ochava.core.permissions import Role

INVITE_LIFETIME = timedelta(days=7)


def create_invite(context: AgencyContext, role: Role) -> InviteCreated:
    code = generate_code(group_count=3)
    expires_at = context.now + INVITE_LIFETIME
    invite = context.add(
        Invite(
            issuer_id=context.member_id, code_hash=hash_code(code), role=role, expires_at=expires_at
        )
    )
    return InviteCreated(id=invite.id, code=code, role=role, expires_at=expires_at)


def redeem_invite(session: Session, code: str, now: datetime) -> Invite:
    invite = session.scalar(
        select(Invite).where(Invite.code_hash == hash_code(code), Invite.expires_at > now)
    )
    if invite is None:
        raise FieldError(
            "inviteCode",
            code="invalid_invite_code",
            message="The invite code is unknown, used or expired.",
        )
    session.delete(invite)
    return invite


def find_member_by_email(session: Session, email: str) -> Member | None:
    return session.scalar(select(Member).where(Member.email == email))


def register_member(
    session: Session, body: Registration, *, password_hash: str, now: datetime
) -> Member:
    if body.agency and not body.invite_code:
        agency_id, role = create_agency(session, body.agency, now).id, Role.ADMIN
    elif body.invite_code and not body.agency:
        invite = redeem_invite(session, body.invite_code, now)
        agency_id, role = invite.agency_id, invite.role
    else:
        raise FieldError(
            "agency", code="required", message="Send exactly one of agency and inviteCode."
        )
    if find_member_by_email(session, body.email):
        raise FieldError("email", code="email_taken", message="The e-mail address is registered.")

    member = Member(
        agency_id=agency_id,
        name=body.name,
        email=body.email,
        password_hash=password_hash,
        role=role,
        created_at=now,
    )
    session.add(member)
    session.flush()
    mark_changed(session, agency_id, "members")
    return member
