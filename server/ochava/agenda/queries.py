from datetime import date, timedelta

from sqlalchemy import Select

from ochava.agenda.models import AgendaItem
from ochava.agenda.schemas import AgendaItemResponse, AgendaQuery
from ochava.core.context import AgencyContext, MemberContext
from ochava.core.date_ranges import build_date_range_filters
from ochava.core.filters import build_equality_filters, build_ranked_filters
from ochava.core.pagination import Page, count_rows, paginate

# Reaches back to Monday from any day, so that the current week is complete offline.
UPCOMING_LOOKBACK = timedelta(days=6)
MAX_UPCOMING_COUNT = 300
MAX_TODAY_COUNT = 50
MAX_OVERDUE_COUNT = 10


def list_items(context: AgencyContext, query: AgendaQuery) -> Page[AgendaItemResponse]:
    statement = context.select(AgendaItem).where(
        *build_ranked_filters(
            {
                AgendaItem.client_id: query.client_id,
                AgendaItem.property_id: query.property_id,
                AgendaItem.member_id: query.member_id,
                AgendaItem.type: query.type,
            }
        ),
        *build_equality_filters({AgendaItem.done: query.done}),
        *build_date_range_filters(
            AgendaItem.start, context.time_zone, query.from_date, query.to_date
        ),
    )
    return paginate(
        context.session,
        statement,
        query,
        schema=AgendaItemResponse,
        order_by=[AgendaItem.start, AgendaItem.row_id],
        descending=query.order == "desc",
    )


def fetch_items(context: AgencyContext, statement: Select[AgendaItem]) -> list[AgendaItemResponse]:
    return [AgendaItemResponse.model_validate(item) for item in context.session.scalars(statement)]


def select_own_items(
    context: MemberContext, from_date: date | None, to_date: date | None
) -> Select[AgendaItem]:
    return context.select(AgendaItem).where(
        AgendaItem.member_id == context.member_id,
        *build_date_range_filters(AgendaItem.start, context.time_zone, from_date, to_date),
    )


def select_overdue_items(context: MemberContext) -> Select[AgendaItem]:
    yesterday = context.today - timedelta(days=1)
    return select_own_items(context, None, yesterday).where(~AgendaItem.done)


def list_upcoming_items(context: MemberContext) -> list[AgendaItemResponse]:
    statement = select_own_items(context, context.today - UPCOMING_LOOKBACK, None)
    return fetch_items(context, statement.order_by(AgendaItem.start).limit(MAX_UPCOMING_COUNT))


def list_due_items(context: MemberContext) -> list[AgendaItemResponse]:
    """Return the caller's latest overdue items and all of today's, oldest first."""
    overdue = select_overdue_items(context).order_by(AgendaItem.start.desc())
    today = select_own_items(context, context.today, context.today).order_by(AgendaItem.start)
    return [
        *reversed(fetch_items(context, overdue.limit(MAX_OVERDUE_COUNT))),
        *fetch_items(context, today.limit(MAX_TODAY_COUNT)),
    ]


def count_overdue_items(context: MemberContext, *, limit: int) -> int:
    return count_rows(context.session, select_overdue_items(context), limit=limit)
