"""Reads listings and their photos from a statement that selects what one audience may see."""

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, select
from sqlalchemy.orm import Session, selectinload

from ochava.core.context import AgencyContext
from ochava.core.errors import build_not_found_error
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.text import fold_text
from ochava.listings.schemas import Listing, ListingQuery
from ochava.properties.models import Photo, Property
from ochava.search.text_index import interpret_text, join_text_matches, properties_fts

LISTING_OPTIONS = (selectinload(Property.photos), selectinload(Property.agency))


def build_listing_filters(query: ListingQuery) -> list[ColumnElement[bool]]:
    filters = build_equality_filters(
        {
            Property.operation: query.operation,
            Property.type: query.type,
            Property.currency: query.currency,
            Property.zone_key: fold_text(query.zone or "") or None,
        }
    )
    minimums = {
        Property.price: query.min_price,
        Property.rooms: query.min_rooms,
        Property.bedroom_count: query.min_bedrooms,
    }
    filters += [column >= minimum for column, minimum in minimums.items() if minimum]
    if query.max_price is not None:
        filters.append(Property.price <= query.max_price)
    return filters


def paginate_listings(
    context: AgencyContext,
    visible: Select[Property],
    query: ListingQuery,
    *,
    order_by: SQLColumnExpression[int],
    url_prefix: str,
) -> Page[Listing]:
    statement = visible.where(*build_listing_filters(query))
    if text_query := interpret_text(context, statement, query.q):
        statement = join_text_matches(statement, text_query.build_expression())
        # The text index's own order is also the newest first, and needs no sort.
        order_by = properties_fts.c.rowid
    page = paginate(
        context.session,
        statement,
        query,
        schema=Listing,
        order_by=[order_by],
        options=LISTING_OPTIONS,
    )
    page.items = [listing.prefix_photo_urls(url_prefix) for listing in page.items]
    return page


def load_listings(session: Session, statement: Select[Property], url_prefix: str) -> list[Listing]:
    records = session.scalars(statement.options(*LISTING_OPTIONS))
    return [Listing.model_validate(record).prefix_photo_urls(url_prefix) for record in records]


def get_listing(session: Session, statement: Select[Property], url_prefix: str) -> Listing:
    listings = load_listings(session, statement, url_prefix)
    if not listings:
        raise build_not_found_error("Property")
    return listings[0]


def get_listing_photo(session: Session, visible: Select[Property], photo_id: str) -> Photo:
    is_visible = visible.where(Property.id == Photo.property_id).exists()
    photo = session.scalar(select(Photo).where(Photo.id == photo_id, is_visible))
    if photo is None:
        raise build_not_found_error("Photo")
    return photo
