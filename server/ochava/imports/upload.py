"""Reads an uploaded file as far as is needed to accept or refuse it."""

from dataclasses import dataclass

from ochava.imports.files.table import Table, read_table
from ochava.imports.headers import rank_fields
from ochava.imports.mapping import map_columns, sample_column
from ochava.imports.models import ImportJob, ImportStatus, ResourceType
from ochava.imports.parsing.table import MAX_REPORTED_VALUE_LENGTH
from ochava.imports.schemas import ImportOptions

PREFERRED_SHEET_NAMES = {
    ResourceType.PROPERTIES: ("propiedades", "inmuebles", "properties"),
    ResourceType.CLIENTS: ("clientes", "contactos", "clients", "contacts"),
}
MAX_FILE_NAME_LENGTH = 200


@dataclass(frozen=True)
class Upload:
    resource_type: ResourceType
    options: ImportOptions
    table: Table
    headers_by_field: dict[str, str]


def read_upload(content: bytes, resource_type: ResourceType, options: ImportOptions) -> Upload:
    table = read_table(
        content,
        lambda text: bool(rank_fields(resource_type, text)),
        sheet_name=options.sheet_name,
        preferred_sheet_names=PREFERRED_SHEET_NAMES[resource_type],
    )
    headers_by_field = map_columns(table, resource_type, options.column_mapping or {})
    return Upload(resource_type, options, table, headers_by_field)


def build_job(upload: Upload, file_name: str) -> ImportJob:
    table = upload.table
    samples = {header: next(iter(sample_column(table, header)), "") for header in table.headers}
    return ImportJob(
        resource_type=upload.resource_type,
        file_name=file_name[:MAX_FILE_NAME_LENGTH],
        dry_run=upload.options.dry_run,
        status=ImportStatus.RUNNING,
        row_count=len(table.rows),
        sheet_name=table.sheet_name,
        sheet_names=table.sheet_names,
        columns=[
            {"header": header, "sample": sample[:MAX_REPORTED_VALUE_LENGTH]}
            for header, sample in samples.items()
        ],
        column_mapping=upload.headers_by_field,
    )
