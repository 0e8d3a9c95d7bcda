"""One row per client."""

from sqlalchemy import func, select

from ochava.agenda.models import AgendaItem
from ochava.calls.models import Call
from ochava.clients.models import Client, ClientRole, ClientStage, LeadSource
from ochava.core.permissions import Permission
from ochava.interests.models import Interest
from ochava.reports.datasets.activity import build_inactivity_filter
from ochava.reports.datasets.lookups import define_member
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_choice,
    define_count,
    define_rate,
    define_text,
)
from ochava.reports.local_time import NOW, count_days

DATE = TimestampBasis("registrationDate", Client.created_at)
COUNT = define_count("clients")
DATASET = Dataset(
    Client.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    filters={Filter.AGENT: Client.agent_id},
    record=("client", Client.id),
)

IS_CLOSED = Client.stage == ClientStage.CLOSED
IS_LOST = Client.stage == ClientStage.LOST
IS_OPEN = Client.stage.not_in([ClientStage.CLOSED, ClientStage.LOST])
# A client who only owns property is not a lead.
IS_LEAD = Client.roles != [ClientRole.OWNER]
HAS_NO_INTEREST = Client.id.not_in(
    select(Interest.client_id).where(Interest.agency_id == AGENCY_ID, Interest.active)
)
HAS_NO_RECENT_CONTACT = build_inactivity_filter(
    Client.id, Call.client_id, AgendaItem.client_id, AgendaItem.done
)
LAST_CALL_AT = (
    select(func.max(Call.at))
    .where(Call.agency_id == AGENCY_ID, Call.client_id == Client.id)
    .scalar_subquery()
)

NAME = define_text("client", Client.name)
PHONE = define_text("phone", func.json_extract(Client.phones, "$[0]"))
STAGE = define_choice("clientStage", Client.stage, ClientStage, is_ordinal=True)
SOURCE = define_choice("leadSource", Client.lead_source, LeadSource)
AGENT = define_member(Client.agent_id)
DAYS_SINCE_CALL = Field("daysSinceCall", ColumnType.DAYS, count_days(LAST_CALL_AT, NOW))

CLOSED_COUNT = define_count("closedClients", IS_CLOSED)
LOST_COUNT = define_count("lostClients", IS_LOST)
CONVERSION = define_rate("conversion", IS_CLOSED)
