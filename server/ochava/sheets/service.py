from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Member
from ochava.clients.models import Client
from ochava.core.context import AgencyContext, MemberContext
from ochava.core.runtime import Runtime
from ochava.mail.models import MailMessage
from ochava.mail.outbox import enqueue_mail
from ochava.properties.models import Property
from ochava.properties.photos import get_photo_files
from ochava.sheets.listing import describe_listing
from ochava.sheets.message import build_sheet_message
from ochava.sheets.schemas import SheetChannel, SheetDeliveryCreate, SheetMailCreate
from ochava.timeline.models import TimelineEvent, TimelineKind
from ochava.timeline.service import record_event

MAX_PHOTO_COUNT = 5


def record_delivery(
    context: AgencyContext, record: Property, body: SheetDeliveryCreate
) -> TimelineEvent:
    """Record a sheet that the phone itself sent."""
    context.validate_reference(Client, body.client_id, field="clientId")
    return record_event(
        context,
        TimelineKind.SHEET_SENT,
        event_id=body.id,
        client_id=body.client_id,
        property_id=record.id,
        at=context.resolve_event_time(body.at),
        details={"channel": body.channel},
    )


def send_sheet_mail(
    context: MemberContext, runtime: Runtime, record: Property, body: SheetMailCreate
) -> MailMessage:
    context.validate_reference(Client, body.client_id, field="clientId")
    sender = context.get(Member, context.member_id)
    listing = describe_listing(record, context.country)
    # Thumbnails are as wide as the message, and need no image processing under the write lock.
    photo_paths = [
        get_photo_files(runtime.settings.photo_directory, photo).thumbnail_path
        for photo in record.photos[:MAX_PHOTO_COUNT]
    ]
    content = build_sheet_message(
        listing,
        agency=get_agency(context),
        sender=sender,
        text=body.message,
        photo_paths=photo_paths,
    )
    message = enqueue_mail(
        context,
        runtime,
        content,
        recipient=body.recipient,
        subject=body.subject or f"{listing.heading}: {listing.location}",
        reply_to=sender.email,
    )
    record_event(
        context,
        TimelineKind.SHEET_SENT,
        ref_id=message.id,
        client_id=body.client_id,
        property_id=record.id,
        at=context.now,
        details={"channel": SheetChannel.MAIL},
    )
    return message
