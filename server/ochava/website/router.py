"""What members manage: the website's settings and property links."""

from fastapi import Depends

from ochava.core.dependencies import Context, mark_secret
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.properties.models import Property
from ochava.website import links, service
from ochava.website.schemas import (
    PropertyLinkResponse,
    WebsiteKeyResponse,
    WebsiteResponse,
    WebsiteUpdate,
)
from ochava.website.urls import Origin

router = create_tenant_router(Permission.ADMINISTRATION, tag="website")
link_router = create_tenant_router(Permission.RECORDS, tag="website")


@router.get("/website")
def get_website(context: Context, origin: Origin) -> WebsiteResponse:
    return service.describe_website(context, origin)


@router.patch("/website")
def update_website(context: Context, origin: Origin, body: WebsiteUpdate) -> WebsiteResponse:
    service.get_or_create_website(context).catalog_enabled = body.catalog_enabled
    return service.describe_website(context, origin)


@router.post("/website/key", status_code=201, dependencies=[Depends(mark_secret)])
def regenerate_website_key(context: Context) -> WebsiteKeyResponse:
    return WebsiteKeyResponse(key=service.regenerate_key(context))


@router.delete("/website/key", status_code=204)
def revoke_website_key(context: Context) -> None:
    service.revoke_key(context)


@link_router.get("/properties/{property_id}/link")
def get_property_link(context: Context, origin: Origin, property_id: str) -> PropertyLinkResponse:
    return links.describe_link(links.find_link(context, context.get(Property, property_id)), origin)


@link_router.put("/properties/{property_id}/link", dependencies=[Depends(mark_secret)])
def create_property_link(
    context: Context, origin: Origin, property_id: str
) -> PropertyLinkResponse:
    """Return the property's link, which is created on first use."""
    link = links.get_or_create_link(context, context.get(Property, property_id))
    return links.describe_link(link, origin)


@link_router.delete("/properties/{property_id}/link", status_code=204)
def revoke_property_link(context: Context, property_id: str) -> None:
    links.revoke_link(context, context.get(Property, property_id))
