"""Chooses the column of each field, from its header and, where that is ambiguous, its cells."""

import re
from collections.abc import Callable, Mapping

from ochava.core.errors import FieldError
from ochava.core.text import fold_text
from ochava.imports.files.table import Table
from ochava.imports.headers import CURRENCY_WORDS, find_header_currency, rank_fields, split_header
from ochava.imports.models import ResourceType
from ochava.imports.parsing.row import is_blank
from ochava.imports.vocabulary import HEADERS, find_exact_value, find_types, find_values

SAMPLE_SIZE = 200
CURRENCY_FIELDS_BY_AMOUNT_FIELD = {
    "price": "currency",
    "salePrice": "saleCurrency",
    "rentPrice": "rentCurrency",
    "buildingFee": "buildingFeeCurrency",
}


def has_digit(text: str) -> bool:
    return bool(re.search(r"\d", text))


def is_currency(text: str) -> bool:
    return fold_text(text) in CURRENCY_WORDS


def is_flag(text: str) -> bool:
    return find_exact_value("flag", text) is not None


def is_operation(text: str) -> bool:
    return bool(find_values("operation", text)) or text.lower() in ("v", "a")


# Headers that mean different things in different files, with the test that a cell must pass.
# "Estado" may be the condition, "Tipo" the operation and "Departamento" a Uruguayan province.
CELL_TESTS: dict[str, tuple[str, Callable[[str], object]]] = {
    "type": ("tipo|type|clase|categoria|category|rubro|propiedad|inmueble", find_types),
    "types": (".*", find_types),
    "operation": ("(?!.*(operacion|operation)).*", is_operation),
    "status": (".*", lambda text: find_exact_value("status", text)),
    "stage": (".*", lambda text: find_exact_value("stage", text)),
    "roles": (".*", lambda text: find_values("role", text)),
    "currency": ("tipoprecio|pricetype", is_currency),
    "buildingFeeCurrency": ("expensestype", is_currency),
    "title": ("propiedad|inmueble", lambda text: len(text.split()) > 2),
    "unitNumber": ("departamento|apartamento|unidad|unit", lambda text: len(text) < 5),
    "region": ("state", lambda text: not find_exact_value("status", text)),
    "zone": (".*", lambda text: not text.isdecimal()),
    "city": (".*", lambda text: not text.isdecimal()),
    "forSale": (".*", is_flag),
    "forRent": (".*", is_flag),
    "ownerPhone": ("contacto|whatsapp", lambda text: re.search(r"\d{4}|\d{3}[ -]\d{3}", text)),
    "areaCode": (".*", lambda text: re.fullmatch(r"[+(]?\d{1,5}\)?", text)),
    "salePrice": ("venta|vta|sale", lambda text: re.search(r"\d\d", text)),
    "rentPrice": ("alquiler|alq|arriendo|rent", lambda text: re.search(r"\d\d", text)),
    "totalM2": ("area|terreno", has_digit),
    "name": ("contacto|contact|cliente|client", lambda text: not re.search(r"\d{4}|@", text)),
    "phones": ("contacto|whatsapp", lambda text: re.search(r"\d{4}", text)),
    "secondPhone": ("contacto|whatsapp", lambda text: re.search(r"\d{4}", text)),
    "thirdPhone": ("contacto|whatsapp", lambda text: re.search(r"\d{4}", text)),
    "email": ("contacto", lambda text: "@" in text),
    "externalId": ("ref|referencia|reference|ficha", lambda text: len(text.split()) < 3),
}


def sample_column(table: Table, header: str) -> list[str]:
    index = table.headers.index(header)
    cells = (row.cells[index] for row in table.rows[:SAMPLE_SIZE] if index < len(row.cells))
    return [cell for cell in cells if not is_blank(cell)]


