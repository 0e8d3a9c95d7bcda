from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import joinedload

from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import COMPACT_LIST_SIZE, MAX_TOTAL_COUNT, Page, paginate
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property
from ochava.properties.schemas import (
    PropertyCompact,
    PropertyDetail,
    PropertyQuery,
    PropertySummary,
)
from ochava.rentals.guards import has_active_lease
from ochava.search.paging import paginate_ranking
from ochava.search.text_index import interpret_text, rank_by_text

MAX_ZONE_COUNT = 1_000


def build_property_filters(query: PropertyQuery) -> list[ColumnElement[bool]]:
    filters = build_equality_filters(
        {
            Property.operation: query.operation,
            Property.type: query.type,
            Property.status: query.status,
            Property.currency: query.currency,
            Property.owner_client_id: query.owner_client_id,
            Property.agent_id: query.agent_id,
        }
    )
    if query.min_price is not None:
        filters.append(Property.price >= query.min_price)
    if query.max_price is not None:
        filters.append(Property.price <= query.max_price)
    if query.has_location is not None:
        filters.append(Property.lat.is_not(None) if query.has_location else Property.lat.is_(None))
    return filters


def list_properties(context: AgencyContext, query: PropertyQuery) -> Page[PropertySummary]:
    statement = context.select(Property).where(*build_property_filters(query))
    if text_query := interpret_text(context, statement, query.q):
        ranking = rank_by_text(statement, text_query)
        return paginate_ranking(
            context.session, ranking, query, schema=PropertySummary, max_count=MAX_TOTAL_COUNT
        )
    return paginate(
        context.session,
        statement,
        query,
        schema=PropertySummary,
        order_by=[Property.reference_number],
    )


def list_compact_properties(context: AgencyContext) -> list[PropertyCompact]:
    statement = (
        context.select(Property)
        .with_only_columns(*(getattr(Property, name) for name in PropertyCompact.model_fields))
        .order_by(Property.reference_number.desc())
        .limit(COMPACT_LIST_SIZE)
    )
    rows = context.session.execute(statement).mappings()
    return [PropertyCompact.model_validate(row) for row in rows]


def build_property_detail(context: AgencyContext, record: Property) -> PropertyDetail:
    detail = PropertyDetail.model_validate(record)
    if record.status in (PropertyStatus.RENTED, PropertyStatus.WITHDRAWN):
        detail.has_active_lease = has_active_lease(context, record.id)
    return detail


def get_property_detail(context: AgencyContext, property_id: str) -> PropertyDetail:
    record = context.get(
        Property, property_id, joinedload(Property.owner), joinedload(Property.agent)
    )
    return build_property_detail(context, record)


def list_zones(context: AgencyContext) -> list[str]:
    """Return the agency's zone names, the most used first."""
    statement = (
        select(func.min(Property.zone))
        .where(Property.agency_id == context.agency_id, Property.zone_key.is_not(None))
        .group_by(Property.zone_key)
        .order_by(func.count().desc(), Property.zone_key)
        .limit(MAX_ZONE_COUNT)
    )
    return [zone for zone in context.session.scalars(statement) if zone]
