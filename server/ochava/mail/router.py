from typing import Annotated

from fastapi import Query

from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.filters import build_equality_filters
from ochava.core.pagination import Page, paginate
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.mail import outbox
from ochava.mail.models import MailMessage
from ochava.mail.schemas import MailAvailability, MailMessageResponse, MailQuery

router = create_tenant_router(Permission.RECORDS, tag="mail")


@router.get("/mail/availability")
def get_mail_availability(runtime: RuntimeDependency) -> MailAvailability:
    return MailAvailability(enabled=runtime.mail_transport is not None)


@router.get("/mail/messages")
def list_own_messages(
    context: Context, query: Annotated[MailQuery, Query()]
) -> Page[MailMessageResponse]:
    filters = build_equality_filters({MailMessage.status: query.status})
    statement = outbox.select_own_messages(context).where(*filters)
    return paginate(
        context.session, statement, query, schema=MailMessageResponse, order_by=[MailMessage.row_id]
    )


@router.post("/mail/messages/{message_id}/retry")
def retry_message(context: Context, message_id: str) -> MailMessageResponse:
    message = outbox.get_failed_message(context, message_id)
    outbox.retry_message(context, message)
    return MailMessageResponse.model_validate(message)


@router.delete("/mail/messages/{message_id}", status_code=204)
def dismiss_message(context: Context, message_id: str) -> None:
    outbox.dismiss_message(context, outbox.get_failed_message(context, message_id))
