"""One row each time that a property is sold, rented or withdrawn."""

from ochava.core.permissions import Permission
from ochava.properties.enums import OFF_MARKET_STATUSES, PropertyStatus
from ochava.properties.models import PropertyStatusChange
from ochava.reports.datasets.lookups import build_property_filters, define_member, define_property
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import Dataset
from ochava.reports.fields import define_choice, define_count

Change = PropertyStatusChange

IS_SOLD = Change.status == PropertyStatus.SOLD
IS_RENTED = Change.status == PropertyStatus.RENTED
IS_WITHDRAWN = Change.status == PropertyStatus.WITHDRAWN

DATE = TimestampBasis("exitDate", Change.at)
COUNT = define_count("properties")
DATASET = Dataset(
    Change.__table__,
    Permission.RECORDS,
    DATE,
    COUNT,
    where=[Change.status.in_(OFF_MARKET_STATUSES)],
    filters=build_property_filters(Change.property_id),
    record=("property", Change.property_id),
)

PROPERTY = define_property(Change.property_id)
STATUS = define_choice("propertyStatus", Change.status, PropertyStatus)
MEMBER = define_member(Change.member_id, "recordedBy")

SOLD_COUNT = define_count("sold", IS_SOLD)
RENTED_COUNT = define_count("rented", IS_RENTED)
WITHDRAWN_COUNT = define_count("withdrawn", IS_WITHDRAWN)
