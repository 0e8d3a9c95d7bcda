"""Parses every row of a table. A rejected row does not stop the others."""

import hashlib
import json
import re
from dataclasses import dataclass
from typing import Any

from ochava.core.text import fold_text
from ochava.imports.files.rows import SourceRow
from ochava.imports.files.table import Table, count_filled_cells
from ochava.imports.models import ResourceType
from ochava.imports.parsing.clients import ClientDraft, parse_client
from ochava.imports.parsing.contacts import SCIENTIFIC_NOTATION_PATTERN
from ochava.imports.parsing.headings import apply_section_heading, parse_heading
from ochava.imports.parsing.locations import remove_zero_fraction
from ochava.imports.parsing.properties import PropertyDraft, parse_property
from ochava.imports.parsing.row import ParsingContext, Row, RowError, is_blank

MAX_REPORTED_VALUE_LENGTH = 100
TOTAL_ROW_PATTERN = re.compile(r"(sub ?)?total(es| general)?( de \w+| \w+s)?[: \d]*|promedio|suma")
# What a spreadsheet or a person writes where an id is lost or missing.
PLACEHOLDER_ID_PATTERN = re.compile(r"#[a-z¿¡/]+[?!]|0|s/[nc]|sin \w+", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class ParsedRow:
    row: Row
    fingerprint: str
    draft: PropertyDraft | ClientDraft


def compute_fingerprint(
    resource_type: ResourceType, header_keys: list[str], source: SourceRow, row: Row
) -> str:
    """Identify a row by its id, or without one by all of its cells, in any column order."""
    external_id = remove_zero_fraction(row.get("externalId"))
    patterns = (PLACEHOLDER_ID_PATTERN, SCIENTIFIC_NOTATION_PATTERN)
    identity: object = external_id
    if not external_id or any(pattern.fullmatch(external_id) for pattern in patterns):
        identity = sorted(pair for pair in zip(header_keys, source.cells, strict=False) if pair[1])
    return hashlib.sha256(json.dumps([resource_type, identity]).encode()).hexdigest()[:32]


def is_lone_cell(table: Table, source: SourceRow) -> bool:
    """In a narrow table one cell may be a record, such as an address that awaits its price."""
    if count_filled_cells(source.cells) != 1:
        return False
    return len(table.headers) > 3 or bool(parse_heading("".join(source.cells)))


def validate_layout(table: Table, source: SourceRow, row: Row) -> None:
    """Reject a row whose cells may be under the wrong headers, or that is not a record."""
    cells = source.cells
    if source.has_unbalanced_quotes:
        raise RowError(None, code="import_unbalanced_quotes", message="A quote is not closed.")
    if table.cell_count and (
        any(cells[len(table.headers) :]) or len(cells) > max(table.cell_count, len(table.headers))
    ):
        raise RowError(
            None,
            code="import_too_many_cells",
            message=f"The row has {len(cells)} cells for {len(table.headers)} columns.",
        )
    first_text = next(filter(None, cells))[:MAX_REPORTED_VALUE_LENGTH].lower()
    if is_lone_cell(table, source) or TOTAL_ROW_PATTERN.fullmatch(first_text):
        raise RowError(
            None,
            code="import_not_a_record",
            message="The row is a heading, a total or a single cell.",
        )
    if table.cell_count and len(cells) < min(table.cell_count, len(table.headers)):
        row.warn(None, code="import_too_few_cells")


def describe_error(
    context: ParsingContext, source: SourceRow, row: Row, error: RowError
) -> dict[str, Any]:
    value = row.get(error.field) if error.field else " | ".join(filter(None, source.cells))
    return {
        "row": row.number,
        "column": error.field and context.headers_by_field.get(error.field, error.field),
        "field": error.field,
        "value": value[:MAX_REPORTED_VALUE_LENGTH],
        "code": error.code,
        "reason": error.message[: MAX_REPORTED_VALUE_LENGTH * 2],
    }


def parse_table(
    context: ParsingContext, resource_type: ResourceType, table: Table
) -> tuple[list[ParsedRow], list[dict[str, Any]]]:
    """Return the rows that can be imported, and an error for each of the others."""
    parse_row = parse_property if resource_type is ResourceType.PROPERTIES else parse_client
    indexes = {field: table.headers.index(name) for field, name in context.headers_by_field.items()}
    header_keys = [fold_text(header) for header in table.headers]
    table_values = parse_heading(*table.titles) | parse_heading(table.sheet_name or "")
    section_values: dict[str, str] = {}
    parsed_rows, row_errors = [], []
    for source in table.rows:
        cells = {
            field: source.cells[index]
            for field, index in indexes.items()
            if index < len(source.cells) and not is_blank(source.cells[index])
        }
        if is_lone_cell(table, source):
            section_values = apply_section_heading(section_values, "".join(source.cells))
        row = Row(source.number, cells, table_values | section_values)
        try:
            validate_layout(table, source, row)
            draft = parse_row(context, row)
        except RowError as error:
            row_errors.append(describe_error(context, source, row, error))
        else:
            fingerprint = compute_fingerprint(resource_type, header_keys, source, row)
            parsed_rows.append(ParsedRow(row, fingerprint, draft))
    return parsed_rows, row_errors
