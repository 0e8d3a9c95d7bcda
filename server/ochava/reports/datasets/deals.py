"""One row per deal."""

from dataclasses import replace
from typing import Any

from sqlalchemy import and_, func, select

from ochava.appraisals.models import Appraisal
from ochava.clients.models import Client, LeadSource
from ochava.core.permissions import Permission
from ochava.deals.models import OPEN_STAGES, Deal, DealStage
from ochava.properties.enums import Operation
from ochava.properties.models import Property, PropertyPriceChange
from ochava.reports.datasets.lookups import (
    build_property_filters,
    define_client,
    define_member,
    define_operation,
    define_property,
    define_property_type,
    define_zone,
    select_related,
)
from ochava.reports.dates import DateBasis, TimestampBasis
from ochava.reports.definitions import AGENCY_ID, Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Expression,
    Field,
    Measure,
    define_average,
    define_change,
    define_choice,
    define_count,
    define_free_text,
    define_rate,
    define_sum,
    get_stored_value,
)
from ochava.reports.local_time import NOW, count_days

OFFER_DATE = TimestampBasis("offerDate", Deal.created_at)
CLOSING_DATE = DateBasis("closingDate", Deal.closed_on)
CANCELLATION_DATE = TimestampBasis("cancellationDate", Deal.stage_changed_at)
EXPIRY_DATE = DateBasis("depositExpiry", Deal.deposit_expires_on)

IS_CLOSED = Deal.stage == DealStage.CLOSED
IS_CANCELLED = Deal.stage == DealStage.CANCELLED
IS_OPEN = Deal.stage.in_(OPEN_STAGES)
IS_SALE = Deal.operation == Operation.SALE
HAS_EXPIRING_DEPOSIT = and_(Deal.stage == DealStage.RESERVED, Deal.deposit_expires_on.is_not(None))

COUNT = define_count("deals")
DATASET = Dataset(
    Deal.__table__,
    Permission.SALES,
    OFFER_DATE,
    COUNT,
    currency=Deal.currency,
    filters={
        **build_property_filters(Deal.property_id),
        Filter.OPERATION: Deal.operation,
        Filter.AGENT: Deal.agent_id,
    },
    record=("deal", Deal.id),
)
CLOSING_COUNT = define_count("closings")
CLOSINGS = replace(DATASET, date=CLOSING_DATE, count=CLOSING_COUNT, where=[IS_CLOSED])


def select_listing_value(previous_value: Expression, current_value: Any) -> Expression:
    """Return the listing's value at the closing; a relisted rental has changed since."""
    value_before_next_change = (
        select(previous_value)
        .where(
            PropertyPriceChange.agency_id == AGENCY_ID,
            PropertyPriceChange.property_id == Deal.property_id,
            PropertyPriceChange.at > Deal.stage_changed_at,
        )
        .order_by(PropertyPriceChange.row_id)
        .limit(1)
        .scalar_subquery()
    )
    return func.coalesce(value_before_next_change, select_related(current_value, Deal.property_id))


asking_price = select_listing_value(PropertyPriceChange.previous_price, Property.price)
asking_currency = select_listing_value(PropertyPriceChange.previous_currency, Property.currency)
appraised_value = (
    select(Appraisal.suggested_value)
    .where(
        Appraisal.agency_id == AGENCY_ID,
        Appraisal.property_id == Deal.property_id,
        Appraisal.currency == Deal.currency,
        Appraisal.date <= Deal.closed_on,
    )
    .order_by(Appraisal.date.desc(), Appraisal.row_id.desc())
    .limit(1)
    .scalar_subquery()
)
# A closing can be recorded with a date before the offer was entered.
days_to_close = func.max(count_days(OFFER_DATE.day.expression, Deal.closed_on), 0)

HAS_ASKING_PRICE = asking_currency == Deal.currency
HAS_APPRAISAL = get_stored_value(appraised_value) > 0

PROPERTY = define_property(Deal.property_id)
CLIENT = define_client(Deal.client_id)
AGENT = define_member(Deal.agent_id)
STAGE = define_choice("dealStage", Deal.stage, DealStage, is_ordinal=True)
OPERATION = define_operation(Deal.operation)
TYPE = define_property_type(select_related(Property.type, Deal.property_id))
ZONE = define_zone(select_related(Property.zone_key, Deal.property_id))
SOURCE = define_choice("leadSource", select_related(Client.lead_source, Deal.client_id), LeadSource)
REASON = define_free_text("reason", Deal.cancellation_reason)
PRICE = Field("price", ColumnType.MONEY, Deal.price)
CLOSING_PRICE = replace(PRICE, key="closingPrice")
ASKING_PRICE = Field("askingPrice", ColumnType.MONEY, asking_price)
APPRAISED_VALUE = Field("appraisedValue", ColumnType.MONEY, appraised_value)
DAYS_IN_STAGE = Field(
    "daysInStage",
    ColumnType.DAYS,
    count_days(Deal.stage_changed_at, NOW),
    sort_column=Deal.stage_changed_at,
)

SALE_COUNT = define_count("sales", IS_SALE)
RENTAL_COUNT = define_count("rentals", ~IS_SALE)
CLOSED_COUNT = define_count("closings", IS_CLOSED)
CANCELLED_COUNT = define_count("cancellations", IS_CANCELLED)
CLOSING_RATE = define_rate("closingRate", IS_CLOSED)
VOLUME = define_sum("volume", Deal.price)
AVERAGE_PRICE = define_average("averagePrice", ColumnType.MONEY, Deal.price)
COMMISSION = define_sum("commission", Deal.commission)
EXPECTED_COMMISSION = replace(COMMISSION, key="expectedCommission")
AVERAGE_COMMISSION = define_average("averageCommission", ColumnType.MONEY, Deal.commission)
COMMISSION_RATE = Measure("commissionRate", ColumnType.PERCENTAGE, Deal.commission, Deal.price)
DAYS_TO_CLOSE = define_average("daysToClose", ColumnType.DAYS, days_to_close)
ASKING_DIFFERENCE = define_change("difference", asking_price, Deal.price)
APPRAISAL_DIFFERENCE = define_change("difference", appraised_value, Deal.price)
