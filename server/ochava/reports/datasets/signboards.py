"""One row per signboard."""

from dataclasses import replace

from sqlalchemy import func, select

from ochava.core.permissions import Permission
from ochava.properties.enums import OFF_MARKET_STATUSES, PropertyStatus
from ochava.properties.models import Property
from ochava.reports.datasets.lookups import (
    build_property_filters,
    define_member,
    define_property,
    define_zone,
    select_related,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_average,
    define_choice,
    define_count,
    define_free_text,
    define_text,
)
from ochava.reports.local_time import NOW, count_days
from ochava.signboards.models import Signboard, SignboardStatus, SignMove

REGISTRATION = TimestampBasis("registrationDate", Signboard.created_at)
PLACEMENT = TimestampBasis("placementDate", Signboard.placed_at)
COUNT = define_count("signboards")
DATASET = Dataset(
    Signboard.__table__, Permission.SALES, REGISTRATION, COUNT, record=("signboard", Signboard.id)
)

IS_PLACED = Signboard.status == SignboardStatus.PLACED
IS_STORED = Signboard.status == SignboardStatus.WAREHOUSE
IS_UNUSABLE = Signboard.status.in_([SignboardStatus.DAMAGED, SignboardStatus.LOST])

PLACED = replace(
    DATASET,
    date=PLACEMENT,
    where=[IS_PLACED],
    filters=build_property_filters(Signboard.property_id),
)

property_status = select_related(Property.status, Signboard.property_id)
days_placed = count_days(Signboard.placed_at, NOW)
last_move_at = (
    select(func.max(SignMove.at))
    .where(SignMove.agency_id == AGENCY_ID, SignMove.signboard_id == Signboard.id)
    .scalar_subquery()
)

IS_OFF_MARKET = property_status.in_(OFF_MARKET_STATUSES)

CODE = define_text("signboard", Signboard.code)
SIZE = define_free_text("size", Signboard.size)
STATUS = define_choice("signboardStatus", Signboard.status, SignboardStatus)
PROPERTY = define_property(Signboard.property_id)
PROPERTY_STATUS = define_choice("propertyStatus", property_status, PropertyStatus)
ZONE = define_zone(select_related(Property.zone_key, Signboard.property_id))
AGENT = define_member(select_related(Property.agent_id, Signboard.property_id))
DAYS_PLACED = Field("daysPlaced", ColumnType.DAYS, days_placed)
DAYS_UNUSED = Field(
    "daysUnused",
    ColumnType.DAYS,
    count_days(func.coalesce(last_move_at, Signboard.created_at), NOW),
)

PLACED_COUNT = define_count("placed", IS_PLACED)
STORED_COUNT = define_count("stored", IS_STORED)
AVERAGE_DAYS = define_average("averageDaysPlaced", ColumnType.DAYS, days_placed)
