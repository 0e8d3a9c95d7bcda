"""One row per active interest of a client."""

from sqlalchemy import exists, func, select

from ochava.clients.models import Client
from ochava.core.permissions import Permission
from ochava.interests.models import Interest
from ochava.matching.models import Match
from ochava.properties.enums import Operation
from ochava.reports.datasets.lookups import (
    define_client,
    define_operation,
    select_related,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import ColumnType, Field, define_average, define_count, define_text

DATE = TimestampBasis("interestDate", Interest.created_at)
COUNT = define_count("interests")
DATASET = Dataset(
    Interest.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    where=[Interest.active],
    currency=Interest.currency,
    filters={
        Filter.OPERATION: Interest.operation,
        Filter.AGENT: select_related(Client.agent_id, Interest.client_id),
    },
    record=("client", Interest.client_id),
)

IS_UNMATCHED = ~exists().where(
    Match.agency_id == AGENCY_ID, Match.interest_id == Interest.id, ~Match.dismissed
)
HAS_BUDGET = Interest.max_price.is_not(None)

zone_names = func.json_each(Interest.zones).table_valued("value")

CLIENT = define_client(Interest.client_id)
OPERATION = define_operation(Interest.operation)
BUDGET = Field("budget", ColumnType.MONEY, Interest.max_price)
ZONES = define_text("zones", select(func.group_concat(zone_names.c.value, ", ")).scalar_subquery())

PURCHASE_COUNT = define_count("toBuy", Interest.operation == Operation.SALE)
RENT_COUNT = define_count("toRent", Interest.operation == Operation.RENT)
AVERAGE_BUDGET = define_average("averageBudget", ColumnType.MONEY, Interest.max_price)
