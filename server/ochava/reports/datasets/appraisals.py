"""One row per appraisal."""

from sqlalchemy import and_, exists, tuple_
from sqlalchemy.orm import aliased

from ochava.appraisals.models import Appraisal
from ochava.core.permissions import Permission
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property, PropertyStatusChange
from ochava.reports.datasets.lookups import (
    build_property_filters,
    define_member,
    define_property,
    select_related,
)
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_change,
    define_count,
    define_rate,
    get_stored_value,
)

DATE = DateBasis("appraisalDate", Appraisal.date)
COUNT = define_count("appraisals")
DATASET = Dataset(
    Appraisal.__table__,
    Permission.SALES,
    DATE,
    COUNT,
    currency=Appraisal.currency,
    filters={**build_property_filters(Appraisal.property_id), Filter.AGENT: Appraisal.member_id},
    record=("property", Appraisal.property_id),
)

asking_price = select_related(Property.price, Appraisal.property_id)
newer = aliased(Appraisal)

IS_LATEST = ~exists().where(
    newer.agency_id == AGENCY_ID,
    newer.property_id == Appraisal.property_id,
    tuple_(newer.date, newer.row_id) > tuple_(Appraisal.date, Appraisal.row_id),
)
IS_COMPARABLE = and_(
    select_related(Property.status, Appraisal.property_id) == PropertyStatus.AVAILABLE,
    select_related(Property.currency, Appraisal.property_id) == Appraisal.currency,
    get_stored_value(Appraisal.suggested_value) > 0,
)
WAS_LISTED = exists().where(
    PropertyStatusChange.agency_id == AGENCY_ID,
    PropertyStatusChange.property_id == Appraisal.property_id,
    PropertyStatusChange.status == PropertyStatus.AVAILABLE,
)

PROPERTY = define_property(Appraisal.property_id)
AGENT = define_member(Appraisal.member_id)
VALUE = Field("appraisedValue", ColumnType.MONEY, Appraisal.suggested_value)
ASKING_PRICE = Field("askingPrice", ColumnType.MONEY, asking_price)

LISTING_RATE = define_rate("listingRate", WAS_LISTED)
DIFFERENCE = define_change("difference", Appraisal.suggested_value, asking_price)
