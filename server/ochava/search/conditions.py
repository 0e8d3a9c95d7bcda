"""The SQL conditions of a search, apart from its text."""

from math import cos, radians

from sqlalchemy import ColumnElement, Float, or_, type_coerce

from ochava.core.context import MemberContext
from ochava.core.geo import KM_PER_LATITUDE_DEGREE
from ochava.core.permissions import Permission
from ochava.properties.area import AREA_M2
from ochava.properties.models import Property
from ochava.properties.queries import build_property_filters
from ochava.search.schemas import AppliedFilters, SearchQuery
from ochava.sharing.search import build_own_or_received_condition

# A circle is slightly wider on its polar side than at its center's latitude.
BOUNDING_BOX_MARGIN = 1.1


def includes_partners(query: SearchQuery) -> bool:
    # A filter on a private field would reveal that field of a partner's property.
    return query.include_partners and not (query.owner_client_id or query.agent_id)


def build_search_scope(context: MemberContext, query: SearchQuery) -> ColumnElement[bool]:
    """Return which properties a search ranges over."""
    if query.include_partners:
        context.require_permission(Permission.SALES)
    if includes_partners(query):
        return build_own_or_received_condition(context)
    return Property.agency_id == context.agency_id


def build_filter_conditions(
    query: SearchQuery, filters: AppliedFilters
) -> list[ColumnElement[bool]]:
    list_fields = {"operation", "status", "currency", "min_price", "max_price"}
    conditions = build_property_filters(
        query.model_copy(
            update={"type": None, **filters.model_dump(include=list_fields, by_alias=False)}
        )
    )
    if filters.types:
        conditions.append(Property.type.in_(filters.types))
    if filters.min_rooms:
        conditions.append(Property.rooms >= filters.min_rooms)
    if filters.min_bedrooms:
        conditions.append(Property.bedroom_count >= filters.min_bedrooms)
    if filters.min_bathrooms:
        # Many listings omit bathrooms, and "2D2B" should not hide them.
        bathroom_count = Property.bathroom_count
        conditions.append(or_(bathroom_count.is_(None), bathroom_count >= filters.min_bathrooms))
    if filters.min_covered_m2:
        conditions.append(filters.min_covered_m2 <= AREA_M2)
    return conditions


def build_bounding_box(lat: float, lng: float, radius_km: float) -> list[ColumnElement[bool]]:
    """Return conditions that the location index can answer."""
    lat_span = radius_km / KM_PER_LATITUDE_DEGREE
    lng_span = lat_span * BOUNDING_BOX_MARGIN / cos(radians(lat))
    return [
        Property.lat.between(lat - lat_span, lat + lat_span),
        Property.lng.between(lng - lng_span, lng + lng_span),
    ]


def build_distance_key(lat: float, lng: float) -> ColumnElement[float]:
    """Return a sort key that grows with the distance and costs no Python call per row."""
    lat_offset = Property.lat - lat
    lng_offset = (Property.lng - lng) * cos(radians(lat))
    return type_coerce(lat_offset * lat_offset + lng_offset * lng_offset, Float[float]())
