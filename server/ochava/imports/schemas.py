from datetime import datetime
from typing import Any, Literal

from pydantic import Field, computed_field

from ochava.core.money import Currency
from ochava.core.schemas import RequestSchema, ResponseSchema, ShortText
from ochava.imports.models import ImportStatus, ResourceType
from ochava.imports.vocabulary import HEADERS
from ochava.properties.enums import Operation, PropertyType


class ImportDefaults(RequestSchema):
    operation: Operation | None = None
    type: PropertyType | None = None
    currency: Currency | None = None


class ImportOptions(RequestSchema):
    dry_run: bool = False
    # Corrections of the automatic mapping: {field: header} or {header: field}. Null unmaps.
    column_mapping: dict[str, str | None] | None = None
    defaults: ImportDefaults | None = None
    sheet_name: ShortText | None = None


class TemplateQuery(RequestSchema):
    resource_type: ResourceType
    language: Literal["es", "en"] = "es"


class ImportColumn(ResponseSchema):
    header: str
    sample: str


class RowErrorResponse(ResponseSchema):
    row: int = Field(description="The row number that a spreadsheet shows.")
    column: str | None = Field(description="The header; the field's name if it has no column.")
    field: str | None
    value: str
    code: str
    reason: str


class ImportWarning(ResponseSchema):
    """What happened to one column in rows that are imported nevertheless."""

    code: str
    column: str | None
    value: str = Field(description="The cell of the first row.")
    count: int
    rows: list[int]


class ImportSummary(ResponseSchema):
    id: str
    resource_type: ResourceType
    file_name: str
    dry_run: bool
    status: ImportStatus
    failure_code: str | None
    created_at: datetime
    row_count: int
    valid_count: int = Field(description="Rows imported, or that a dry run would import.")
    imported_count: int
    skipped_count: int = Field(description="Duplicates of rows imported before.")
    rejected_count: int
    appraisal_count: int
    without_location_count: int
    owner_count: int
    match_count: int


class ImportResponse(ImportSummary):
    sheet_name: str | None
    sheet_names: list[str]
    columns: list[ImportColumn]
    column_mapping: dict[str, str] = Field(description="The header of each field.")
    preview_rows: list[dict[str, Any]]
    warnings: list[ImportWarning]
    row_errors: list[RowErrorResponse]

    @computed_field  # type: ignore[prop-decorator]
    @property
    def field_names(self) -> list[str]:
        return list(HEADERS[self.resource_type])
