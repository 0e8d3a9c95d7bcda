"""The only code that changes a signboard's location, so that every change writes a SignMove."""

from datetime import datetime

from sqlalchemy import Select

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.core.permissions import Permission
from ochava.properties.models import Property
from ochava.signboards.models import Signboard, SignboardStatus, SignMove
from ochava.signboards.schemas import SignMoveCreate
from ochava.timeline.models import TimelineKind
from ochava.timeline.service import record_event

UNUSABLE_STATUSES = (SignboardStatus.DAMAGED, SignboardStatus.LOST)


def select_moves(context: AgencyContext, signboard: Signboard) -> Select[SignMove]:
    return context.select(SignMove).where(SignMove.signboard_id == signboard.id)


def validate_move(context: AgencyContext, signboard: Signboard, move: SignMove) -> None:
    if move.origin == move.destination:
        raise ConflictError(
            code="signboard_already_there", message=f"The signboard is at {move.origin} already."
        )
    if move.to_property_id and signboard.status in UNUSABLE_STATUSES:
        raise ConflictError(
            code="signboard_unusable",
            message=f"A {signboard.status} signboard must return to the warehouse first.",
        )
    # A move that waited in an offline queue must not undo a colleague's later one.
    later_moves = select_moves(context, signboard).where(
        SignMove.at > move.at, SignMove.member_id != context.member_id
    )
    if context.exists(later_moves):
        raise ConflictError(
            code="signboard_move_outdated", message="Another member moved the signboard after at."
        )


def record_move_events(context: AgencyContext, signboard: Signboard, move: SignMove) -> None:
    for kind, property_id in (
        (TimelineKind.SIGNBOARD_REMOVED, move.from_property_id),
        (TimelineKind.SIGNBOARD_PLACED, move.to_property_id),
    ):
        if property_id:
            record_event(
                context,
                kind,
                at=move.at,
                property_id=property_id,
                ref_id=signboard.id,
                permission=Permission.SALES,
                details={"code": signboard.code},
            )


def move_signboard(
    context: AgencyContext,
    signboard: Signboard,
    destination: Property | SignboardStatus,
    *,
    at: datetime | None = None,
    move_id: str | None = None,
) -> SignMove:
    move = SignMove(
        id=move_id,
        signboard_id=signboard.id,
        from_status=signboard.status,
        from_property_id=signboard.property_id,
        from_address=signboard.property_address,
        at=context.resolve_event_time(at),
        member_id=context.member_id,
    )
    if isinstance(destination, Property):
        move.to_status = SignboardStatus.PLACED
        move.to_property_id, move.to_address = destination.id, destination.address
    else:
        move.to_status = destination
    # Inserted first, so that a repeated id gets duplicate_id instead of a rule's error.
    context.add(move)
    validate_move(context, signboard, move)

    signboard.status, signboard.property_id = move.to_status, move.to_property_id
    signboard.placed_at = move.at if move.to_property_id else None
    context.session.flush()
    record_move_events(context, signboard, move)
    return move


def create_move(context: AgencyContext, signboard: Signboard, body: SignMoveCreate) -> SignMove:
    destination: Property | SignboardStatus = SignboardStatus.WAREHOUSE
    if body.property_id:
        destination = context.get_reference(Property, body.property_id, field="propertyId")
    return move_signboard(context, signboard, destination, at=body.at, move_id=body.id)


def return_signboards(context: AgencyContext, property_id: str) -> None:
    placed_signboards = context.select(Signboard).where(Signboard.property_id == property_id)
    for signboard in context.session.scalars(placed_signboards).all():
        move_signboard(context, signboard, SignboardStatus.WAREHOUSE)
