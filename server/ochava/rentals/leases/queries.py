from datetime import date

from sqlalchemy import ColumnElement, select, union

from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.rentals.announcements import ADJUSTMENT_NOTICE, END_NOTICE
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, build_bundle, build_lease_search_filter
from ochava.rentals.enums import LeaseStatus
from ochava.rentals.leases.schemas import LeaseQuery, LeaseSummary
from ochava.rentals.models import Lease

LEASE_SUMMARY_BUNDLE = build_bundle(LeaseSummary, Lease, *LEASE_SUBJECT_COLUMNS)
SORT_COLUMNS_BY_EVENT = {"end": Lease.effective_end, "adjustment": Lease.next_adjustment_on}


def build_upcoming_filter(event: str, today: date) -> ColumnElement[bool]:
    if event == "adjustment":
        return Lease.next_adjustment_on.between(today, today + ADJUSTMENT_NOTICE)
    return (
        (Lease.status == LeaseStatus.ACTIVE)
        & (Lease.effective_end <= today + END_NOTICE)
        & ~Lease.is_renewed
    )


def build_client_filter(context: AgencyContext, client_id: str) -> ColumnElement[bool]:
    """With OR instead of UNION, SQLite would scan the agency's leases in list order."""
    row_ids = context.select(Lease).with_only_columns(Lease.row_id)
    return Lease.row_id.in_(
        union(
            row_ids.where(Lease.tenant_client_id == client_id),
            row_ids.where(Lease.owner_client_id == client_id),
        )
    )


def list_leases(context: AgencyContext, query: LeaseQuery) -> Page[LeaseSummary]:
    """Return the newest first, or the soonest first for an upcoming event."""
    statement = select(LEASE_SUMMARY_BUNDLE).where(
        Lease.agency_id == context.agency_id,
        *build_equality_filters({Lease.status: query.status, Lease.property_id: query.property_id}),
        build_lease_search_filter(context, query.q),
    )
    if query.client_id:
        statement = statement.where(build_client_filter(context, query.client_id))
    event_columns = []
    if query.upcoming:
        statement = statement.where(build_upcoming_filter(query.upcoming, context.today))
        event_columns = [SORT_COLUMNS_BY_EVENT[query.upcoming]]
    return paginate(
        context.session,
        statement,
        query,
        schema=LeaseSummary,
        order_by=[*event_columns, Lease.row_id],
        descending=not query.upcoming,
    )
