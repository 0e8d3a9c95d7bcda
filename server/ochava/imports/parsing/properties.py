"""Turns a row into a property that passes the same rules as one typed into the form."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Any

from ochava.clients.models import ClientRole
from ochava.clients.schemas import ClientCreate
from ochava.core.errors import ConflictError, FieldError
from ochava.imports.parsing.classification import read_operation, read_status, read_type
from ochava.imports.parsing.contacts import read_contact
from ochava.imports.parsing.dates import read_creation_time
from ochava.imports.parsing.locations import (
    read_address,
    read_location,
    read_unit_number,
    read_zone,
)
from ochava.imports.parsing.measures import read_measures
from ochava.imports.parsing.prices import read_building_fee, read_price
from ochava.imports.parsing.row import (
    ParsingContext,
    Row,
    RowError,
    read_agent_id,
    validate_values,
)
from ochava.properties.enums import OFF_MARKET_STATUSES, PropertyStatus
from ochava.properties.models import Property
from ochava.properties.schemas import PropertyFields
from ochava.properties.service import validate_property


@dataclass(frozen=True, slots=True)
class PropertyDraft:
    record: Property
    # Without a phone or an e-mail address, it can only name an existing client.
    owner: ClientCreate | None

    def build_preview(self) -> dict[str, Any]:
        fields = {*PropertyFields.model_fields, "status"} - {"at", "description"}
        values = {name: getattr(self.record, name) for name in sorted(fields)}
        return {**values, "owner_name": self.owner.name if self.owner else None}


def read_description(row: Row, address: str) -> str | None:
    texts = dict.fromkeys(row.get(field) for field in ("title", "description", "features"))
    if " ".join(row.get("title").split()) == address:
        del texts[row.get("title")]
    return "\n\n".join(filter(None, texts)) or None


@lru_cache(maxsize=4_096)
def build_owner(name: str, phones: tuple[str, ...], emails: tuple[str, ...]) -> ClientCreate:
    """An owner of several properties is validated, and held in memory, once."""
    values = {
        "name": name,
        "phones": phones,
        "email": next(iter(emails), None),
        "notes": "\n".join(emails[1:]) or None,
        "roles": [ClientRole.OWNER],
    }
    source_fields = {"name": "ownerName", "phones": "ownerPhone", "email": "ownerEmail"}
    return validate_values(ClientCreate, values, source_fields)


def read_owner(row: Row) -> ClientCreate | None:
    if not (name := row.get_line("ownerName")):
        for field in filter(row.get, ("ownerPhone", "ownerEmail")):
            row.warn_unreadable(field)
        return None
    contact = read_contact(row, ("ownerPhone",), "ownerEmail")
    for field in contact.unreadable_fields:
        row.warn_unreadable(field)
    return build_owner(name, tuple(contact.phones), tuple(contact.emails))


def parse_property(context: ParsingContext, row: Row) -> PropertyDraft:
    address_field, address = read_address(row)
    status = read_status(context, row)
    operation = read_operation(context, row, status)
    price_field, price, currency = read_price(context, row, operation)
    building_fee, building_fee_currency = read_building_fee(context, row, price_field)
    values = {
        "address": address,
        "unitNumber": read_unit_number(row),
        "zone": read_zone(row),
        "type": read_type(context, row),
        "operation": operation,
        "price": price,
        "currency": currency,
        "buildingFee": building_fee,
        "buildingFeeCurrency": building_fee_currency,
        "description": read_description(row, address),
        "agentId": read_agent_id(context, row),
        **read_location(row),
        **read_measures(context, row),
    }
    body = validate_values(PropertyFields, values, {"address": address_field, "price": price_field})
    if price is None and status in OFF_MARKET_STATUSES:
        if status is not PropertyStatus.WITHDRAWN:
            row.warn("status", code="import_closed_without_price")
        status = PropertyStatus.WITHDRAWN
    elif price is None:
        status = PropertyStatus.APPRAISAL

    record = Property()
    # The record never enters a session, so the ORM's slow change tracking can be bypassed.
    filled_values = {name: value for name, value in vars(body).items() if value is not None}
    vars(record).update(filled_values, status=status, created_at=read_creation_time(context, row))
    try:
        validate_property(record)
    except FieldError as error:
        field = price_field if error.field == "price" else error.field
        raise RowError(field, code=error.code, message=error.message) from error
    except ConflictError as error:
        raise RowError("status", code="import_operation_conflict", message=error.message) from error
    return PropertyDraft(record, read_owner(row))