def is_street_number_column(table: Table, header: str, mapping: Mapping[str, str]) -> bool:
    """A bare "N°" is also the header of row numbers."""
    if "address" not in mapping:
        return False
    offset = table.headers.index(header) - table.headers.index(mapping["address"])
    if offset < 0 and len(split_header(header)) == 1 and fold_text(header) != "altura":
        return False
    cells = sample_column(table, header)
    is_row_counter = cells == [str(number) for number in range(1, len(cells) + 1)]
    names_street = re.search("calle|street|altura", fold_text(f"{mapping['address']} {header}"))
    return offset == 1 or (bool(names_street) and not is_row_counter)


def is_plausible_column(table: Table, field: str, header: str, mapping: Mapping[str, str]) -> bool:
    if field == "streetNumber":
        return is_street_number_column(table, header, mapping)
    if field.startswith("alternate"):
        return bool(find_header_currency(header))
    if field in ("ownerPhone", "ownerEmail") and "ownerName" not in mapping:
        # In a portal's file, a phone without an owner's name is the broker's.
        return False
    if field not in CELL_TESTS:
        return True
    ambiguous_pattern, passes_test = CELL_TESTS[field]
    if not re.fullmatch(ambiguous_pattern, "".join(split_header(header))):
        return True
    cells = sample_column(table, header)
    return sum(bool(passes_test(cell)) for cell in cells) * 3 >= len(cells)


def pair_currency_columns(table: Table, mapping: Mapping[str, str]) -> dict[str, str]:
    """Give each of several columns named "Moneda" to the amount beside it."""
    indexes = [
        index
        for index, header in enumerate(table.headers)
        if "currency" in rank_fields(ResourceType.PROPERTIES, header)
    ]
    fields_by_index = {
        table.headers.index(mapping[amount_field]): currency_field
        for amount_field, currency_field in CURRENCY_FIELDS_BY_AMOUNT_FIELD.items()
        if amount_field in mapping
    }
    for offset in (-1, 1):
        if len(indexes) > 1 and all(index + offset in fields_by_index for index in indexes):
            return {fields_by_index[index + offset]: table.headers[index] for index in indexes}
    return {}


def resolve_corrections(
    table: Table, resource_type: ResourceType, corrections: Mapping[str, str | None]
) -> tuple[dict[str, str | None], set[str]]:
    """Return the header that the caller chose for each field, and the headers to ignore."""
    fields = HEADERS[resource_type]
    headers_by_field: dict[str, str | None] = {}
    ignored_headers = set()
    for key, value in corrections.items():
        if key in fields and (value is None or value in table.headers):
            headers_by_field[key] = value
        elif key in table.headers and value is None:
            ignored_headers.add(key)
        elif key in table.headers and value is not None and value in fields:
            headers_by_field[value] = key
        else:
            raise FieldError(
                "options.columnMapping",
                code="import_invalid_mapping",
                message=f"{key!r}: {value!r} does not pair a field with a header of the file.",
            )
    return headers_by_field, ignored_headers


def map_columns(
    table: Table, resource_type: ResourceType, corrections: Mapping[str, str | None]
) -> dict[str, str]:
    """Return the header of each field. `corrections` take precedence over the vocabulary."""
    chosen_headers, ignored_headers = resolve_corrections(table, resource_type, corrections)
    mapping = {field: header for field, header in chosen_headers.items() if header}
    for field in HEADERS[resource_type]:
        if field in chosen_headers:
            continue
        ranks = {
            header: (not sample_column(table, header), rank_fields(resource_type, header)[field])
            for header in table.headers
            if field in rank_fields(resource_type, header)
            and header not in {*mapping.values(), *ignored_headers}
            and is_plausible_column(table, field, header, mapping)
        }
        if ranks:
            mapping[field] = min(ranks, key=ranks.__getitem__)
    pairs = pair_currency_columns(table, mapping)
    corrected_headers = {*chosen_headers.values(), *ignored_headers}
    automatic_mapping = {
        field: header
        for field, header in mapping.items()
        if header not in pairs.values() or header in corrected_headers
    }
    return automatic_mapping | {
        field: header
        for field, header in pairs.items()
        if field not in chosen_headers and header not in corrected_headers
    }
