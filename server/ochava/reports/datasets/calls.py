"""One row per logged call."""

from sqlalchemy import func

from ochava.calls.models import Call, CallDirection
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
from ochava.reports.fields import define_choice, define_count, define_text

DATE = TimestampBasis("callDate", Call.at)
COUNT = define_count("calls")
DATASET = Dataset(
    Call.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    filters={Filter.AGENT: Call.member_id, Filter.DIRECTION: Call.direction},
    record=("call", Call.id),
)

HAS_PROPERTY = Call.property_id.is_not(None)
HAS_CLIENT = Call.client_id.is_not(None)

CONTACT = define_text(
    "contact", func.coalesce(select_related(Client.name, Call.client_id), Call.phone)
)
CLIENT = define_client(Call.client_id)
PROPERTY = define_property(Call.property_id)
AGENT = define_member(Call.member_id)
DIRECTION = define_choice("direction", Call.direction, CallDirection)
RESULT = define_text("callResult", Call.result)

INCOMING_COUNT = define_count("incoming", Call.direction == CallDirection.IN)
OUTGOING_COUNT = define_count("outgoing", Call.direction == CallDirection.OUT)
