from ochava.core.dependencies import Context, RuntimeDependency
from ochava.core.permissions import Permission
from ochava.core.routing import create_tenant_router
from ochava.mail.schemas import MailMessageResponse
from ochava.properties.models import Property
from ochava.sheets import service
from ochava.sheets.schemas import SheetDeliveryCreate, SheetMailCreate
from ochava.timeline.schemas import TimelineEventResponse

router = create_tenant_router(Permission.RECORDS, tag="sheets")


@router.post("/properties/{property_id}/sheet-mails", status_code=201)
def send_sheet_mail(
    context: Context, runtime: RuntimeDependency, property_id: str, body: SheetMailCreate
) -> MailMessageResponse:
    """Queue the property sheet in the outbox, with the caller as Reply-To."""
    record = context.get(Property, property_id)
    message = service.send_sheet_mail(context, runtime, record, body)
    return MailMessageResponse.model_validate(message)


@router.post("/properties/{property_id}/sheet-deliveries", status_code=201)
def record_sheet_delivery(
    context: Context, property_id: str, body: SheetDeliveryCreate
) -> TimelineEventResponse:
    """Record in the timelines a sheet that was sent from the phone."""
    record = context.get(Property, property_id)
    return TimelineEventResponse.model_validate(service.record_delivery(context, record, body))
