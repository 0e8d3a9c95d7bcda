"""The matching rule, as one SQL condition over an Interest row and a Property row."""

from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, case, false, func, literal, or_

from ochava.core.columns import MoneyColumn
from ochava.core.filters import build_json_contains
from ochava.core.geo import KM_PER_LATITUDE_DEGREE
from ochava.core.money import MAX_AMOUNT
from ochava.interests.models import Interest
from ochava.properties.enums import LocationPrecision, PropertyStatus
from ochava.properties.models import Property

PRECISE_LOCATIONS = (LocationPrecision.EXACT, LocationPrecision.STREET)

SqlNumber = SQLColumnExpression[Any] | float


def build_radius_condition(
    center_lat: SqlNumber, center_lng: SqlNumber, radius_km: SqlNumber
) -> ColumnElement[bool]:
    # The latitude band rejects most rows, nulls included, before the distance function runs.
    is_candidate = and_(
        func.abs(Property.lat - center_lat) * KM_PER_LATITUDE_DEGREE <= radius_km,
        Property.location_precision.in_(PRECISE_LOCATIONS),
    )
    distance_km = func.distance_km(center_lat, center_lng, Property.lat, Property.lng)
    return case((is_candidate, distance_km <= radius_km), else_=false())


def build_minimum_condition(
    value: SQLColumnExpression[Any], minimum: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    return or_(minimum.is_(None), func.coalesce(value, 0) >= minimum)


# It does not compare agencies: callers choose the interests and properties that it ranges over.
MATCH_CONDITION = and_(
    Interest.active,
    Property.status == PropertyStatus.AVAILABLE,
    Property.operation == Interest.operation,
    Property.currency == Interest.currency,
    # Unlike "bound IS NULL OR ...", this form is a range of the properties' price index.
    Property.price.between(
        func.coalesce(Interest.min_price, 0),
        func.coalesce(Interest.max_price, literal(MAX_AMOUNT, MoneyColumn)),
    ),
    build_minimum_condition(Property.rooms, Interest.min_rooms),
    build_minimum_condition(Property.bedroom_count, Interest.min_bedrooms),
    build_minimum_condition(Property.covered_m2, Interest.min_covered_m2),
    or_(
        func.json_array_length(Interest.types) == 0,
        build_json_contains(Interest.types, Property.type),
    ),
    or_(
        and_(func.json_array_length(Interest.zone_keys) == 0, Interest.radius_km.is_(None)),
        build_json_contains(Interest.zone_keys, Property.zone_key),
        build_radius_condition(Interest.center_lat, Interest.center_lng, Interest.radius_km),
    ),
    Property.owner_client_id.is_distinct_from(Interest.client_id),
)
