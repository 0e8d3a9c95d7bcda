"""The properties that partners share with an agency."""

from sqlalchemy import select

from ochava.core.context import AgencyContext
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page
from ochava.interests.models import Interest
from ochava.listings.queries import get_listing, paginate_listings
from ochava.listings.schemas import Listing
from ochava.matching.condition import MATCH_CONDITION
from ochava.properties.models import Property
from ochava.sharing.access import select_received_properties
from ochava.sharing.schemas import SharedPropertyQuery

SHARED_URL_PREFIX = "/shared"


def list_shared_properties(context: AgencyContext, query: SharedPropertyQuery) -> Page[Listing]:
    visible = select_received_properties(context).where(
        *build_equality_filters({Property.agency_id: query.agency_id})
    )
    if query.client_id:
        matching_interests = select(Interest.row_id).where(
            Interest.agency_id == context.agency_id,
            Interest.client_id == query.client_id,
            MATCH_CONDITION,
        )
        visible = visible.where(matching_interests.exists())
    return paginate_listings(
        context, visible, query, order_by=Property.row_id, url_prefix=SHARED_URL_PREFIX
    )


def get_shared_property(context: AgencyContext, property_id: str) -> Listing:
    statement = select_received_properties(context).where(Property.id == property_id)
    return get_listing(context.session, statement, SHARED_URL_PREFIX)
