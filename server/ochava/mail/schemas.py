from datetime import datetime

from ochava.core.pagination import PageQuery
from ochava.core.schemas import ResponseSchema
from ochava.mail.models import MailStatus


class MailQuery(PageQuery):
    status: MailStatus | None = None


class MailMessageResponse(ResponseSchema):
    id: str
    recipient: str
    subject: str
    status: MailStatus
    attempt_count: int
    created_at: datetime


class MailAvailability(ResponseSchema):
    enabled: bool
