"""Turns a row into a client. A cell that cannot be read is kept in the client's notes."""

from dataclasses import dataclass
from typing import Any

from ochava.clients.models import ClientStage, LeadSource
from ochava.clients.schemas import ClientCreate
from ochava.imports.parsing.contacts import Contact, read_contact
from ochava.imports.parsing.dates import read_creation_time
from ochava.imports.parsing.interests import INTEREST_FIELDS, OPERATIONS_BY_ROLE, read_interest
from ochava.imports.parsing.locations import remove_zero_fraction
from ochava.imports.parsing.row import (
    ParsingContext,
    Row,
    RowError,
    read_agent_id,
    validate_values,
)
from ochava.imports.vocabulary import find_exact_value, find_values

PHONE_FIELDS = ("phones", "secondPhone", "thirdPhone")
PREVIEW_FIELDS = {"name", "phones", "email", "roles", "stage", "lead_source", "tax_id"}


@dataclass(frozen=True, slots=True)
class ClientDraft:
    body: ClientCreate

    def build_preview(self) -> dict[str, Any]:
        values = self.body.model_dump(include=PREVIEW_FIELDS)
        interests = [item.model_dump(by_alias=True, exclude={"id"}) for item in self.body.interests]
        return {**values, "interests": interests}


def read_name(row: Row) -> str:
    name = f"{row.get_line('name')} {row.get_line('middleName')}".strip()
    last_name = f"{row.get_line('lastName')} {row.get_line('secondLastName')}".strip()
    return name if f" {last_name} " in f" {name} " and " " in name else f"{name} {last_name}"


def validate_contact(row: Row, contact: Contact) -> None:
    if contact.phones or contact.emails:
        return
    if not contact.unreadable_fields:
        raise RowError(
            "phones", code="contact_required", message="A client needs a phone or an email."
        )
    field = contact.unreadable_fields[0]
    if field == "email":
        message = f"{row.get(field)[:100]!r} is not an email address, and there is no phone."
        raise RowError(field, code="invalid_email", message=message)
    message = f"{row.get(field)[:100]!r} is not a complete phone, and there is no email."
    raise RowError(field, code="import_invalid_phone", message=message)


def parse_client(context: ParsingContext, row: Row) -> ClientDraft:
    contact = read_contact(row, PHONE_FIELDS, "email")
    # A name under the header "Propietario" is an owner's.
    roles = list(find_values("role", row.get("roles") or context.headers_by_field.get("name", "")))
    if not roles and not row.get("roles"):
        heading_role = row.read_heading_value("roles", code="import_role_from_heading")
        roles = [heading_role] if heading_role else []
    stage = find_exact_value("stage", row.get("stage"))
    lead_sources = find_values("leadSource", row.get("leadSource"))
    readings = {"roles": roles, "stage": stage, "leadSource": lead_sources}
    noted_fields = contact.unreadable_fields + [
        field for field, value in readings.items() if row.get(field) and not value
    ]
    for field in noted_fields:
        row.warn(field, code="import_value_in_notes")

    try:
        interest = read_interest(context, row, roles)
    except RowError as error:
        interest = None
        row.warn(error.field, code="import_interest_ignored")
    if interest is None:
        noted_fields += filter(row.get, (*INTEREST_FIELDS, "currency"))
    elif not roles:
        roles = [role for role, item in OPERATIONS_BY_ROLE.items() if item is interest.operation]

    notes = [f"{context.headers_by_field[field]}: {row.get(field)}" for field in noted_fields]
    fallback_source = LeadSource.OTHER if row.get("leadSource") else None
    values = {
        "name": read_name(row),
        "phones": contact.phones,
        "email": next(iter(contact.emails), None),
        "roles": roles,
        "stage": stage or ClientStage.NEW,
        "leadSource": next(iter(lead_sources), fallback_source),
        "taxId": remove_zero_fraction(row.get_line("taxId")) or None,
        "notes": "\n".join(filter(None, [row.get("notes"), *contact.emails[1:], *notes])) or None,
        "agentId": read_agent_id(context, row),
        "at": read_creation_time(context, row),
    }
    validate_contact(row, contact)
    body = validate_values(ClientCreate, values)
    body.interests = [interest] if interest else []
    return ClientDraft(body)
