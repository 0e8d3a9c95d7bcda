"""The public addresses. Visitors read them, so the pages' paths are in Spanish."""

from typing import Annotated

from fastapi import Depends, Request

WEBSITE_URL_PREFIX = "/website"


async def get_origin(request: Request) -> str:
    return str(request.base_url).removesuffix("/")


def build_catalog_path(slug: str) -> str:
    return f"/catalogo/{slug}"


def build_link_path(token: str) -> str:
    return f"/ficha/{token}"


Origin = Annotated[str, Depends(get_origin)]
