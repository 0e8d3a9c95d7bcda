"""One row per zone or property type that an active interest asks for."""

from typing import Any, Literal

from sqlalchemy import Select, func, literal, select, true, union_all

from ochava.core.permissions import Permission
from ochava.interests.models import Interest
from ochava.properties.enums import Operation
from ochava.reports.datasets.lookups import (
    define_property_type,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import Dataset, Filter
from ochava.reports.fields import define_count, define_free_text


def select_requests(attribute: Literal["zone", "type"]) -> Select[*tuple[Any, ...]]:
    elements = func.json_each(
        Interest.zones if attribute == "zone" else Interest.types
    ).table_valued("value")
    return (
        select(
            Interest.agency_id,
            Interest.created_at,
            Interest.operation,
            literal(attribute).label("attribute"),
            elements.c.value,
        )
        .join_from(Interest, elements, true())
        .where(Interest.active)
    )


rows = union_all(select_requests("zone"), select_requests("type")).subquery()

COUNT = define_count("requests")
DATASET = Dataset(
    rows,
    Permission.RECORDS,
    TimestampBasis("interestDate", rows.c.created_at),
    COUNT,
    filters={Filter.OPERATION: rows.c.operation},
)

IS_ZONE = rows.c.attribute == "zone"
IS_TYPE = rows.c.attribute == "type"

ZONE = define_free_text("zone", rows.c.value)
TYPE = define_property_type(rows.c.value)

PURCHASE_COUNT = define_count("toBuy", rows.c.operation == Operation.SALE)
RENT_COUNT = define_count("toRent", rows.c.operation == Operation.RENT)
