"""Deletes the caller's account or, for the last admin, the whole agency."""

import shutil
from functools import partial
from pathlib import Path

from sqlalchemy import delete

from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Member
from ochava.administration.password_resets import set_password
from ochava.administration.staff import (
    is_last_admin,
    reassign_records,
    revoke_admin_codes,
    select_other_admins,
)
from ochava.core.context import AgencyContext, MemberContext
from ochava.core.database import mark_changed, run_after_commit
from ochava.core.errors import ConflictError, FieldError
from ochava.core.models import Base
from ochava.core.permissions import Role
from ochava.core.text import fold_text
from ochava.mail.models import MailMessage
from ochava.sharing.partnerships import revoke_all_partnerships

DELETED_MEMBER_NAME = "—"


def delete_agency(context: AgencyContext, photo_directory: Path) -> None:
    session = context.session
    revoke_all_partnerships(context)
    # Rows of one table may reference each other.
    session.connection().exec_driver_sql("PRAGMA defer_foreign_keys = ON")
    for table in reversed(Base.metadata.sorted_tables):
        if "agency_id" in table.c:
            session.execute(delete(table).where(table.c.agency_id == context.agency_id))
    session.delete(get_agency(context))
    mark_changed(session, context.agency_id, "members")
    agency_directory = photo_directory / context.agency_id
    run_after_commit(session, partial(shutil.rmtree, agency_directory, ignore_errors=True))


def erase_member(context: AgencyContext, member: Member) -> None:
    """The oldest admin takes over, because nobody can reassign a deleted member's records."""
    oldest_admin = select_other_admins(context, member).order_by(Member.row_id).limit(1)
    reassign_records(context, member, context.session.scalars(oldest_admin).one())
    if member.role == Role.ADMIN:
        revoke_admin_codes(context, member)
    # Reset codes were mailed to the address that is being erased.
    context.session.execute(
        delete(MailMessage).where(
            MailMessage.agency_id == context.agency_id,
            MailMessage.member_id.is_(None),
            MailMessage.recipient == member.email,
        )
    )
    member.name = DELETED_MEMBER_NAME
    member.email = member.id
    member.active = False
    member.deleted = True
    set_password(context.session, member, password_hash="")


def delete_account(context: MemberContext, agency_name: str | None, photo_directory: Path) -> None:
    """`agency_name` states the intent, so that a change of admins cannot widen a deletion."""
    member = context.get(Member, context.member_id)
    is_last = is_last_admin(context, member)
    if agency_name is None:
        if is_last:
            raise ConflictError(code="last_admin", message="The last admin must send agencyName.")
        erase_member(context, member)
        return
    if not is_last:
        raise ConflictError(code="not_last_admin", message="Only the last admin deletes an agency.")
    if fold_text(agency_name) != fold_text(get_agency(context).name):
        raise FieldError(
            "agencyName",
            code="confirmation_mismatch",
            message="agencyName is not the agency's name.",
        )
    delete_agency(context, photo_directory)
