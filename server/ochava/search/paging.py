"""Keyset pagination over several statements in turn, in one pass over their sort keys.

A search can read many index entries per result. `paginate` would read them twice, for the page and
for the count, and would carry whole rows through any sort.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from sqlalchemy import Select, SQLColumnExpression, select, tuple_
from sqlalchemy.orm import Session

from ochava.core.pagination import Page, PageQuery, decode_cursor, encode_cursor
from ochava.core.schemas import ResponseSchema
from ochava.properties.models import Property

ItemT = TypeVar("ItemT", bound=ResponseSchema)


@dataclass(frozen=True)
class Rank:
    statement: Select[Any]
    # Never null, and it ends with a column that is unique within `statement`.
    order_by: Sequence[SQLColumnExpression[Any]]


@dataclass(frozen=True)
class Ranking:
    """Disjoint ranks of properties, the best first. Their sort keys have the same types."""

    ranks: Sequence[Rank]
    descending: bool = True


def list_keys(
    session: Session, ranking: Ranking, cursor: str | None, limit: int
) -> list[tuple[Any, ...]]:
    """Return up to `limit` tuples of row id, rank index and sort key."""
    key_columns = tuple_(*ranking.ranks[0].order_by).clauses
    value_types = (int, *(column.type.python_type for column in key_columns))
    first_index, *position = decode_cursor(cursor, value_types) if cursor else (0,)
    keys: list[tuple[Any, ...]] = []
    for index, rank in enumerate(ranking.ranks):
        if index < first_index or len(keys) == limit:
            continue
        key_statement = (
            rank.statement.with_only_columns(Property.row_id, *rank.order_by)
            .order_by(*(key.desc() if ranking.descending else key for key in rank.order_by))
            .limit(limit - len(keys))
        )
        if position and index == first_index:
            sort_key, last_key = tuple_(*rank.order_by), tuple(position)
            is_after = sort_key < last_key if ranking.descending else sort_key > last_key
            key_statement = key_statement.where(is_after)
        rows: Sequence[Sequence[Any]] = session.execute(key_statement).all()
        keys += [(row[0], index, *row[1:]) for row in rows]
    return keys


def paginate_ranking(
    session: Session, ranking: Ranking, query: PageQuery, *, schema: type[ItemT], max_count: int
) -> Page[ItemT]:
    key_limit = max(query.limit + 1, 0 if query.cursor else max_count)
    keys = list_keys(session, ranking, query.cursor, key_limit)
    row_ids = [key[0] for key in keys[: query.limit]]
    records = session.scalars(select(Property).where(Property.row_id.in_(row_ids))).all()
    records_by_row_id = {record.row_id: record for record in records}
    next_cursor = None
    if len(keys) > query.limit:
        next_cursor = encode_cursor(keys[query.limit - 1][1:])
    return Page(
        items=[schema.model_validate(records_by_row_id[row_id]) for row_id in row_ids],
        next_cursor=next_cursor,
        total_count=None if query.cursor else min(len(keys), max_count),
    )
