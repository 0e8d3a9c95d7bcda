"""The properties that an agency publishes, for its own website and for the catalogue."""

from sqlalchemy import Select, and_, func, or_, select

from ochava.core.context import AgencyContext
from ochava.core.pagination import Page
from ochava.listings.queries import get_listing, paginate_listings
from ochava.listings.schemas import Listing, ListingQuery
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property
from ochava.properties.queries import MAX_ZONE_COUNT
from ochava.website.models import Website
from ochava.website.urls import WEBSITE_URL_PREFIX

IS_PUBLISHED = and_(Property.publish_web, Property.status == PropertyStatus.AVAILABLE)


def select_published_properties(context: AgencyContext) -> Select[Property]:
    return context.select(Property).where(IS_PUBLISHED)


def select_public_properties() -> Select[Property]:
    """Select what anyone can see: the published properties of agencies with a key or catalogue."""
    is_connected = or_(Website.catalog_enabled, Website.key_hash.is_not(None))
    return (
        select(Property)
        .join(Website, Website.agency_id == Property.agency_id)
        .where(IS_PUBLISHED, is_connected)
    )


def prefix_logo_url(listing: Listing, origin: str) -> Listing:
    if listing.agency.logo_url:
        listing.agency.logo_url = origin + listing.agency.logo_url
    return listing


def list_published_listings(
    context: AgencyContext, query: ListingQuery, *, origin: str = ""
) -> Page[Listing]:
    page = paginate_listings(
        context,
        select_published_properties(context),
        query,
        order_by=Property.reference_number,
        url_prefix=origin + WEBSITE_URL_PREFIX,
    )
    page.items = [prefix_logo_url(listing, origin) for listing in page.items]
    return page


def get_published_listing(context: AgencyContext, property_id: str, *, origin: str) -> Listing:
    statement = select_published_properties(context).where(Property.id == property_id)
    listing = get_listing(context.session, statement, origin + WEBSITE_URL_PREFIX)
    return prefix_logo_url(listing, origin)


def list_published_zones(context: AgencyContext) -> list[str]:
    # The function call keeps the planner off the zone index, which lacks publish_web.
    zone_key = func.coalesce(Property.zone_key, "")
    statement = (
        select_published_properties(context)
        .with_only_columns(func.min(Property.zone))
        .group_by(zone_key)
        .order_by(zone_key)
        .limit(MAX_ZONE_COUNT)
    )
    return [zone for zone in context.session.scalars(statement) if zone]
