from ochava.accounts.models import Member
from ochava.agenda.queries import count_overdue_items, list_due_items
from ochava.clients.models import Client
from ochava.core.dependencies import Context
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.deals.queries import list_expiring_reservations
from ochava.mail.outbox import list_failed_messages
from ochava.matching.review import count_new_matches
from ochava.news.service import count_unread_news
from ochava.properties.models import Property
from ochava.rentals.today import get_rentals_today
from ochava.today.news import list_today_news
from ochava.today.schemas import TodayResponse

FAILED_MAIL_COUNT = 5
MAX_BADGE_COUNT = 100

router = create_tenant_router(Permission.RECORDS, tag="today")


@router.get("/today")
def get_today(context: Context) -> TodayResponse:
    rentals = get_rentals_today(context)
    return TodayResponse(
        date=context.today,
        has_properties=context.exists(context.select(Property)),
        has_clients=context.exists(context.select(Client)),
        has_colleagues=context.exists(context.select(Member).where(Member.id != context.member_id)),
        agenda=list_due_items(context),
        overdue_count=count_overdue_items(context, limit=MAX_BADGE_COUNT),
        expiring_reservations=list_expiring_reservations(context),
        rentals=rentals,
        failed_mail=list_failed_messages(context, limit=FAILED_MAIL_COUNT),
        new_match_count=count_new_matches(context, limit=MAX_BADGE_COUNT),
        unread_news_count=count_unread_news(context, limit=MAX_BADGE_COUNT),
        news=list_today_news(context, rentals),
    )
