"""Records status and price changes for reports, the timeline and the news."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from sqlalchemy import func, insert, literal, select

from ochava.core.columns import TimestampColumn
from ochava.core.context import AgencyContext
from ochava.core.models import build_id_expression
from ochava.core.money import Currency
from ochava.core.permissions import Permission
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import publish_news
from ochava.properties.enums import PropertyStatus
from ochava.properties.models import Property, PropertyPriceChange, PropertyStatusChange
from ochava.timeline.models import TimelineEvent, TimelineKind
from ochava.timeline.service import record_event


def record_status(
    context: AgencyContext, record: Property, previous_status: PropertyStatus | None, at: datetime
) -> None:
    # A cancelled reservation does not restart the days on the market.
    if record.status is PropertyStatus.AVAILABLE and previous_status not in (
        None,
        PropertyStatus.RESERVED,
    ):
        record.relisted_at = at
    context.add(
        PropertyStatusChange(
            property_id=record.id,
            previous_status=previous_status,
            status=record.status,
            at=at,
            member_id=context.member_id,
        )
    )
    record_event(
        context,
        TimelineKind.STATUS_CHANGE if previous_status else TimelineKind.PROPERTY_CREATED,
        property_id=record.id,
        at=at,
        details={"previousStatus": previous_status, "status": record.status},
    )


def record_initial_statuses(context: AgencyContext, property_ids: Sequence[str]) -> None:
    """`record_status` for many new properties, in two statements."""
    shared_values = {
        "id": build_id_expression(Property.id),
        "agency_id": Property.agency_id,
        "created_at": literal(context.now, TimestampColumn()),
        "property_id": Property.id,
        "at": Property.created_at,
        "member_id": literal(context.member_id),
    }
    event_values = {
        "kind": literal(TimelineKind.PROPERTY_CREATED.value),
        "permission": literal(Permission.RECORDS.value),
        "details": func.json_object("previousStatus", None, "status", Property.status),
    }
    for model, values in (
        (PropertyStatusChange, {**shared_values, "status": Property.status}),
        (TimelineEvent, {**shared_values, **event_values}),
    ):
        rows = select(*values.values()).where(Property.id.in_(property_ids))
        context.session.connection().execute(insert(model).from_select(list(values), rows))


def record_creation(context: AgencyContext, record: Property) -> None:
    record_status(context, record, None, record.created_at)
    details = {
        "address": record.address,
        "type": record.type,
        "operation": record.operation,
        "price": record.price,
        "currency": record.currency,
    }
    publish_news(context, NewsKind.NEW_PROPERTY, NewsRefType.PROPERTY, record.id, details)


def record_price_change(
    context: AgencyContext,
    record: Property,
    *,
    previous_price: Decimal | None,
    previous_currency: Currency | None,
    at: datetime,
) -> None:
    context.add(
        PropertyPriceChange(
            property_id=record.id,
            previous_price=previous_price,
            previous_currency=previous_currency,
            price=record.price,
            currency=record.currency,
            at=at,
            member_id=context.member_id,
        )
    )
    details = {
        "address": record.address,
        "previousPrice": previous_price,
        "previousCurrency": previous_currency,
        "price": record.price,
        "currency": record.currency,
    }
    record_event(context, TimelineKind.PRICE_CHANGE, property_id=record.id, at=at, details=details)
    publish_news(context, NewsKind.PRICE_CHANGE, NewsRefType.PROPERTY, record.id, details)
