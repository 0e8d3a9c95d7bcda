from ochava.core.errors import FieldError, TooLargeError

MAX_ROW_COUNT = 20_000
MAX_COLUMN_COUNT = 300
MAX_UNPACKED_BYTES = 80 * 1024 * 1024
# The header is looked for in this many non-empty rows.
HEADER_SEARCH_ROW_COUNT = 30


def validate_row_count(row_count: int) -> None:
    if row_count > MAX_ROW_COUNT:
        raise TooLargeError(
            code="import_too_many_rows", message=f"The file has more than {MAX_ROW_COUNT} rows."
        )


def validate_column_count(column_count: int) -> None:
    if column_count > MAX_COLUMN_COUNT:
        raise TooLargeError(
            code="import_too_many_columns",
            message=f"The file has more than {MAX_COLUMN_COUNT} columns.",
        )


def build_unreadable_file_error() -> FieldError:
    return FieldError(
        "file", code="import_unreadable_file", message="The file is not a CSV, TSV or XLSX file."
    )
