from datetime import date, datetime, time
from typing import Any, TypeVar

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import aliased

from ochava.advertising.models import Ad
from ochava.agenda.models import AgendaItem, AgendaItemType
from ochava.calls.models import Call
from ochava.core.context import AgencyContext
from ochava.core.schemas import ResponseSchema
from ochava.owner_reports.schemas import (
    CallResultCount,
    OwnerReport,
    ReportedAd,
    ReportedPriceChange,
    ReportedSignboard,
    ReportedVisit,
)
from ochava.properties.models import Property, PropertyPriceChange
from ochava.signboards.models import SignMove
from ochava.timeline.models import TimelineEvent, TimelineKind

MAX_CALL_RESULT_COUNT = 20
MAX_VISIT_COUNT = 6
MAX_AD_COUNT = 4
MAX_SIGNBOARD_COUNT = 2
MAX_PRICE_CHANGE_COUNT = 3

RowSelect = Select[*tuple[Any, ...]]
RowT = TypeVar("RowT", bound=ResponseSchema)


def count_all_rows(context: AgencyContext, statement: RowSelect) -> int:
    return context.session.scalars(select(func.count()).select_from(statement.subquery())).one()


def fetch_rows(
    context: AgencyContext, statement: RowSelect, schema: type[RowT], limit: int
) -> list[RowT]:
    return [schema.model_validate(row) for row in context.session.execute(statement.limit(limit))]


def select_call_results(calls: Select[Call]) -> RowSelect:
    call_count = func.count().label("call_count")
    return (
        calls.with_only_columns(Call.result, call_count)
        # coalesce() keeps the planner on the property's index instead of the result's.
        .where(func.coalesce(Call.result, "") != "")
        .group_by(func.coalesce(Call.result, ""))
        .order_by(call_count.desc())
    )


def select_visits(context: AgencyContext, record: Property, since: datetime) -> RowSelect:
    return (
        context.select(AgendaItem)
        .with_only_columns(AgendaItem.start, AgendaItem.outcome, AgendaItem.feedback)
        .where(AgendaItem.property_id == record.id, AgendaItem.start >= since)
        .where(AgendaItem.type == AgendaItemType.VISIT, AgendaItem.done)
        .order_by(AgendaItem.start.desc())
    )


def select_ads(context: AgencyContext, record: Property, from_date: date) -> RowSelect:
    return (
        context.select(Ad)
        .with_only_columns(Ad.medium, Ad.start, Ad.end)
        .where(Ad.property_id == record.id, Ad.last_active_on >= from_date)
        .where(Ad.start <= context.today)
        .order_by(Ad.last_active_on.desc())
    )


def select_signboards(context: AgencyContext, record: Property, since: datetime) -> RowSelect:
    """A placement ends with the next move of its signboard."""
    next_move = aliased(SignMove)
    removed_at = (
        select(next_move.at)
        .where(next_move.agency_id == SignMove.agency_id, next_move.row_id > SignMove.row_id)
        .where(next_move.signboard_id == SignMove.signboard_id)
        .order_by(next_move.row_id)
        .limit(1)
        .scalar_subquery()
    )
    return (
        context.select(SignMove)
        .with_only_columns(SignMove.at.label("placed_at"), removed_at.label("removed_at"))
        .where(SignMove.to_property_id == record.id)
        .where(or_(removed_at.is_(None), removed_at >= since))
        .order_by(SignMove.row_id.desc())
    )


def select_price_changes(context: AgencyContext, record: Property) -> RowSelect:
    change = PropertyPriceChange
    return (
        context.select(change)
        .with_only_columns(
            change.at,
            change.previous_price,
            change.previous_currency,
            change.price,
            change.currency,
        )
        .where(change.property_id == record.id)
        .order_by(change.row_id.desc())
    )


def build_owner_report(
    context: AgencyContext, record: Property, from_date: date | None
) -> OwnerReport:
    """Report the activity since `from_date`, or all of it. The price history ignores the date."""
    first_date = from_date or date(1950, 1, 1)
    since = datetime.combine(first_date, time.min, context.time_zone)
    calls = context.select(Call).where(Call.property_id == record.id, Call.at >= since)
    sheets = context.select(TimelineEvent).where(
        TimelineEvent.property_id == record.id,
        TimelineEvent.at >= since,
        TimelineEvent.kind == TimelineKind.SHEET_SENT,
    )
    visits = select_visits(context, record, since)
    ads = select_ads(context, record, first_date)
    signboards = select_signboards(context, record, since)
    price_changes = select_price_changes(context, record)
    return OwnerReport(
        from_date=from_date or context.get_local_date(record.created_at),
        to_date=context.today,
        call_count=count_all_rows(context, calls),
        call_results=fetch_rows(
            context, select_call_results(calls), CallResultCount, MAX_CALL_RESULT_COUNT
        ),
        visit_count=count_all_rows(context, visits),
        visits=fetch_rows(context, visits, ReportedVisit, MAX_VISIT_COUNT),
        sheet_count=count_all_rows(context, sheets),
        ad_count=count_all_rows(context, ads),
        ads=fetch_rows(context, ads, ReportedAd, MAX_AD_COUNT),
        signboard_count=count_all_rows(context, signboards),
        signboards=fetch_rows(context, signboards, ReportedSignboard, MAX_SIGNBOARD_COUNT),
        price_change_count=count_all_rows(context, price_changes),
        price_changes=fetch_rows(
            context, price_changes, ReportedPriceChange, MAX_PRICE_CHANGE_COUNT
        ),
    )
