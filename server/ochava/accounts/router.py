from typing import Annotated

from fastapi import Query

from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Member
from ochava.accounts.schemas import (
    AgencyResponse,
    Identity,
    MemberResponse,
    ProfileUpdate,
)
from ochava.core.dependencies import Context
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


@router.patch("/me")
def update_profile(context: Context, body: ProfileUpdate) -> MemberResponse:
    member = context.get(Member, context.member_id)
    member.name = body.name
    return MemberResponse.model_validate(member)


@router.get("/members")
def list_members(context: Context, query: Annotated[PageQuery, Query()]) -> Page[MemberResponse]:
    return paginate(
        context.session,
        context.select(Member).where(~Member.deleted),
        query,
        schema=MemberResponse,
        order_by=[Member.row_id],
        descending=False,
    )
