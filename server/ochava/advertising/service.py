from datetime import date, timedelta

from sqlalchemy import ColumnElement, Select

from ochava.advertising.models import Ad
from ochava.advertising.schemas import AdCreate, AdQuery, AdState, AdUpdate
from ochava.core.context import AgencyContext, apply_changes
from ochava.core.errors import FieldError
from ochava.core.filters import build_equality_filters
from ochava.core.money import validate_precision
from ochava.properties.models import Property

ENDING_SOON_PERIOD = timedelta(days=7)


def build_state_filter(state: AdState, today: date) -> ColumnElement[bool]:
    return {
        AdState.RUNNING: Ad.last_active_on >= today,
        AdState.ENDING_SOON: Ad.last_active_on.between(today, today + ENDING_SOON_PERIOD),
        AdState.FINISHED: Ad.last_active_on < today,
    }[state]


def select_ads(context: AgencyContext, query: AdQuery) -> Select[Ad]:
    filters = build_equality_filters({Ad.property_id: query.property_id})
    if query.state:
        filters.append(build_state_filter(query.state, context.today))
    return context.select(Ad).where(*filters)


def prepare_ad(context: AgencyContext, ad: Ad) -> None:
    """Check the rules that span fields, and set the derived columns."""
    if ad.end and ad.end < ad.start:
        raise FieldError("end", code="ad_end_before_start", message="end must not precede start.")
    validate_precision(ad.cost, ad.currency, field="cost")
    ad.last_active_on = ad.end or date.max
    if ad.stopped:
        ad.last_active_on = min(ad.last_active_on, context.today - timedelta(days=1))


def create_ad(context: AgencyContext, body: AdCreate) -> Ad:
    context.validate_reference(Property, body.property_id, field="propertyId")
    ad = Ad(**body.model_dump(), stopped=False)
    ad.currency = body.currency or context.local_currency
    prepare_ad(context, ad)
    return context.add(ad)


def update_ad(context: AgencyContext, ad: Ad, body: AdUpdate) -> None:
    previous_end = ad.end
    apply_changes(ad, body.model_dump(exclude_unset=True))
    if ad.end != previous_end:
        ad.stopped = False
    prepare_ad(context, ad)


def stop_ad(context: AgencyContext, ad: Ad, stopped_on: date | None) -> None:
    """Finish `ad` now. One that has not started keeps its start date as its end."""
    ad.end = max(ad.start, min(ad.end or date.max, stopped_on or date.max, context.today))
    ad.stopped = True
    prepare_ad(context, ad)
