"""Creates agencies, and gives jobs and public requests an agency's context."""

from datetime import datetime
from zoneinfo import ZoneInfo

from sqlalchemy import update
from sqlalchemy.orm import InstrumentedAttribute, Session

from ochava.accounts.codes import generate_code
from ochava.accounts.models import Agency
from ochava.accounts.schemas import AgencyCreate
from ochava.core.context import AgencyContext
from ochava.core.countries import COUNTRY_PROFILES
from ochava.core.money import Currency


def create_agency(session: Session, body: AgencyCreate, now: datetime) -> Agency:
    profile = COUNTRY_PROFILES[body.country]
    agency = Agency(
        name=body.name,
        country=body.country,
        time_zone=profile.time_zone,
        code=generate_code(group_count=2),
        default_currency=body.default_currency,
        default_sale_currency=profile.sale_currency,
        default_rent_currency=body.default_currency,
        enabled_currencies=list(dict.fromkeys([body.default_currency, *profile.currencies])),
        created_at=now,
    )
    session.add(agency)
    session.flush()
    return agency


def build_agency_context(
    session: Session, agency: Agency, now: datetime, member_id: str | None = None
) -> AgencyContext:
    return AgencyContext(
        session=session,
        agency_id=agency.id,
        country=agency.country,
        time_zone=ZoneInfo(agency.time_zone),
        now=now,
        member_id=member_id,
    )


def get_agency(context: AgencyContext) -> Agency:
    return context.session.get_one(Agency, context.agency_id)


def get_default_currency(agency: Agency, *, is_rent: bool) -> Currency:
    return agency.default_rent_currency if is_rent else agency.default_sale_currency


def increment_counter(
    context: AgencyContext, counter: InstrumentedAttribute[int], increment: int = 1
) -> int:
    """Advance one of the agency's sequences and return its new value. Numbers are never reused."""
    statement = (
        update(Agency)
        .where(Agency.id == context.agency_id)
        .values({counter: counter + increment})
        .returning(counter)
    )
    return context.session.scalars(statement).one()
