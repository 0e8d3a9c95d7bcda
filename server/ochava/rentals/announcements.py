"""Publishes each rent, lease end and adjustment to the news once, when its day comes."""

from datetime import date, timedelta

from ochava.core.context import AgencyContext
from ochava.core.permissions import Permission
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import publish_news
from ochava.rentals.enums import LeaseStatus
from ochava.rentals.models import Charge, Lease

END_NOTICE = timedelta(days=90)
ADJUSTMENT_NOTICE = timedelta(days=30)


def publish_lease_news(
    context: AgencyContext, lease: Lease, kind: NewsKind, **details: object
) -> None:
    subject = {"address": lease.property.address, "tenantName": lease.tenant.name}
    publish_news(
        context, kind, NewsRefType.LEASE, lease.id, subject | details, permission=Permission.RENTALS
    )


def announce_lease(context: AgencyContext, lease: Lease, charges: list[Charge]) -> list[date]:
    """Publish what is due, and return the days on which more will be."""
    days = []
    for charge in charges:
        if charge.balance and not charge.is_announced:
            days.append(charge.due_on)
            if charge.due_on <= context.today:
                charge.is_announced = True
                publish_lease_news(
                    context,
                    lease,
                    NewsKind.RENT_DUE,
                    period=charge.period,
                    date=charge.due_on,
                    amount=charge.balance,
                    currency=charge.currency,
                )

    end = lease.effective_end
    if lease.status == LeaseStatus.ACTIVE and not lease.is_renewed and lease.announced_end != end:
        days.append(end - END_NOTICE)
        if end - END_NOTICE <= context.today:
            lease.announced_end = end
            publish_lease_news(context, lease, NewsKind.LEASE_ENDING, date=end)

    adjustment_on = lease.next_adjustment_on
    if adjustment_on and lease.announced_adjustment_on != adjustment_on:
        days.append(adjustment_on - ADJUSTMENT_NOTICE)
        if adjustment_on - ADJUSTMENT_NOTICE <= context.today:
            lease.announced_adjustment_on = adjustment_on
            publish_lease_news(context, lease, NewsKind.RENT_ADJUSTMENT, date=adjustment_on)
    return [day for day in days if day > context.today]
