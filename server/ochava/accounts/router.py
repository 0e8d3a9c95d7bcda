from typing import Annotated

from fastapi import Depends, Query

from ochava.accounts import registration
from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Member
from ochava.accounts.schemas import (
    AgencyResponse,
    Identity,
    InviteCreate,
    InviteCreated,
    MemberResponse,
)
from ochava.core.dependencies import Context, mark_secret, require_permission
from ochava.core.pagination import Page, PageQuery, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router

router = create_tenant_router(Permission.RECORDS, tag="accounts")


@router.get("/me")
def get_identity(context: Context) -> Identity:
    return Identity(
        member=MemberResponse.model_validate(context.get(Member, context.member_id)),
        agency=AgencyResponse.model_validate(get_agency(context)),
    )


@router.get("/members")
def list_members(context: Context, query: Annotated[PageQuery, Query()]) -> Page[MemberResponse]:
    return paginate(
        context.session,
        context.select(Member),
        query,
        schema=MemberResponse,
        order_by=[Member.row_id],
        descending=False,
    )


@router.post(
    "/invites",
    status_code=201,
    dependencies=[Depends(require_permission(Permission.ADMINISTRATION)), Depends(mark_secret)],
)
def create_invite(context: Context, body: InviteCreate) -> InviteCreated:
    return registration.create_invite(context, body.role)
