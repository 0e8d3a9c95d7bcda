"""The unguessable link to one property's page."""

import secrets

from sqlalchemy import Select, select

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.listings.statuses import IS_ON_MARKET
from ochava.properties.enums import ON_MARKET_STATUSES
from ochava.properties.models import Property
from ochava.website.models import PropertyLink
from ochava.website.schemas import PropertyLinkResponse
from ochava.website.urls import build_link_path

TOKEN_BYTES = 16


def find_link(context: AgencyContext, record: Property) -> PropertyLink | None:
    statement = context.select(PropertyLink).where(PropertyLink.property_id == record.id)
    return context.session.scalar(statement)


def get_or_create_link(context: AgencyContext, record: Property) -> PropertyLink:
    if record.status not in ON_MARKET_STATUSES:
        raise ConflictError(
            code="property_not_on_market", message=f"A {record.status} property has no page."
        )
    # Hexadecimal, because messaging apps read "_" and "-" as formatting or as the link's end.
    return find_link(context, record) or context.add(
        PropertyLink(property_id=record.id, token=secrets.token_hex(TOKEN_BYTES))
    )


def revoke_link(context: AgencyContext, record: Property) -> None:
    if link := find_link(context, record):
        context.delete(link)


def describe_link(link: PropertyLink | None, origin: str) -> PropertyLinkResponse:
    if link is None:
        return PropertyLinkResponse(url=None, created_at=None)
    return PropertyLinkResponse(
        url=origin + build_link_path(link.token), created_at=link.created_at
    )


def select_linked_property(token: str) -> Select[Property]:
    return (
        select(Property)
        .join(PropertyLink, PropertyLink.property_id == Property.id)
        .where(PropertyLink.token == token, IS_ON_MARKET)
    )
