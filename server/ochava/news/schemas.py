from datetime import datetime
from typing import Any

from pydantic import Field

from ochava.core.pagination import PageQuery
from ochava.core.schemas import RequestSchema, ResponseSchema, Timestamp
from ochava.news.models import NewsKind, NewsRefType


class NewsQuery(PageQuery):
    kind: NewsKind | None = None


class NewsReadMarker(RequestSchema):
    at: Timestamp | None = None


class NewsResponse(ResponseSchema):
    id: str
    kind: NewsKind
    ref_type: NewsRefType
    ref_id: str
    date: datetime = Field(validation_alias="created_at")
    details: dict[str, Any]
    unread: bool = True
