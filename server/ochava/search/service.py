from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    String,
    and_,
    func,
    select,
    true,
    type_coerce,
)

from ochava.core.context import AgencyContext, MemberContext
from ochava.core.errors import FieldError
from ochava.matching.condition import build_radius_condition
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property
from ochava.properties.schemas import PropertySummary
from ochava.search import conditions
from ochava.search.currency import infer_currency
from ochava.search.paging import Rank, Ranking, paginate_ranking
from ochava.search.parser.query import parse_query
from ochava.search.parser.result import ParsedQuery
from ochava.search.schemas import (
    MAX_RESULT_COUNT,
    AppliedFilters,
    ParsedFilters,
    SearchOrder,
    SearchPage,
    SearchQuery,
)
from ochava.search.text_index import (
    interpret_text,
    join_text_matches,
    rank_by_text,
)
from ochava.search.text_query import TextQuery
from ochava.sharing.access import select_received_properties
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
    has_filters = query.lat is not None or any(filters.model_dump().values())
    if query.prefer_available and (has_filters or not parsed.residual_query):
        filters.status = filters.status or PropertyStatus.AVAILABLE
    filters.ignored_text = list(parsed.unsupported_phrases)
    return filters


def get_search_circle(query: SearchQuery) -> tuple[float, float, float] | None:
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
    if query.order is SearchOrder.DISTANCE and (circle := get_search_circle(query)):
        return [conditions.build_distance_key(*circle[:2]), Property.row_id]
    # Prices in different currencies are not comparable, so each currency is its own run.
    return [
        func.coalesce(type_coerce(Property.currency, String), ""),
        func.coalesce(type_coerce(Property.price, Integer), 0),
        Property.row_id,
    ]


def rank_by_recency(
    context: AgencyContext, query: SearchQuery, filter_conditions: list[ColumnElement[bool]]
) -> Ranking:
    """Own properties precede partners', so that each rank reads an index in order."""
    ranks = [Rank(context.select(Property).where(*filter_conditions), [Property.reference_number])]
    if conditions.includes_partners(query):
        # The function call keeps the planner off the matcher's index, which needs a full sort.
        is_match = func.coalesce(and_(true(), *filter_conditions), False)
        received = select_received_properties(context).where(is_match)
        # Reference numbers repeat across agencies.
        ranks.append(Rank(received, [Property.row_id]))
    return Ranking(ranks)


def build_ranking(
    statement: Select[Any], text_query: TextQuery | None, query: SearchQuery
) -> Ranking:
    if text_query and query.order is SearchOrder.RELEVANCE:
        return rank_by_text(statement, text_query)
    if text_query:
        statement = join_text_matches(statement, text_query.build_expression())
    is_descending = query.order is SearchOrder.HIGHEST_PRICE
    return Ranking([Rank(statement, build_sort_key(query))], descending=is_descending)


def search_properties(context: MemberContext, query: SearchQuery) -> SearchPage:
    parsed = parse_query(query.q, context.local_currency)
    filters = combine_filters(context, query, parsed)
    statement = select(Property).where(conditions.build_search_scope(context, query))
    filter_conditions = conditions.build_filter_conditions(query, filters)
    if circle := get_search_circle(query):
        # The cheapest test goes first, and the exact distance last.
        bounding_box = conditions.build_bounding_box(*circle)
        filter_conditions = [*bounding_box, *filter_conditions, build_radius_condition(*circle)]
    statement = statement.where(*filter_conditions)
    text_query = interpret_text(context, statement, parsed.residual_query or "", is_relaxed=True)
    if text_query:
        filters.zones, filters.terms = list(text_query.zones), list(text_query.terms)
        filters.ignored_text += text_query.ignored_terms
    if text_query or query.order is not SearchOrder.RELEVANCE:
        ranking = build_ranking(statement, text_query, query)
    else:
        ranking = rank_by_recency(context, query, filter_conditions)
    page = paginate_ranking(
        context.session, ranking, query, schema=PropertySummary, max_count=MAX_RESULT_COUNT
    )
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
