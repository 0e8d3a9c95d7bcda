"""One row's cells by field, and the errors and warnings that reading them produces."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any, TypeVar

from pydantic import ValidationError

from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.error_handlers import get_field_code
from ochava.core.schemas import RequestSchema
from ochava.core.text import fold_text
from ochava.imports.schemas import ImportDefaults

BLANK_TEXTS = {"", "-", "--", "---", "–", "—", ".", "?", "\\n", "[]"} | {
    *("n/a", "na", "#n/a", "n/d", "#n/d", "s/d", "s/i", "null", "none", "nan", "nat"),
    *("sin dato", "sin datos", "sin información", "sin informacion", "no tiene", "no aplica"),
}

SchemaT = TypeVar("SchemaT", bound=RequestSchema)


def is_blank(text: str) -> bool:
    return len(text) < 20 and text.lower() in BLANK_TEXTS


class RowError(Exception):
    """Rejects one row."""

    def __init__(self, field: str | None, *, code: str, message: str) -> None:
        super().__init__(message)
        self.field = field
        self.code = code
        self.message = message


@dataclass(frozen=True)
class ParsingContext:
    """What all rows of one import share. Parsing never uses the session of `caller`."""

    caller: AgencyContext
    agency: Agency
    defaults: ImportDefaults
    headers_by_field: Mapping[str, str]
    member_ids_by_name: Mapping[str, str]
    has_month_first_dates: bool


@dataclass(slots=True)
class Row:
    number: int
    # Only the cells that are not blank.
    cells: dict[str, str]
    # What the sheet's name, the titles and the section heading state, by field.
    heading_values: Mapping[str, str]
    # Pairs of a code and a field.
    warnings: list[tuple[str, str | None]] = field(default_factory=list)

    def get(self, field: str) -> str:
        return self.cells.get(field, "")

    def get_line(self, field: str) -> str:
        return " ".join(self.cells[field].split()) if field in self.cells else ""

    def read_heading_value(self, field: str, *, code: str) -> str | None:
        """Warn with `code` if a heading gives the value."""
        if value := self.heading_values.get(field):
            self.warn(None, code=code)
        return value

    def warn(self, field: str | None, *, code: str) -> None:
        self.warnings.append((code, field))

    def warn_unreadable(self, field: str) -> None:
        self.warn(field, code="import_value_ignored")


def validate_values(
    schema: type[SchemaT], values: Mapping[str, Any], source_fields: Mapping[str, str] = {}
) -> SchemaT:
    """Apply the API's own validation. `source_fields` names the field that a value came from."""
    try:
        return schema.model_validate(values)
    except ValidationError as error:
        first_error = error.errors()[0]
        name = str(first_error["loc"][0])
        raise RowError(
            source_fields.get(name, name),
            code=get_field_code(first_error),
            message=f"{name}: {first_error['msg']}.",
        ) from error


def read_agent_id(context: ParsingContext, row: Row) -> str | None:
    """Return the member that the row names, or else the one who imports it."""
    if name := row.get("agent"):
        if member_id := context.member_ids_by_name.get(fold_text(name)):
            return member_id
        row.warn("agent", code="import_unknown_agent")
    return context.caller.member_id
