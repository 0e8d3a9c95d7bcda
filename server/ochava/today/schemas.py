import datetime

from ochava.agenda.schemas import AgendaItemResponse
from ochava.core.schemas import ResponseSchema
from ochava.deals.schemas import DealResponse
from ochava.mail.schemas import MailMessageResponse
from ochava.news.schemas import NewsResponse
from ochava.rentals.today import RentalsToday


class TodayResponse(ResponseSchema):
    date: datetime.date
    has_properties: bool
    has_clients: bool
    has_colleagues: bool
    # The caller's overdue items, then today's.
    agenda: list[AgendaItemResponse]
    overdue_count: int
    expiring_reservations: list[DealResponse]
    # Null for a role without the rentals permission.
    rentals: RentalsToday | None
    failed_mail: list[MailMessageResponse]
    new_match_count: int
    unread_news_count: int
    news: list[NewsResponse]
