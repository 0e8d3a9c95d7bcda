from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.search import service
from ochava.search.schemas import SearchPage, SearchQuery

router = create_tenant_router(Permission.RECORDS, tag="search")


@router.get("/search")
def search_properties(context: Context, query: Annotated[SearchQuery, Query()]) -> SearchPage:
    return service.search_properties(context, query)
