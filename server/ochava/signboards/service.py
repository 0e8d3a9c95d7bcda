from sqlalchemy import func

from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import FieldError, build_duplicate_id_error
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.text import fold_text
from ochava.signboards.models import Signboard, SignboardStatus
from ochava.signboards.moves import move_signboard
from ochava.signboards.schemas import (
    SignboardCount,
    SignboardCreate,
    SignboardQuery,
    SignboardResponse,
    SignboardUpdate,
)
from ochava.timeline.service import delete_events


def list_signboards(context: AgencyContext, query: SignboardQuery) -> Page[SignboardResponse]:
    filters = build_equality_filters(
        {Signboard.status: query.status, Signboard.property_id: query.property_id}
    )
    if query.q:
        filters.append(func.instr(Signboard.code_key, fold_text(query.q)) > 0)
    return paginate(
        context.session,
        context.select(Signboard).where(*filters),
        query,
        schema=SignboardResponse,
        order_by=[Signboard.code_key],
        descending=False,
    )


def count_signboards(context: AgencyContext) -> list[SignboardCount]:
    statement = context.select(Signboard).with_only_columns(Signboard.status, func.count())
    counts = {row[0]: row[1] for row in context.session.execute(statement.group_by("status"))}
    return [SignboardCount(status=item, count=counts.get(item, 0)) for item in SignboardStatus]


def set_code(context: AgencyContext, signboard: Signboard, code: str) -> None:
    code_key = fold_text(code)
    is_new_key = code_key != signboard.code_key
    if is_new_key and context.exists(context.select(Signboard).filter_by(code_key=code_key)):
        raise FieldError(
            "code", code="signboard_code_taken", message="Another signboard has this code."
        )
    signboard.code, signboard.code_key = code, code_key


def create_signboard(context: AgencyContext, body: SignboardCreate) -> Signboard:
    signboard = Signboard(id=body.id, size=body.size, status=SignboardStatus.WAREHOUSE)
    # A repeated id must get duplicate_id, which the app's queue counts as applied.
    if body.id and context.find(Signboard, body.id):
        raise build_duplicate_id_error()
    set_code(context, signboard, body.code)
    return context.add(signboard)


def update_signboard(context: AgencyContext, signboard: Signboard, body: SignboardUpdate) -> None:
    if body.code:
        set_code(context, signboard, body.code)
    apply_changes(signboard, body.model_dump(exclude_unset=True, include={"size"}))
    if body.status and body.status != signboard.status:
        move_signboard(context, signboard, body.status, at=body.at)


def delete_signboard(context: AgencyContext, signboard: Signboard) -> None:
    delete_events(context, signboard.id)
    context.delete(signboard)
