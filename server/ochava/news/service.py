from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import Select, delete, select

from ochava.accounts.models import Member
from ochava.core.context import AgencyContext, MemberContext
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, count_rows, paginate
from ochava.core.permissions import PERMISSIONS_BY_ROLE, Permission
from ochava.news.models import NewsEntry, NewsKind, NewsRefType
from ochava.news.schemas import NewsQuery, NewsResponse


def publish_news(
    context: AgencyContext,
    kind: NewsKind,
    ref_type: NewsRefType,
    ref_id: str,
    details: Mapping[str, Any],
    *,
    permission: Permission = Permission.RECORDS,
) -> None:
    context.add(
        NewsEntry(
            kind=kind, ref_type=ref_type, ref_id=ref_id, permission=permission, details=details
        )
    )


def delete_news(context: AgencyContext, ref_id: str) -> None:
    context.session.execute(
        delete(NewsEntry).where(
            NewsEntry.agency_id == context.agency_id, NewsEntry.ref_id == ref_id
        )
    )


def select_visible_news(context: MemberContext) -> Select[NewsEntry]:
    permissions = PERMISSIONS_BY_ROLE[context.role]
    return context.select(NewsEntry).where(NewsEntry.permission.in_(permissions))


def get_news_read_time(context: MemberContext) -> datetime | None:
    return context.session.scalar(select(Member.news_read_at).where(Member.id == context.member_id))


def set_unread_flags(context: MemberContext, entries: Sequence[NewsResponse]) -> None:
    read_time = get_news_read_time(context)
    for entry in entries:
        entry.unread = read_time is None or entry.date > read_time


def list_news(context: MemberContext, query: NewsQuery) -> Page[NewsResponse]:
    statement = select_visible_news(context)
    page = paginate(
        context.session,
        statement.where(*build_equality_filters({NewsEntry.kind: query.kind})),
        query,
        schema=NewsResponse,
        order_by=[NewsEntry.created_at, NewsEntry.row_id],
    )
    set_unread_flags(context, page.items)
    return page


def count_unread_news(context: MemberContext, *, limit: int) -> int:
    statement = select_visible_news(context)
    if read_time := get_news_read_time(context):
        statement = statement.where(NewsEntry.created_at > read_time)
    return count_rows(context.session, statement, limit=limit)


def mark_news_read(context: MemberContext, at: datetime | None) -> None:
    member = context.get(Member, context.member_id)
    read_time = context.resolve_event_time(at)
    member.news_read_at = max(read_time, member.news_read_at or read_time)
