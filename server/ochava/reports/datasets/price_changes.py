"""One row per change of a listed price within one currency."""

from ochava.core.permissions import Permission
from ochava.properties.models import PropertyPriceChange
from ochava.reports.datasets.lookups import build_property_filters, define_property
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import Dataset
from ochava.reports.fields import ColumnType, Field, define_change, define_count

Change = PropertyPriceChange

DATE = TimestampBasis("changeDate", Change.at)
COUNT = define_count("priceChanges")
DATASET = Dataset(
    Change.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    where=[
        Change.currency == Change.previous_currency,
        Change.price.is_not(None),
        Change.previous_price.is_not(None),
    ],
    currency=Change.currency,
    filters=build_property_filters(Change.property_id),
    record=("property", Change.property_id),
)

IS_REDUCTION = Change.price < Change.previous_price

PROPERTY = define_property(Change.property_id)
PREVIOUS_PRICE = Field("previousPrice", ColumnType.MONEY, Change.previous_price)
PRICE = Field("price", ColumnType.MONEY, Change.price)

CHANGE = define_change("change", Change.previous_price, Change.price)
REDUCTION_COUNT = define_count("reductions", IS_REDUCTION)
INCREASE_COUNT = define_count("increases", ~IS_REDUCTION)
