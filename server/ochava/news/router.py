from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.news import service
from ochava.news.schemas import NewsQuery, NewsReadMarker, NewsResponse

router = create_tenant_router(Permission.RECORDS, tag="news")


@router.get("/news")
def list_news(context: Context, query: Annotated[NewsQuery, Query()]) -> Page[NewsResponse]:
    return service.list_news(context, query)


@router.post("/news/read", status_code=204)
def mark_news_read(context: Context, body: NewsReadMarker) -> None:
    service.mark_news_read(context, body.at)
