"""Finds comparables in the agency's own stock."""

from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, null, select
from sqlalchemy.orm import aliased

from ochava.appraisals.schemas import ComparableQuery, StockComparable
from ochava.appraisals.service import get_area, get_area_column
from ochava.core.context import AgencyContext
from ochava.core.geo import KM_PER_LATITUDE_DEGREE
from ochava.deals.models import Deal, DealStage
from ochava.properties.area import AREA_M2
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property
from ochava.search.conditions import build_bounding_box, build_distance_key
from ochava.search.text_index import filter_by_text

MAX_RESULT_COUNT = 20
MAX_CANDIDATE_COUNT = 200
NEARBY_RADIUS_KM = 3
# A similar property has between half and twice the area.
MAX_AREA_RATIO = 2


def build_distance(subject: Property) -> ColumnElement[Any]:
    if subject.lat is None:
        return null()
    distance = func.distance_km(subject.lat, subject.lng, Property.lat, Property.lng)
    return case((Property.lat.is_not(None), distance))


def list_candidate_ids(context: AgencyContext, subject: Property) -> list[str]:
    """Return the nearest properties of the same kind, and the latest ones of the same zone."""
    same_kind = (
        context.select(Property)
        .with_only_columns(Property.row_id)
        .where(Property.type == subject.type, Property.operation == subject.operation)
        .limit(MAX_CANDIDATE_COUNT)
    )
    row_ids: list[int] = []
    if subject.lat is not None and subject.lng is not None:
        nearby = same_kind.where(*build_bounding_box(subject.lat, subject.lng, NEARBY_RADIUS_KM))
        distance_key = build_distance_key(subject.lat, subject.lng)
        is_in_radius = distance_key <= (NEARBY_RADIUS_KM / KM_PER_LATITUDE_DEGREE) ** 2
        row_ids += context.session.scalars(nearby.where(is_in_radius).order_by(distance_key))
    if subject.zone_key:
        in_zone = same_kind.where(Property.zone_key == subject.zone_key)
        # The order of the zone index, so that the limit ends the scan.
        latest_first = (Property.zone.desc(), Property.row_id.desc())
        row_ids += context.session.scalars(in_zone.order_by(*latest_first))
    # The indexes hold only row_id, but the planner prefers id when the agency is filtered too.
    return list(context.session.scalars(select(Property.id).where(Property.row_id.in_(row_ids))))


def build_similarity_filters(
    context: AgencyContext, subject: Property
) -> list[ColumnElement[bool]]:
    filters: list[ColumnElement[bool]] = [Property.id.in_(list_candidate_ids(context, subject))]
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
    price = func.coalesce(Deal.price, Property.price)
    return (
        context.select(Property)
        .with_only_columns(
            Property.id,
            Property.address,
            Property.zone,
            Property.type,
            Property.status,
            AREA_M2.label("m2"),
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
            AREA_M2 > 0,
        )
    )


def list_comparables(
    context: AgencyContext, subject: Property, query: ComparableQuery
) -> list[StockComparable]:
    """Return similar properties, the nearest first; with `query.q`, any that matches the text."""
    statement = select_priced_stock(context, subject, query)
    if query.q:
        statement = filter_by_text(context, statement, query.q)
        order: ColumnElement[Any] = Property.reference_number.desc()
    else:
        statement = statement.where(*build_similarity_filters(context, subject))
        order = statement.selected_columns.distance_km.nulls_last()
    statement = statement.order_by(order).limit(MAX_RESULT_COUNT)
    rows = context.session.execute(statement).mappings()
    return [StockComparable.model_validate(row) for row in rows]
