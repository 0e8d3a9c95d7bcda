"""Reads the property FTS index. `GET /search` and `GET /properties?q=` both go through it."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Integer, Select, column, table, text

from ochava.core.context import AgencyContext
from ochava.properties.models import Property
from ochava.search.paging import Rank, Ranking
from ochava.search.text_query import TextQuery, list_text_queries, relax_text_query

properties_fts = table("properties_fts", column("rowid", Integer), column("properties_fts"))

# One index seek per zone, where GROUP BY would read an entry per property.
ZONE_NAMES_SQL = text("""
    WITH RECURSIVE keys(zone_key) AS (
        SELECT min(zone_key) FROM properties WHERE agency_id = :agency_id
        UNION ALL
        SELECT (
            SELECT min(zone_key) FROM properties
            WHERE agency_id = :agency_id AND zone_key > keys.zone_key
        ) FROM keys WHERE keys.zone_key IS NOT NULL LIMIT 2000
    )
    SELECT (
        SELECT min(zone) FROM properties WHERE agency_id = :agency_id AND zone_key = keys.zone_key
    ) FROM keys WHERE keys.zone_key IS NOT NULL
""")


def list_zone_names(context: AgencyContext) -> Sequence[str]:
    return context.session.scalars(ZONE_NAMES_SQL, {"agency_id": context.agency_id}).all()


def join_text_matches(statement: Select[*tuple[Any, ...]], expression: str) -> Select[Any]:
    # "+ 0" hides the rowid from the planner, which makes the FTS index drive the join.
    return statement.join(properties_fts, Property.row_id == properties_fts.c.rowid + 0).where(
        properties_fts.c.properties_fts.match(expression)
    )


def interpret_text(
    context: AgencyContext, statement: Select[Any], search_text: str, *, is_relaxed: bool = False
) -> TextQuery | None:
    """Return the first reading of `search_text` that has a result in `statement`.

    With `is_relaxed`, the last reading tried keeps only the words that say where the property is.
    """
    text_queries = list_text_queries(search_text, list_zone_names(context)) if search_text else []
    if not text_queries:
        return None
    if is_relaxed and (relaxed_query := relax_text_query(text_queries[-1])):
        text_queries.append(relaxed_query)
    if len(text_queries) > 1:
        for text_query in text_queries:
            if context.exists(join_text_matches(statement, text_query.build_expression())):
                return text_query
    return text_queries[0]


def filter_by_text(context: AgencyContext, statement: Select[Any], search_text: str) -> Select[Any]:
    """Narrow a statement over properties that has an order of its own."""
    text_query = interpret_text(context, statement, search_text)
    return join_text_matches(statement, text_query.build_expression()) if text_query else statement


def rank_by_text(statement: Select[Any], text_query: TextQuery) -> Ranking:
    """Rank matches by the column that matched, and then the newest first.

    Each rank is its own FTS query in index order, so a page reads only its own rows. bm25() would
    score every match, with statistics that include other agencies' properties.
    """
    expressions = text_query.build_ranked_expressions()
    statements = [join_text_matches(statement, expression) for expression in expressions]
    return Ranking([Rank(matches, [properties_fts.c.rowid]) for matches in statements])
