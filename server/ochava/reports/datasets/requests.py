"""One row per zone or property type that an active interest asks for."""

from typing import Any, Literal

from sqlalchemy import Select, func, literal, select, true, union_all

from ochava.core.permissions import Permission
from ochava.interests.models import Interest
from ochava.properties.enums import Operation
from ochava.reports.datasets.lookups import (
    define_client,
    define_operation,
    define_property_type,
)
from ochava.reports.dates import TimestampBasis
from ochava.reports.definitions import Dataset, Filter
from ochava.reports.fields import define_count, define_free_text

# Exceeds twice the number of zones or types of one interest, so each row has its own row_id.
ROW_ID_STRIDE = 1_000


def select_requests(attribute: Literal["zone", "type"]) -> Select[*tuple[Any, ...]]:
    elements = func.json_each(
        Interest.zones if attribute == "zone" else Interest.types
    ).table_valued("key", "value")
    return (
        select(
            (Interest.row_id * ROW_ID_STRIDE + elements.c.key * 2 + int(attribute == "type")).label(
                "row_id"
            ),
            Interest.agency_id,
            Interest.client_id,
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
    record=("client", rows.c.client_id),
)

IS_ZONE = rows.c.attribute == "zone"
IS_TYPE = rows.c.attribute == "type"

CLIENT = define_client(rows.c.client_id)
OPERATION = define_operation(rows.c.operation)
ZONE = define_free_text("zone", rows.c.value)
TYPE = define_property_type(rows.c.value)

PURCHASE_COUNT = define_count("toBuy", rows.c.operation == Operation.SALE)
RENT_COUNT = define_count("toRent", rows.c.operation == Operation.RENT)
