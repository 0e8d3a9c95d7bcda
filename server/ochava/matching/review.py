"""What agents do with matches: list them, see them and dismiss them."""

from sqlalchemy import false, update
from sqlalchemy.orm import joinedload

from ochava.clients.models import Client
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, count_rows, paginate
from ochava.matching.models import IS_PRIMARY_MATCH, Match
from ochava.matching.schemas import MatchQuery, MatchResponse, MatchSelection, MatchUpdate
from ochava.matching.service import refresh_matches
from ochava.properties.models import Property


def list_matches(context: AgencyContext, query: MatchQuery) -> Page[MatchResponse]:
    filters = build_equality_filters(
        {
            Match.property_id: query.property_id,
            Match.client_id: query.client_id,
            Match.seen: query.seen,
            Match.dismissed: query.dismissed,
        }
    )
    return paginate(
        context.session,
        context.select(Match).where(*filters, IS_PRIMARY_MATCH),
        query,
        schema=MatchResponse,
        order_by=[Match.row_id],
        options=[joinedload(Match.property), joinedload(Match.client), joinedload(Match.interest)],
    )


def count_new_matches(context: AgencyContext, *, limit: int) -> int:
    statement = context.select(Match).where(Match.seen == false(), IS_PRIMARY_MATCH)
    return count_rows(context.session, statement, limit=limit)


def update_match(context: AgencyContext, match: Match, body: MatchUpdate) -> MatchResponse:
    """Update `match` and the client's other matches with the same property."""
    statement = context.select(Match).where(
        Match.property_id == match.property_id, Match.client_id == match.client_id
    )
    for record in context.session.scalars(statement).all():
        apply_changes(record, body.model_dump(exclude_unset=True))
        record.seen = record.seen or record.dismissed
    response = MatchResponse.model_validate(match)
    if body.dismissed is False:
        # The pair may have stopped matching while it was dismissed.
        refresh_matches(context, Property, [match.property_id])
    return response


def mark_matches_seen(context: AgencyContext, body: MatchSelection) -> None:
    context.validate_reference(Property, body.property_id, field="propertyId")
    context.validate_reference(Client, body.client_id, field="clientId")
    filters = build_equality_filters(
        {
            Match.agency_id: context.agency_id,
            Match.property_id: body.property_id,
            Match.client_id: body.client_id,
            Match.dismissed: False,
            Match.seen: False,
        }
    )
    statement = update(Match).where(*filters).values(seen=True)
    if body.created_until:
        statement = statement.where(Match.created_at <= body.created_until)
    context.session.execute(statement)
