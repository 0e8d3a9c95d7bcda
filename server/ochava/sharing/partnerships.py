from sqlalchemy import delete, or_, select
from sqlalchemy.orm import joinedload

from ochava.accounts.agencies import build_agency_context, get_agency
from ochava.accounts.codes import normalize_code
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.errors import (
    ConflictError,
    FieldError,
    ForbiddenError,
    build_duplicate_id_error,
    build_not_found_error,
)
from ochava.core.pagination import MAX_TOTAL_COUNT, Page, count_rows, paginate
from ochava.core.permissions import Permission
from ochava.news.models import NewsEntry, NewsKind, NewsRefType
from ochava.news.service import delete_news, publish_news
from ochava.properties.models import Property
from ochava.sharing.access import select_partnerships, select_received_properties
from ochava.sharing.models import Partnership, PartnershipStatus
from ochava.sharing.notifications import REVOKED_SHARES_RESOURCE
from ochava.sharing.schemas import (
    PartnershipCreate,
    PartnershipParties,
    PartnershipQuery,
    PartnershipResponse,
)

IS_NOT_REVOKED = Partnership.status != PartnershipStatus.REVOKED


def describe_partnership(
    context: AgencyContext, partnership: Partnership | PartnershipParties
) -> PartnershipResponse:
    parties = PartnershipParties.model_validate(partnership)
    is_outgoing = parties.inviter.id == context.agency_id
    return PartnershipResponse(
        **parties.model_dump(exclude={"inviter", "invitee"}, by_alias=False),
        direction="outgoing" if is_outgoing else "incoming",
        agency=parties.invitee if is_outgoing else parties.inviter,
    )


def list_partnerships(context: AgencyContext, query: PartnershipQuery) -> Page[PartnershipResponse]:
    has_status = Partnership.status == query.status if query.status else IS_NOT_REVOKED
    page = paginate(
        context.session,
        select_partnerships(context).where(has_status),
        query,
        schema=PartnershipParties,
        order_by=[Partnership.row_id],
        options=[joinedload(Partnership.inviter), joinedload(Partnership.invitee)],
    )
    items = [describe_partnership(context, parties) for parties in page.items]
    return Page(items=items, next_cursor=page.next_cursor, total_count=page.total_count)


def get_partnership(context: AgencyContext, partnership_id: str) -> Partnership:
    statement = select_partnerships(context).where(Partnership.id == partnership_id)
    partnership = context.session.scalar(statement)
    if partnership is None:
        raise build_not_found_error("Partnership")
    return partnership


def get_invitee(context: AgencyContext, agency_code: str) -> Agency:
    invitee = context.session.scalar(
        select(Agency).where(Agency.code == normalize_code(agency_code))
    )
    if invitee is None:
        raise FieldError("agencyCode", code="unknown_agency_code", message="No agency has it.")
    if invitee.id == context.agency_id:
        raise FieldError("agencyCode", code="own_agency_code", message="It is the caller's code.")
    is_party = or_(Partnership.inviter_id == invitee.id, Partnership.invitee_id == invitee.id)
    if context.exists(select_partnerships(context).where(is_party, IS_NOT_REVOKED)):
        raise ConflictError(
            code="partnership_exists", message="A pending or active partnership exists."
        )
    return invitee


def invite_partner(context: AgencyContext, body: PartnershipCreate) -> Partnership:
    if body.id and context.exists(select(Partnership).where(Partnership.id == body.id)):
        raise build_duplicate_id_error()
    invitee = get_invitee(context, body.agency_code)
    partnership = Partnership(
        id=body.id,
        inviter_id=context.agency_id,
        invitee_id=invitee.id,
        status=PartnershipStatus.PENDING,
        created_at=context.now,
        updated_at=context.now,
    )
    context.session.add(partnership)
    context.session.flush()
    publish_news(
        build_agency_context(context.session, invitee, context.now),
        NewsKind.PARTNERSHIP_REQUEST,
        NewsRefType.PARTNERSHIP,
        partnership.id,
        {"agencyName": get_agency(context).name},
        permission=Permission.ADMINISTRATION,
    )
    mark_changed(context.session, invitee.id, "partnerships")
    return partnership


def set_status(
    context: AgencyContext, partnership: Partnership, status: PartnershipStatus
) -> list[AgencyContext]:
    """Clear the news of the previous status, and return the contexts of both agencies."""
    partnership.status = status
    partnership.updated_at = context.now
    party_contexts = [
        build_agency_context(context.session, agency, context.now)
        for agency in (partnership.inviter, partnership.invitee)
    ]
    for party_context in party_contexts:
        delete_news(party_context, partnership.id)
        mark_changed(context.session, party_context.agency_id, "partnerships")
    return party_contexts


def announce_partner(context: AgencyContext, partnership: Partnership) -> None:
    partner = partnership.get_partner(context.agency_id)
    received = select_received_properties(context).where(Property.agency_id == partner.id)
    property_count = count_rows(context.session, received, limit=MAX_TOTAL_COUNT)
    publish_news(
        context,
        NewsKind.SHARE_RECEIVED if property_count else NewsKind.PARTNERSHIP_ACCEPTED,
        NewsRefType.PARTNERSHIP,
        partnership.id,
        {"agencyName": partner.name, "propertyCount": property_count},
        permission=Permission.SALES,
    )


def accept_partnership(context: AgencyContext, partnership: Partnership) -> None:
    if partnership.invitee_id != context.agency_id:
        raise ForbiddenError(code="forbidden", message="Only the invited agency can accept.")
    if partnership.status is not PartnershipStatus.PENDING:
        raise ConflictError(
            code="partnership_not_pending", message=f"The partnership is {partnership.status}."
        )
    for party_context in set_status(context, partnership, PartnershipStatus.ACTIVE):
        announce_partner(party_context, partnership)


def delete_share_news(context: AgencyContext, partner: Agency) -> None:
    is_partner_property = select(Property).where(
        Property.id == NewsEntry.ref_id, Property.agency_id == partner.id
    )
    context.session.execute(
        delete(NewsEntry).where(
            NewsEntry.agency_id == context.agency_id,
            NewsEntry.ref_type == NewsRefType.SHARED_PROPERTY,
            is_partner_property.exists(),
        )
    )


def revoke_partnership(context: AgencyContext, partnership: Partnership) -> None:
    """End a partnership, or decline or cancel its request."""
    # Repeating it would delete the news of a later partnership between the same agencies.
    if partnership.status is PartnershipStatus.REVOKED:
        return
    for party_context in set_status(context, partnership, PartnershipStatus.REVOKED):
        delete_share_news(party_context, partnership.get_partner(party_context.agency_id))
        mark_changed(context.session, party_context.agency_id, REVOKED_SHARES_RESOURCE)


def revoke_all_partnerships(context: AgencyContext) -> None:
    for partnership in context.session.scalars(select_partnerships(context)).all():
        revoke_partnership(context, partnership)
