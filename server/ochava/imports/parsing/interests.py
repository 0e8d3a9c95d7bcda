"""Reads what a client is looking for, from the columns of the client's own row."""

import re

from ochava.clients.models import ClientRole
from ochava.core.text import fold_text
from ochava.imports.parsing.classification import read_stated_operations
from ochava.imports.parsing.measures import parse_measure_cell
from ochava.imports.parsing.prices import (
    choose_default_currency,
    read_amount,
    read_declared_currency,
)
from ochava.imports.parsing.row import ParsingContext, Row, RowError, validate_values
from ochava.imports.vocabulary import find_types, find_values
from ochava.interests.schemas import NewInterest
from ochava.properties.enums import Operation

INTEREST_FIELDS = ("operation", "types", "zones", "minPrice", "maxPrice", "minRooms", "minBedrooms")
OPERATIONS_BY_ROLE = {ClientRole.BUYER: Operation.SALE, ClientRole.TENANT: Operation.RENT}
INTEREST_FIELDS_BY_MEASURE = {"rooms": "minRooms", "bedroomCount": "minBedrooms"}
# "2 o 3" and "2+" both have a minimum of 2.
UPPER_COUNT_PATTERN = re.compile(r"\+| o m[aá]s|(?<=\d)(?: [oóa] | ?- ?)\d\b")


def build_interest_error(field: str) -> RowError:
    return RowError(field, code="import_interest_ignored", message=f"{field} is not readable.")


def read_interest_operation(context: ParsingContext, row: Row, roles: list[str]) -> Operation:
    operations = (
        read_stated_operations(row)
        or [Operation(value) for value in find_values("operation", row.get("types"))]
        or [operation for role, operation in OPERATIONS_BY_ROLE.items() if role in roles]
        or list(filter(None, [context.defaults.operation]))
    )
    if len(operations) != 1:
        raise build_interest_error("operation")
    return operations[0]


def read_minimum_counts(row: Row) -> dict[str, int]:
    counts: dict[str, int] = {}
    for measure, field in INTEREST_FIELDS_BY_MEASURE.items():
        measures = parse_measure_cell(UPPER_COUNT_PATTERN.sub("", row.get(field)), measure)
        if measures is None or not measures.keys() <= INTEREST_FIELDS_BY_MEASURE.keys():
            raise build_interest_error(field)
        counts |= {INTEREST_FIELDS_BY_MEASURE[name]: int(count) for name, count in measures.items()}
    return counts


def read_interest(context: ParsingContext, row: Row, roles: list[str]) -> NewInterest | None:
    """Return None for a row that describes no search. Raise RowError for an unreadable one."""
    types = find_types(row.get("types") or row.get("operation"))
    has_criteria = types or any(map(row.get, ("types", "minPrice", "maxPrice")))
    # A zone alone may be where the client lives, and an owner's columns describe a property.
    if roles == [ClientRole.OWNER] or not has_criteria:
        return None
    operation = read_interest_operation(context, row, roles)
    if row.get("types") and not types:
        raise build_interest_error("types")

    prices = {}
    currencies = set()
    for field in ("minPrice", "maxPrice"):
        text = re.sub(r"^(hasta|desde|max|min)\b\.?", "", fold_text(row.get(field)[:200]))
        if amount := read_amount(context, row, field, text):
            prices[field] = amount[0]
            currencies |= {amount[1]} - {None}
    if len(currencies) > 1 or prices.get("minPrice", 0) > prices.get("maxPrice", float("inf")):
        raise build_interest_error("maxPrice")
    values = {
        "operation": operation,
        "types": types,
        "zones": [zone for zone in re.split(r"[,;/|\n]| o ", row.get("zones")) if zone.strip()],
        "currency": next(iter(currencies), None)
        or read_declared_currency(context, row, "maxPrice")
        or choose_default_currency(context, row, "maxPrice", operation),
        **prices,
        **read_minimum_counts(row),
    }
    return validate_values(NewInterest, values)
