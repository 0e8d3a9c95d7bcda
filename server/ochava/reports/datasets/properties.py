"""One row per property."""

from sqlalchemy import and_, func, select

from ochava.advertising.models import Ad
from ochava.agenda.models import AgendaItem
from ochava.calls.models import Call
from ochava.core.permissions import Permission
from ochava.properties.area import AREA_M2
from ochava.properties.enums import Operation, PropertyStatus
from ochava.properties.models import Property
from ochava.reports.datasets.activity import RECENT_START, build_inactivity_filter
from ochava.reports.datasets.lookups import (
    define_client,
    define_member,
    define_operation,
    define_property,
    define_property_type,
    define_zone,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_average,
    define_choice,
    define_count,
    define_day_ranges,
    define_sum,
    get_stored_value,
)
from ochava.reports.local_time import NOW, TODAY, count_days
from ochava.signboards.models import Signboard

INTAKE = TimestampBasis("intakeDate", Property.created_at)
COUNT = define_count("properties")
DATASET = Dataset(
    Property.__table__,
    Permission.RECORDS,
    INTAKE,
    COUNT,
    currency=Property.currency,
    filters={
        Filter.OPERATION: Property.operation,
        Filter.TYPE: Property.type,
        Filter.ZONE: Property.zone_key,
        Filter.AGENT: Property.agent_id,
    },
    record=("property", Property.id),
)

IS_AVAILABLE = Property.status == PropertyStatus.AVAILABLE
IS_FOR_SALE = Property.operation == Operation.SALE
IS_FOR_RENT = Property.operation == Operation.RENT
# A fraction of a square metre is a typing error, and would dwarf every average.
HAS_AREA = AREA_M2 >= 1
HAS_NO_SIGNBOARD = Property.id.not_in(
    select(Signboard.property_id).where(
        Signboard.agency_id == AGENCY_ID, Signboard.property_id.is_not(None)
    )
)
HAS_NO_RUNNING_AD = Property.id.not_in(
    select(Ad.property_id).where(Ad.agency_id == AGENCY_ID, Ad.last_active_on >= TODAY)
)
LISTED_AT = func.coalesce(Property.relisted_at, Property.created_at)
HAS_NO_RECENT_ACTIVITY = and_(
    RECENT_START > LISTED_AT,
    build_inactivity_filter(Property.id, Call.property_id, AgendaItem.property_id),
)

ADDRESS = define_property(Property.id)
STATUS = define_choice("propertyStatus", Property.status, PropertyStatus)
TYPE = define_property_type(Property.type)
OPERATION = define_operation(Property.operation)
ZONE = define_zone(Property.zone_key)
AGENT = define_member(Property.agent_id)
OWNER = define_client(Property.owner_client_id, "owner")
BEDROOMS = Field("bedrooms", ColumnType.NUMBER, Property.bedroom_count, is_ordinal=True)
PRICE = Field("price", ColumnType.MONEY, Property.price)
MATCHES = Field("matchingClients", ColumnType.COUNT, Property.match_count)
DAYS = count_days(LISTED_AT, NOW)
DAYS_LISTED = Field("daysOnMarket", ColumnType.DAYS, DAYS, sort_column=LISTED_AT)
AGE = define_day_ranges("timeOnMarket", DAYS, (30, 90, 180, 365))

SALE_COUNT = define_count("forSale", IS_FOR_SALE)
RENT_COUNT = define_count("forRent", IS_FOR_RENT)
TOTAL_PRICE = define_sum("listedValue", Property.price)
AVERAGE_PRICE = define_average("averagePrice", ColumnType.MONEY, Property.price)
PRICE_PER_M2 = define_average(
    "pricePerM2", ColumnType.MONEY, get_stored_value(Property.price) / AREA_M2
)
AVERAGE_DAYS = define_average("averageDaysOnMarket", ColumnType.DAYS, DAYS)
