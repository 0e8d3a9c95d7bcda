"""Renders a property sheet as a mail body: text, and HTML with its photos inline."""

from email.message import EmailMessage
from pathlib import Path

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from ochava.accounts.models import Agency, Member
from ochava.sheets.listing import ListingText

TEMPLATES = Environment(
    loader=PackageLoader("ochava.sheets"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def build_sheet_message(
    listing: ListingText,
    *,
    agency: Agency,
    sender: Member,
    text: str | None,
    photo_paths: list[Path],
) -> EmailMessage:
    paths_by_content_id = {f"photo-{index}@ochava": path for index, path in enumerate(photo_paths)}
    contact_details = (agency.phone, agency.email, agency.licence_number)
    variables = {
        "listing": listing,
        "text": text,
        "content_ids": list(paths_by_content_id),
        "sender_name": sender.name,
        "sender_email": sender.email,
        "agency_name": agency.name,
        "agency_contact": " · ".join(detail for detail in contact_details if detail),
    }
    message = EmailMessage()
    message.set_content(TEMPLATES.get_template("sheet.txt").render(variables))
    message.add_alternative(TEMPLATES.get_template("sheet.html").render(variables), subtype="html")
    *_, html_part = message.iter_parts()
    for index, (content_id, path) in enumerate(paths_by_content_id.items(), start=1):
        html_part.add_related(
            path.read_bytes(),
            maintype="image",
            subtype="jpeg",
            cid=f"<{content_id}>",
            disposition="inline",
            filename=f"foto-{index}.jpg",
        )
    return message
