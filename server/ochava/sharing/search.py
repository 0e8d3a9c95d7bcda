"""Adds partners' properties to a search."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, literal, or_, select

from ochava.core.context import AgencyContext
from ochava.listings.queries import load_listings
from ochava.listings.schemas import Listing
from ochava.listings.statuses import IS_ON_MARKET
from ochava.properties.models import Property
from ochava.properties.schemas import PropertySummary
from ochava.sharing.access import select_partner_ids, select_received_properties
from ochava.sharing.received import SHARED_URL_PREFIX


def build_own_or_received_condition(context: AgencyContext) -> ColumnElement[bool]:
    agency_ids = select_partner_ids(context).union_all(select(literal(context.agency_id)))
    is_own = Property.agency_id == context.agency_id
    return and_(
        Property.agency_id.in_(agency_ids), or_(is_own, and_(Property.shared, IS_ON_MARKET))
    )


def replace_partner_results(
    context: AgencyContext, results: Sequence[PropertySummary]
) -> list[PropertySummary | Listing]:
    """Keep a result's private fields only if the property is the agency's own."""
    is_result = Property.id.in_([result.id for result in results])
    owners = context.session.execute(select(Property.id, Property.agency_id).where(is_result))
    own_ids = {row.id for row in owners if row.agency_id == context.agency_id}
    received = select_received_properties(context).where(is_result)
    listings = load_listings(context.session, received, SHARED_URL_PREFIX)
    listings_by_id = {listing.id: listing for listing in listings}
    return [result if result.id in own_ids else listings_by_id[result.id] for result in results]
