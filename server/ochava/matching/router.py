from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.matching import review
from ochava.matching.models import Match
from ochava.matching.schemas import MatchQuery, MatchResponse, MatchSelection, MatchUpdate

router = create_tenant_router(Permission.RECORDS, tag="matches")


@router.get("/matches")
def list_matches(context: Context, query: Annotated[MatchQuery, Query()]) -> Page[MatchResponse]:
    return review.list_matches(context, query)


@router.post("/matches/seen", status_code=204)
def mark_matches_seen(context: Context, body: MatchSelection) -> None:
    review.mark_matches_seen(context, body)


@router.patch("/matches/{match_id}")
def update_match(context: Context, match_id: str, body: MatchUpdate) -> MatchResponse:
    return review.update_match(context, context.get(Match, match_id), body)
