"""Keyset pagination: a late page costs the same as the first when an index gives the order."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from functools import cache
from typing import Annotated, Any, Generic, TypeVar

from pydantic import ConfigDict, Field, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Select, SQLColumnExpression, func, literal_column, select, tuple_
from sqlalchemy.orm import Session
from sqlalchemy.orm.interfaces import ORMOption

from ochava.core.errors import FieldError
from ochava.core.schemas import RequestSchema, ResponseSchema

# Counting stops here, so that its cost does not grow with the agency.
MAX_TOTAL_COUNT = 500
# The most recent records, which the app keeps for its pickers to work offline.
COMPACT_LIST_SIZE = 2_000

ItemT = TypeVar("ItemT", bound=ResponseSchema)
SqliteInteger = Annotated[int, Field(ge=-(2**63), lt=2**63)]


class PageQuery(RequestSchema):
    """The query parameters of every list. Subclass it to add filters."""

    model_config = ConfigDict(extra="ignore")

    limit: int = Field(default=30, ge=1, le=200)
    cursor: str | None = Field(default=None, max_length=1_000)


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None
    total_count: int | None = Field(description=f"First page only; at most {MAX_TOTAL_COUNT}.")


@cache
def get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    item_types = tuple(SqliteInteger if item is int else item for item in value_types)
    return TypeAdapter(tuple.__class_getitem__(item_types))


def encode_cursor(position: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(position)).decode()


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        raise FieldError("cursor", code="invalid", message="The cursor is malformed.") from error


def count_rows(session: Session, statement: Select[Any], *, limit: int) -> int:
    rows: Select[int] = statement.with_only_columns(literal_column("1"), maintain_column_froms=True)
    return session.scalars(select(func.count()).select_from(rows.limit(limit).subquery())).one()


def paginate(
    session: Session,
    statement: Select[Any],
    query: PageQuery,
    *,
    schema: type[ItemT],
    order_by: Sequence[SQLColumnExpression[Any]],
    descending: bool = True,
    options: Sequence[ORMOption] = (),
) -> Page[ItemT]:
    """Return one page of `statement`. `order_by` is never null and ends with a unique column."""
    sort_key = tuple_(*order_by)
    # The count keeps the order too, so that it reads the index that the page has just read.
    statement = statement.order_by(
        *(column.desc() if descending else column for column in order_by)
    )
    page_statement = statement.add_columns(*order_by).options(*options).limit(query.limit + 1)
    if query.cursor:
        value_types = tuple(column.type.python_type for column in sort_key.clauses)
        position = decode_cursor(query.cursor, value_types)
        is_after_cursor = sort_key < position if descending else sort_key > position
        page_statement = page_statement.where(is_after_cursor)

    rows = session.execute(page_statement).all()
    page_rows = rows[: query.limit]
    next_cursor = None
    total_count = len(rows)
    if len(rows) > query.limit:
        next_cursor = encode_cursor(page_rows[-1][1:])
        if not query.cursor:
            total_count = count_rows(session, statement, limit=MAX_TOTAL_COUNT)
    return Page(
        items=[schema.model_validate(row[0]) for row in page_rows],
        next_cursor=next_cursor,
        total_count=None if query.cursor else total_count,
    )
