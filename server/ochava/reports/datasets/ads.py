"""One row per ad. Its whole cost belongs to the day on which it starts."""

from sqlalchemy import func, select

from ochava.advertising.models import Ad
from ochava.calls.models import Call, CallDirection
from ochava.core.permissions import Permission
from ochava.properties.enums import OFF_MARKET_STATUSES, PropertyStatus
from ochava.properties.models import Property
from ochava.reports.datasets.lookups import (
    build_property_filters,
    define_member,
    define_property,
    define_property_type,
    define_zone,
    select_related,
)
from ochava.reports.dates import DateBasis, TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset
from ochava.reports.fields import (
    ColumnType,
    define_average,
    define_choice,
    define_count,
    define_free_text,
    define_sum,
)
from ochava.reports.local_time import TODAY

START = DateBasis("adStart", Ad.start)
END = DateBasis("adEnd", Ad.end)
COUNT = define_count("ads")
DATASET = Dataset(
    Ad.__table__,
    Permission.SALES,
    START,
    COUNT,
    currency=Ad.currency,
    filters=build_property_filters(Ad.property_id),
    record=("property", Ad.property_id),
)

property_status = select_related(Property.status, Ad.property_id)
call_day = TimestampBasis("callDate", Call.at).day.expression
call_count = (
    select(func.count())
    .where(
        Call.agency_id == AGENCY_ID,
        Call.property_id == Ad.property_id,
        # This bound uses the index. In all four countries a day starts later than in UTC.
        Call.at >= func.datetime(Ad.start),
        Call.direction == CallDirection.IN,
        call_day.between(Ad.start, func.coalesce(Ad.end, TODAY)),
    )
    .scalar_subquery()
)

IS_RUNNING = Ad.last_active_on >= TODAY
IS_OFF_MARKET = property_status.in_(OFF_MARKET_STATUSES)

PROPERTY = define_property(Ad.property_id)
PROPERTY_STATUS = define_choice("propertyStatus", property_status, PropertyStatus)
MEDIUM = define_free_text("medium", Ad.medium)
ZONE = define_zone(select_related(Property.zone_key, Ad.property_id))
TYPE = define_property_type(select_related(Property.type, Ad.property_id))
AGENT = define_member(select_related(Property.agent_id, Ad.property_id))

COST = define_sum("cost", Ad.cost)
AVERAGE_COST = define_average("averageCost", ColumnType.MONEY, Ad.cost)
CALLS_PER_AD = define_average("callsPerAd", ColumnType.NUMBER, call_count)
