"""Finds comparables in the agency's own stock."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, false, func, null, or_, select
from sqlalchemy.orm import aliased

from ochava.appraisals.schemas import ComparableQuery, StockComparable
from ochava.appraisals.service import get_area, get_area_column
from ochava.core.context import AgencyContext
from ochava.core.geo import KM_PER_LATITUDE_DEGREE
from ochava.deals.models import Deal, DealStage
from ochava.properties.enums import PropertyStatus, PropertyType
from ochava.properties.models import Property
from ochava.search.text_index import filter_by_text

MAX_RESULT_COUNT = 20
NEARBY_RADIUS_KM = 3
# A similar property has between half and twice the area.
MAX_AREA_RATIO = 2


def build_distance(subject: Property) -> ColumnElement[Any]:
    if subject.lat is None:
        return null()
    distance = func.distance_km(subject.lat, subject.lng, Property.lat, Property.lng)
    return case((Property.lat.is_not(None), distance))


def build_similarity_filters(subject: Property) -> list[ColumnElement[bool]]:
    is_nearby: list[ColumnElement[bool]] = []
    if subject.zone_key:
        is_nearby.append(Property.zone_key == subject.zone_key)
    if subject.lat is not None:
        # The latitude band spares most rows the distance function.
        band = NEARBY_RADIUS_KM / KM_PER_LATITUDE_DEGREE
        is_in_band = Property.lat.between(subject.lat - band, subject.lat + band)
        is_nearby.append(is_in_band & (build_distance(subject) <= NEARBY_RADIUS_KM))

    filters = [Property.type == subject.type, or_(false(), *is_nearby)]
    if area := get_area(subject):
        area_column = get_area_column(subject.type)
        filters.append(area_column.between(area / MAX_AREA_RATIO, area * MAX_AREA_RATIO))
    return filters


def select_priced_stock(
    context: AgencyContext, subject: Property, query: ComparableQuery
) -> Select[Any]:
    """Select the other properties, each at its latest closing price if it is sold or rented."""
    closed = aliased(Deal)
    latest_closing = (
        select(closed.row_id)
        .where(closed.agency_id == context.agency_id, closed.property_id == Property.id)
        .where(closed.stage == DealStage.CLOSED)
        .order_by(closed.stage_changed_at.desc())
        .limit(1)
        .correlate(Property)
        .scalar_subquery()
    )
    is_closed = Property.status.in_((PropertyStatus.SOLD, PropertyStatus.RENTED))
    area = case((Property.type == PropertyType.LAND, Property.total_m2), else_=Property.covered_m2)
    price = func.coalesce(Deal.price, Property.price)
    return (
        context.select(Property)
        .with_only_columns(
            Property.id,
            Property.address,
            Property.zone,
            Property.type,
            Property.status,
            area.label("m2"),
            price.label("price"),
            Deal.id.is_not(None).label("is_closing_price"),
            build_distance(subject).label("distance_km"),
        )
        .outerjoin(Deal, Deal.row_id == case((is_closed, latest_closing)))
        .where(
            Property.id != subject.id,
            Property.operation == subject.operation,
            func.coalesce(Deal.currency, Property.currency) == query.currency,
            price.is_not(None),
            area > 0,
        )
    )


def list_comparables(
    context: AgencyContext, subject: Property, query: ComparableQuery
) -> list[StockComparable]:
    """Return similar properties, the nearest first; with `query.q`, any that matches the text."""
    statement = select_priced_stock(context, subject, query)
    if query.q:
        statement = filter_by_text(context, statement, query.q)
    else:
        statement = statement.where(*build_similarity_filters(subject))
        if subject.lat is not None:
            statement = statement.order_by(statement.selected_columns.distance_km.nulls_last())
    statement = statement.order_by(Property.reference_number.desc()).limit(MAX_RESULT_COUNT)
    rows = context.session.execute(statement).mappings()
    return [StockComparable.model_validate(row) for row in rows]
