import datetime

from ochava.core.schemas import ResponseSchema
from ochava.news.schemas import NewsResponse


class TodayResponse(ResponseSchema):
    date: datetime.date
    has_properties: bool
    has_clients: bool
    has_colleagues: bool
    new_match_count: int
    unread_news_count: int
    news: list[NewsResponse]
