from enum import StrEnum
from typing import Annotated

from pydantic import StringConstraints

from ochava.core.schemas import Email, Id, RequestSchema, ShortText, Timestamp


class SheetChannel(StrEnum):
    MAIL = "mail"
    WHATS_APP = "whatsApp"
    PDF = "pdf"
    PRINT = "print"
    LINK = "link"


class SheetDeliveryCreate(RequestSchema):
    id: Id | None = None
    client_id: Id
    channel: SheetChannel
    at: Timestamp | None = None


class SheetMailCreate(RequestSchema):
    recipient: Email
    client_id: Id | None = None
    subject: ShortText | None = None
    message: Annotated[str, StringConstraints(max_length=2_000)] | None = None
