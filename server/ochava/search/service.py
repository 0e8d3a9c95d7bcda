from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Integer, Select, SQLColumnExpression, String, func, select, type_coerce

from ochava.core.context import AgencyContext, MemberContext
from ochava.core.errors import FieldError
from ochava.core.pagination import Page, paginate
from ochava.properties.models import Property
from ochava.properties.schemas import PropertySummary
from ochava.search import conditions
from ochava.search.currency import infer_currency
from ochava.search.parser.query import parse_query
from ochava.search.parser.result import ParsedQuery
from ochava.search.schemas import (
    AppliedFilters,
    ParsedFilters,
    SearchOrder,
    SearchPage,
    SearchQuery,
)
from ochava.search.text_index import (
    interpret_text,
    join_text_matches,
    paginate_by_rank,
)
from ochava.search.text_query import TextQuery
from ochava.sharing.search import replace_partner_results


def combine_filters(
    context: AgencyContext, query: SearchQuery, parsed: ParsedQuery
) -> AppliedFilters:
    overrides = query.model_dump(include=set(AppliedFilters.model_fields), exclude_none=True)
    filters = AppliedFilters.model_validate(parsed).model_copy(update=overrides)
    if query.type:
        filters.types = [query.type]
    amount = filters.max_price or filters.min_price
    if amount and filters.currency is None:
        filters.currency = infer_currency(context, filters.operation, amount)
    filters.ignored_text = list(parsed.unsupported_phrases)
    return filters


def get_area(query: SearchQuery) -> tuple[float, float, float] | None:
    if query.lat is not None and query.lng is not None and query.radius_km is not None:
        return query.lat, query.lng, query.radius_km
    values = {"lat": query.lat, "lng": query.lng, "radiusKm": query.radius_km}
    missing_fields = [name for name, value in values.items() if value is None]
    if len(missing_fields) < len(values) or query.order is SearchOrder.DISTANCE:
        raise FieldError(
            missing_fields[0],
            code="required",
            message="lat, lng and radiusKm go together, and order=distance needs them.",
        )
    return None


def build_sort_key(query: SearchQuery) -> list[SQLColumnExpression[Any]]:
    if query.order is SearchOrder.RELEVANCE:
        # Reference numbers repeat across agencies.
        return [Property.row_id if query.include_partners else Property.reference_number]
    if query.order is SearchOrder.DISTANCE and (area := get_area(query)):
        return [conditions.build_distance_key(*area[:2]), Property.row_id]
    # Prices in different currencies are not comparable, so each currency is its own run.
    return [
        func.coalesce(type_coerce(Property.currency, String), ""),
        func.coalesce(type_coerce(Property.price, Integer), 0),
        Property.row_id,
    ]


def fetch_page(
    context: AgencyContext, statement: Select[Any], text_query: TextQuery | None, query: SearchQuery
) -> Page[PropertySummary]:
    if text_query and query.order is SearchOrder.RELEVANCE:
        return paginate_by_rank(context, statement, text_query, query, schema=PropertySummary)
    if text_query:
        statement = join_text_matches(statement, text_query.build_expression())
    return paginate(
        context.session,
        statement,
        query,
        schema=PropertySummary,
        order_by=build_sort_key(query),
        descending=query.order in (SearchOrder.RELEVANCE, SearchOrder.HIGHEST_PRICE),
    )


def search_properties(context: MemberContext, query: SearchQuery) -> SearchPage:
    parsed = parse_query(query.q, context.local_currency)
    filters = combine_filters(context, query, parsed)
    statement = select(Property).where(
        conditions.build_search_scope(context, query),
        *conditions.build_filter_conditions(query, filters),
    )
    if area := get_area(query):
        statement = statement.where(*conditions.build_area_conditions(*area))
    text_query = interpret_text(context, statement, parsed.residual_query or "", is_relaxed=True)
    if text_query:
        filters.zones, filters.terms = list(text_query.zones), list(text_query.terms)
        filters.ignored_text += text_query.ignored_terms
    page = fetch_page(context, statement, text_query, query)
    return SearchPage(
        items=replace_partner_results(context, page.items)
        if query.include_partners
        else [*page.items],
        next_cursor=page.next_cursor,
        total_count=page.total_count,
        filters=ParsedFilters.model_validate(parsed),
        applied_filters=filters,
        queries_without={to_camel(group): rest for group, rest in parsed.queries_without.items()},
    )
