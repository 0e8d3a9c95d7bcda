"""Changes a member's role or access, and hands their work to a colleague."""

from sqlalchemy import Select, delete, update

from ochava.accounts.models import Invite, Member, PasswordReset
from ochava.accounts.sessions import end_member_sessions
from ochava.administration.schemas import MemberUpdate
from ochava.agenda.models import AgendaItem
from ochava.clients.models import Client
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import ConflictError, FieldError, build_not_found_error
from ochava.core.permissions import Role
from ochava.deals.models import OPEN_STAGES, Deal
from ochava.properties.models import Property


def get_member(context: AgencyContext, member_id: str) -> Member:
    member = context.get(Member, member_id)
    if member.deleted:
        raise build_not_found_error("Member")
    return member


def select_other_admins(context: AgencyContext, member: Member) -> Select[Member]:
    return context.select(Member).where(
        Member.role == Role.ADMIN, Member.active, Member.id != member.id
    )


def is_last_admin(context: AgencyContext, member: Member) -> bool:
    other_admins = select_other_admins(context, member)
    return member.role == Role.ADMIN and member.active and not context.exists(other_admins)


def reassign_records(context: AgencyContext, member: Member, successor: Member) -> None:
    """Finished work keeps its author, for the reports."""
    statements = (
        update(Property)
        .where(Property.agency_id == context.agency_id, Property.agent_id == member.id)
        .values(agent_id=successor.id),
        update(Client)
        .where(Client.agency_id == context.agency_id, Client.agent_id == member.id)
        .values(agent_id=successor.id),
        update(Deal)
        .where(Deal.agency_id == context.agency_id, Deal.agent_id == member.id)
        .where(Deal.stage.in_(OPEN_STAGES))
        .values(agent_id=successor.id),
        update(AgendaItem)
        .where(AgendaItem.agency_id == context.agency_id, AgendaItem.member_id == member.id)
        .where(~AgendaItem.done)
        .values(member_id=successor.id),
    )
    for statement in statements:
        context.session.execute(statement)


def revoke_admin_codes(context: AgencyContext, member: Member) -> None:
    """A former admin must not regain access with a code that they kept."""
    context.session.execute(
        delete(Invite).where(Invite.agency_id == context.agency_id, Invite.issuer_id == member.id)
    )
    # A reset code does not record its issuer. It lasts an hour, so few are ever pending.
    member_ids = context.select(Member).with_only_columns(Member.id)
    context.session.execute(delete(PasswordReset).where(PasswordReset.member_id.in_(member_ids)))


def validate_reset_target(context: AgencyContext, member: Member) -> None:
    """A code for the caller would replace their password without asking for the current one."""
    if member.id == context.member_id or not member.active:
        raise ConflictError(
            code="reset_code_not_allowed", message="A reset code is for an active colleague."
        )


def update_member(context: AgencyContext, member: Member, body: MemberUpdate) -> None:
    changes = body.model_dump(exclude_unset=True, exclude={"successor_id"})
    keeps_admin_access = changes.get("role", Role.ADMIN) == Role.ADMIN and changes.get(
        "active", True
    )
    if not keeps_admin_access and is_last_admin(context, member):
        raise ConflictError(code="last_admin", message="An agency needs one active admin.")
    if body.successor_id:
        successor = context.get_reference(Member, body.successor_id, field="successorId")
        if not successor.active or successor is member:
            raise FieldError(
                "successorId", code="invalid", message="The successor must be an active colleague."
            )
        reassign_records(context, member, successor)
    if member.role == Role.ADMIN and not keeps_admin_access:
        revoke_admin_codes(context, member)
    apply_changes(member, changes)
    if not member.active:
        end_member_sessions(context.session, member)
