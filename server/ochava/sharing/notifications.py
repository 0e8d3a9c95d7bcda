"""Tells partners about changes.

The app stores news on the phone, so an entry names the partner and nothing about its property.
"""

from collections.abc import Sequence

from sqlalchemy import select

from ochava.accounts.agencies import build_agency_context, get_agency
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.permissions import Permission
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import delete_news, publish_news
from ochava.properties.models import Property
from ochava.sharing.access import is_visible_to_partners, select_partner_ids

# The change event on which an app discards the partners' properties that it holds in memory.
REVOKED_SHARES_RESOURCE = "revoked-shares"


def list_partner_contexts(context: AgencyContext) -> Sequence[AgencyContext]:
    statement = select(Agency).where(Agency.id.in_(select_partner_ids(context)))
    partners = context.session.scalars(statement)
    return [build_agency_context(context.session, partner, context.now) for partner in partners]


def mark_partners_changed(context: AgencyContext, resource: str) -> None:
    for partner_id in context.session.scalars(select_partner_ids(context)):
        mark_changed(context.session, partner_id, resource)


def announce_share(context: AgencyContext, record: Property) -> None:
    details = {"agencyName": get_agency(context).name}
    for partner_context in list_partner_contexts(context):
        publish_news(
            partner_context,
            NewsKind.SHARE_RECEIVED,
            NewsRefType.SHARED_PROPERTY,
            record.id,
            details,
            permission=Permission.SALES,
        )
    mark_partners_changed(context, "shared-properties")


def retract_share(context: AgencyContext, record: Property) -> None:
    for partner_context in list_partner_contexts(context):
        delete_news(partner_context, record.id)
    mark_partners_changed(context, REVOKED_SHARES_RESOURCE)


def notify_partners(context: AgencyContext, record: Property, *, was_visible: bool) -> None:
    """Call it after changing `record`. `was_visible` is `is_visible_to_partners` before that."""
    is_visible = is_visible_to_partners(record)
    if is_visible and was_visible:
        mark_partners_changed(context, "shared-properties")
    elif is_visible:
        announce_share(context, record)
    elif was_visible:
        retract_share(context, record)
