"""Decides a property's operation, type and status."""

import re

from ochava.imports.parsing.prices import PRICE_FIELDS_BY_OPERATION, read_price_cell
from ochava.imports.parsing.row import ParsingContext, Row, RowError
from ochava.imports.vocabulary import (
    find_closed_status,
    find_exact_value,
    find_types,
    find_values,
    normalize_words,
)
from ochava.properties.enums import Operation, PropertyStatus, PropertyType
from ochava.properties.transitions import OPERATIONS_BY_CLOSED_STATUS

OPERATIONS_BY_INITIAL = {"v": Operation.SALE, "a": Operation.RENT}
FLAG_FIELDS = {Operation.SALE: "forSale", Operation.RENT: "forRent"}
# A title states its operation in these forms; "ideal para alquiler" and "con renta" do not.
TITLE_OPERATION_PATTERN = re.compile(
    r"^(?:venta|alquiler|arriendo|vende|alquila|arrienda)\b|\b(?:vendo|alquilo)\b"
    r"|\b(?:en|a la|se|for) (?:venta|alquiler|arriendo|vende|alquila|arrienda|sale|rent)\b"
)
# A title names its type first; after these words come the features: "Vista al río con cochera".
TITLE_SUBJECT_PATTERN = re.compile(r"(?:(?!(?:con|c|sin|y|para|apto|ideal|with|of)\b)\w+ ?){0,4}")


def is_flag_set(row: Row, field: str) -> bool:
    return field in row.cells and find_exact_value("flag", row.get(field)) == "yes"


def read_stated_operations(row: Row) -> list[Operation]:
    if text := row.get("operation"):
        if operation := OPERATIONS_BY_INITIAL.get(text.lower()):
            return [operation]
        if not find_values("operation", text):
            message = f"{text[:100]!r} is neither a sale nor a rental."
            raise RowError("operation", code="import_unknown_operation", message=message)
    elif flagged := [item for item, field in FLAG_FIELDS.items() if is_flag_set(row, field)]:
        return flagged
    text = text or f"{row.get('type')} {row.get('status')}"
    return [Operation(value) for value in find_values("operation", text)]


def find_title_operation(row: Row) -> Operation | None:
    phrases = TITLE_OPERATION_PATTERN.findall(normalize_words(row.get("title")))
    values = find_values("operation", " ".join(phrases))
    return Operation(values[0]) if len(values) == 1 else None


def read_operation(context: ParsingContext, row: Row, status: PropertyStatus) -> Operation:
    default = context.defaults.operation
    stated = read_stated_operations(row)
    priced_fields = {
        operation: field
        for operation, fields in PRICE_FIELDS_BY_OPERATION.items()
        for field in fields
        if field in row.cells and read_price_cell(context, row, field)
    }
    priced = list(priced_fields)
    if len(stated) == 1:
        if priced and stated[0] not in priced and not row.get("price"):
            raise RowError(
                priced_fields[priced[0]],
                code="import_operation_conflict",
                message=f"The operation is {stated[0]}, but the only price is for {priced[0]}.",
            )
        return stated[0]
    if len(priced) == 1:
        return priced[0]
    if priced and default:
        row.warn("operation", code="import_one_of_two_operations")
        return default
    if stated or priced:
        raise RowError(
            "operation",
            code="import_two_operations",
            message="The row is both for sale and for rent; it needs one row for each.",
        )

    # The status comes last, because a property for sale may be marked as rented.
    title_operation = find_title_operation(row)
    if not title_operation and "operation" in row.heading_values:
        row.warn(None, code="import_operation_from_heading")
        return Operation(row.heading_values["operation"])
    implied = title_operation or OPERATIONS_BY_CLOSED_STATUS.get(status)
    if implied and default and implied is not default:
        row.warn("title" if title_operation else "status", code="import_default_overridden")
    if (operation := implied or default) is None:
        raise RowError(
            "operation",
            code="import_operation_required",
            message="The row has no operation, and defaults.operation is not set.",
        )
    return operation


def read_type(context: ParsingContext, row: Row) -> PropertyType:
    text = row.get("type")
    if types := find_types(text) or find_types(row.get("operation")):
        return PropertyType(types[0])
    if text and not find_values("unspecifiedType", text) and not find_values("operation", text):
        message = f"{text[:100]!r} is not a known property type."
        raise RowError("type", code="import_unknown_type", message=message)

    default = context.defaults.type
    subject = TITLE_SUBJECT_PATTERN.match(normalize_words(row.get("title")))
    if subject and (types := find_types(subject[0])):
        if default and default != types[0]:
            row.warn("title", code="import_default_overridden")
        return PropertyType(types[0])
    if heading_type := row.read_heading_value("type", code="import_type_from_heading"):
        return PropertyType(heading_type)
    if default is None:
        raise RowError(
            "type",
            code="import_type_required",
            message="The row names no property type, and defaults.type is not set.",
        )
    return default


def read_status(context: ParsingContext, row: Row) -> PropertyStatus:
    if not (text := row.get("status")):
        heading_status = row.read_heading_value("status", code="import_status_from_heading")
        return PropertyStatus(heading_status or PropertyStatus.AVAILABLE)
    # "Sí" means available under "Activa", and the opposite under "Vendida".
    header_status = find_closed_status(context.headers_by_field["status"])
    if header_status and (flag := find_exact_value("flag", text)):
        return PropertyStatus(header_status if flag == "yes" else PropertyStatus.AVAILABLE)
    if (status := find_exact_value("status", text)) is None:
        message = f"{text[:100]!r} is not a known status."
        raise RowError("status", code="import_unknown_status", message=message)
    return PropertyStatus(status)
