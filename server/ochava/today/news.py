"""The news part of Today."""

from ochava.core.context import MemberContext
from ochava.news.models import NewsEntry, NewsKind, NewsRefType
from ochava.news.schemas import NewsResponse
from ochava.news.service import select_visible_news, set_unread_flags
from ochava.rentals.today import RentalsToday

NEWS_COUNT = 5
# A due day has dozens of rents, which the rentals section lists.
DUE_RENT_COUNT = 2


def list_due_rent_entries(context: MemberContext, rentals: RentalsToday | None) -> list[NewsEntry]:
    """Return the announcements of rents that are due today and still unpaid."""
    charges = rentals.due_charges.items if rentals else []
    lease_ids = [charge.lease_id for charge in charges if charge.due_on == context.today]
    if not lease_ids:
        return []
    statement = select_visible_news(context).where(
        NewsEntry.ref_id.in_(lease_ids),
        NewsEntry.kind == NewsKind.RENT_DUE,
        NewsEntry.details["date"].as_string() == context.today.isoformat(),
    )
    return list(context.session.scalars(statement.limit(DUE_RENT_COUNT)))


def list_today_news(context: MemberContext, rentals: RentalsToday | None) -> list[NewsResponse]:
    """Return the latest entries, the newest first; newer ones never evict today's rents."""
    rent_entries = list_due_rent_entries(context, rentals)
    latest_entries = context.session.scalars(
        select_visible_news(context)
        .where(NewsEntry.ref_type != NewsRefType.LEASE)
        .order_by(NewsEntry.created_at.desc(), NewsEntry.row_id.desc())
        .limit(NEWS_COUNT - len(rent_entries))
    )
    entries = [*rent_entries, *latest_entries]
    entries.sort(key=lambda entry: (entry.created_at, entry.row_id), reverse=True)
    responses = [NewsResponse.model_validate(entry) for entry in entries]
    set_unread_flags(context, responses)
    return responses
