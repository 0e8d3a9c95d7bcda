"""One row per cost of a property."""

from sqlalchemy import exists

from ochava.core.permissions import Permission
from ochava.costs.models import PropertyCost
from ochava.rentals.settlements.models import Deduction
from ochava.reports.datasets.lookups import (
    build_property_filters,
    define_property,
)
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import AGENCY_ID, Dataset
from ochava.reports.fields import define_count, define_free_text, define_sum

DATE = DateBasis("date", PropertyCost.date)
COUNT = define_count("costs")
DATASET = Dataset(
    PropertyCost.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    currency=PropertyCost.currency,
    filters=build_property_filters(PropertyCost.property_id),
    record=("property", PropertyCost.property_id),
)

# A cost that was deducted from a settlement is the owner's, not the agency's.
IS_UNRECOVERED = ~exists().where(
    Deduction.agency_id == AGENCY_ID, Deduction.cost_id == PropertyCost.id
)

PROPERTY = define_property(PropertyCost.property_id)
CONCEPT = define_free_text("concept", PropertyCost.concept)

AMOUNT = define_sum("amount", PropertyCost.amount)
