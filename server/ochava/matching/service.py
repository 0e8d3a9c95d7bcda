"""Keeps the stored matches equal to the pairs that satisfy MATCH_CONDITION."""

from collections.abc import Sequence
from functools import cache

from sqlalchemy import Delete, Insert, bindparam, delete, func, select
from sqlalchemy.dialects.sqlite import insert

from ochava.clients.models import Client
from ochava.core.columns import TimestampColumn
from ochava.core.context import AgencyContext
from ochava.core.models import build_id_expression
from ochava.interests.models import Interest
from ochava.matching.condition import MATCH_CONDITION
from ochava.matching.models import IS_PRIMARY_MATCH, Match
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import publish_news
from ochava.properties.models import Property

MatchSide = type[Property] | type[Interest]

LAST_ROW_ID_QUERY = select(func.coalesce(func.max(Match.row_id), 0))
NEW_MATCH_COUNT_QUERY = select(func.count()).where(
    Match.row_id > bindparam("last_row_id"), IS_PRIMARY_MATCH
)


@cache
def build_stale_match_deletion(side: MatchSide) -> Delete:
    """A dismissed match is kept, so that it stays dismissed if the pair matches again."""
    still_matches = (
        select(Interest.row_id)
        .join(Property, MATCH_CONDITION)
        .where(Interest.id == Match.interest_id, Property.id == Match.property_id)
        .exists()
    )
    side_id = Match.property_id if side is Property else Match.interest_id
    return delete(Match).where(
        Match.agency_id == bindparam("agency_id"),
        side_id.in_(bindparam("record_ids", expanding=True)),
        ~Match.dismissed,
        ~still_matches,
    )


@cache
def build_match_insertion(side: MatchSide) -> Insert:
    other_side = Interest if side is Property else Property
    pairs = (
        select(
            build_id_expression(side.id),
            Interest.agency_id,
            Interest.id,
            Property.id,
            Interest.client_id,
            bindparam("now", type_=TimestampColumn()),
        )
        .join_from(Interest, Property, MATCH_CONDITION)
        .where(
            side.id.in_(bindparam("record_ids", expanding=True)),
            other_side.agency_id == bindparam("scope_agency_id"),
        )
    )
    columns = ["id", "agency_id", "interest_id", "property_id", "client_id", "created_at"]
    return insert(Match).from_select(columns, pairs).on_conflict_do_nothing()


def refresh_matches(context: AgencyContext, side: MatchSide, record_ids: Sequence[str]) -> int:
    """Update the matches of the agency's `record_ids`, and count the new client-property pairs."""
    context.session.flush()
    connection = context.session.connection()
    connection.execute(
        build_stale_match_deletion(side), {"agency_id": context.agency_id, "record_ids": record_ids}
    )
    last_row_id = connection.scalar(LAST_ROW_ID_QUERY)
    connection.execute(
        build_match_insertion(side),
        {"scope_agency_id": context.agency_id, "record_ids": record_ids, "now": context.now},
    )
    return connection.execute(NEW_MATCH_COUNT_QUERY, {"last_row_id": last_row_id}).scalar_one()


def match_property(context: AgencyContext, record: Property) -> None:
    new_match_count = refresh_matches(context, Property, [record.id])
    context.session.expire(record, ["match_count"])
    if new_match_count:
        details = {"matchCount": new_match_count, "address": record.address}
        publish_news(context, NewsKind.NEW_MATCH, NewsRefType.PROPERTY, record.id, details)


def match_interests(context: AgencyContext, client: Client, interests: Sequence[Interest]) -> None:
    new_match_count = refresh_matches(context, Interest, [interest.id for interest in interests])
    if new_match_count:
        details = {"matchCount": new_match_count, "clientName": client.name}
        publish_news(context, NewsKind.NEW_MATCH, NewsRefType.CLIENT, client.id, details)
