from typing import Annotated

from fastapi import Depends, Query

from ochava.accounts import registration
from ochava.accounts.models import Invite
from ochava.accounts.schemas import InviteCreate, InviteCreated, InviteResponse, MemberResponse
from ochava.administration import staff
from ochava.administration.password_resets import issue_reset_code
from ochava.administration.schemas import MemberUpdate, ResetCode
from ochava.core.dependencies import Context, mark_secret
from ochava.core.pagination import Page, PageQuery, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router

router = create_tenant_router(Permission.ADMINISTRATION, tag="staff")


@router.get("/invites")
def list_invites(context: Context, query: Annotated[PageQuery, Query()]) -> Page[InviteResponse]:
    statement = context.select(Invite).where(Invite.expires_at > context.now)
    return paginate(
        context.session, statement, query, schema=InviteResponse, order_by=[Invite.row_id]
    )


@router.post("/invites", status_code=201, dependencies=[Depends(mark_secret)])
def create_invite(context: Context, body: InviteCreate) -> InviteCreated:
    return registration.create_invite(context, body.role)


@router.delete("/invites/{invite_id}", status_code=204)
def revoke_invite(context: Context, invite_id: str) -> None:
    context.delete(context.get(Invite, invite_id))


@router.patch("/members/{member_id}")
def update_member(context: Context, member_id: str, body: MemberUpdate) -> MemberResponse:
    member = staff.get_member(context, member_id)
    staff.update_member(context, member, body)
    return MemberResponse.model_validate(member)


@router.post(
    "/members/{member_id}/reset-code", status_code=201, dependencies=[Depends(mark_secret)]
)
def create_reset_code(context: Context, member_id: str) -> ResetCode:
    member = staff.get_member(context, member_id)
    staff.validate_reset_target(context, member)
    return issue_reset_code(context.session, member, context.now)
