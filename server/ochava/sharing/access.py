"""Decides what partners can read. Every partner read starts here, so a revocation is immediate."""

from sqlalchemy import ColumnElement, Select, and_, case, or_, select

from ochava.core.context import AgencyContext
from ochava.listings.statuses import IS_ON_MARKET
from ochava.properties.enums import ON_MARKET_STATUSES
from ochava.properties.models import Property
from ochava.sharing.models import Partnership, PartnershipStatus


def select_partnerships(context: AgencyContext) -> Select[Partnership]:
    agency_id = context.agency_id
    return select(Partnership).where(
        or_(Partnership.inviter_id == agency_id, Partnership.invitee_id == agency_id)
    )


def select_partner_ids(context: AgencyContext) -> Select[str]:
    is_inviter = Partnership.inviter_id == context.agency_id
    partner_id = case((is_inviter, Partnership.invitee_id), else_=Partnership.inviter_id)
    return (
        select_partnerships(context)
        .with_only_columns(partner_id)
        .where(Partnership.status == PartnershipStatus.ACTIVE)
    )


def build_received_condition(context: AgencyContext) -> ColumnElement[bool]:
    return and_(Property.agency_id.in_(select_partner_ids(context)), Property.shared, IS_ON_MARKET)


def select_received_properties(context: AgencyContext) -> Select[Property]:
    return select(Property).where(build_received_condition(context))


def is_visible_to_partners(record: Property) -> bool:
    return record.shared and record.status in ON_MARKET_STATUSES
