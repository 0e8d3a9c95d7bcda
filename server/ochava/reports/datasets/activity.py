"""Which clients and properties had no call or appointment lately."""

from sqlalchemy import func, select, union_all

from ochava.agenda.models import AgendaItem
from ochava.calls.models import Call
from ochava.reports.definitions import AGENCY_ID
from ochava.reports.fields import Condition, Expression
from ochava.reports.local_time import subtract_days

RECENT_START = subtract_days(30)


def build_inactivity_filter(
    record_id: Expression,
    call_column: Expression,
    agenda_column: Expression,
    *agenda_filters: Condition,
) -> Condition:
    # coalesce() keeps nulls out of NOT IN, and keeps the planner on the index of recent dates.
    calls = select(func.coalesce(call_column, "")).where(
        Call.agency_id == AGENCY_ID, Call.at >= RECENT_START
    )
    items = select(func.coalesce(agenda_column, "")).where(
        AgendaItem.agency_id == AGENCY_ID, AgendaItem.start >= RECENT_START, *agenda_filters
    )
    return record_id.not_in(union_all(calls, items))
