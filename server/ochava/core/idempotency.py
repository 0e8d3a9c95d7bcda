"""Stored responses, so that a write whose response was lost can be repeated safely."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from fastapi import Response
from sqlalchemy import ForeignKey, bindparam, delete, insert, select
from sqlalchemy.orm import Mapped, mapped_column

from ochava.core.context import MemberContext
from ochava.core.errors import UnprocessableError
from ochava.core.models import Base
from ochava.core.runtime import Runtime

RETENTION = timedelta(days=90)


class StoredResponse(Base):
    __tablename__ = "stored_responses"

    member_id: Mapped[str] = mapped_column(
        ForeignKey("members.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    request_digest: Mapped[bytes]
    status_code: Mapped[int]
    body: Mapped[bytes]
    created_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class IdempotentRequest:
    key: str
    digest: bytes


SELECT_STORED_RESPONSE = select(StoredResponse).where(
    StoredResponse.member_id == bindparam("member_id"), StoredResponse.key == bindparam("key")
)


def find_stored_response(context: MemberContext, request: IdempotentRequest) -> Response | None:
    parameters = {"member_id": context.member_id, "key": request.key}
    stored = context.session.scalar(SELECT_STORED_RESPONSE, parameters)
    if stored is None:
        return None
    if stored.request_digest != request.digest:
        raise UnprocessableError(
            code="idempotency_key_reused",
            message="The Idempotency-Key was already used with a different request.",
        )
    return Response(stored.body, stored.status_code, media_type="application/json")


def store_response(context: MemberContext, request: IdempotentRequest, response: Response) -> None:
    context.session.connection().execute(
        insert(StoredResponse),
        {
            "member_id": context.member_id,
            "key": request.key,
            "request_digest": request.digest,
            "status_code": response.status_code,
            "body": bytes(response.body),
            "created_at": context.now,
        },
    )


async def delete_expired_responses(runtime: Runtime) -> None:
    is_expired = StoredResponse.created_at < runtime.clock() - RETENTION
    statement = delete(StoredResponse).where(is_expired)
    await runtime.database.run_write(lambda session: session.execute(statement))
