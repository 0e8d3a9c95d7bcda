"""One row per agenda item: follow-ups of calls, and visits."""

from dataclasses import replace

from sqlalchemy import func

from ochava.agenda.models import AgendaItem, AgendaItemType, VisitOutcome
from ochava.calls.models import Call
from ochava.clients.models import Client
from ochava.core.permissions import Permission
from ochava.reports.datasets.lookups import (
    define_client,
    define_member,
    define_property,
    select_related,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_choice,
    define_count,
    define_rate,
    define_text,
)
from ochava.reports.local_time import DAY_START, TODAY, count_days

DATE = TimestampBasis("scheduledDate", AgendaItem.start)
FOLLOW_UP_COUNT = define_count("followUps")
FOLLOW_UPS = Dataset(
    AgendaItem.__table__,
    Permission.RECORDS,
    DATE,
    FOLLOW_UP_COUNT,
    where=[AgendaItem.type == AgendaItemType.CALL],
    filters={Filter.AGENT: AgendaItem.member_id},
    record=("agendaItem", AgendaItem.id),
)
VISIT_COUNT = define_count("visits")
COMPLETED_VISITS = replace(
    FOLLOW_UPS,
    count=VISIT_COUNT,
    where=[AgendaItem.type == AgendaItemType.VISIT, AgendaItem.done],
)

IS_OPEN = ~AgendaItem.done
IS_PAST = AgendaItem.start < DAY_START

call_phone = select_related(Call.phone, AgendaItem.call_id)

CONTACT = define_text(
    "contact", func.coalesce(select_related(Client.name, AgendaItem.client_id), call_phone)
)
CLIENT = define_client(AgendaItem.client_id)
PROPERTY = define_property(AgendaItem.property_id)
AGENT = define_member(AgendaItem.member_id)
OUTCOME = define_choice("visitOutcome", AgendaItem.outcome, VisitOutcome)
FEEDBACK = define_text("feedback", AgendaItem.feedback)
DAYS_LATE = Field("daysLate", ColumnType.DAYS, count_days(DATE.day.expression, TODAY))

COMPLETION = define_rate("completion", AgendaItem.done)
OVERDUE_COUNT = define_count("overdue", IS_OPEN)
INTEREST_RATE = define_rate("interestRate", AgendaItem.outcome == VisitOutcome.INTERESTED)
