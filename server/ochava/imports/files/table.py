"""Finds the table in a file: its sheet or delimiter, its header and its rows."""

import re
from collections import Counter
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field, replace
from itertools import islice, zip_longest

from openpyxl.utils import get_column_letter

from ochava.core.body_limit import MAX_FILE_BYTES
from ochava.core.errors import FieldError, TooLargeError
from ochava.core.text import fold_text
from ochava.imports.files.delimited import DELIMITERS, decode_lines, iterate_delimited_rows
from ochava.imports.files.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_ROW_COUNT,
    build_unreadable_file_error,
    validate_column_count,
    validate_row_count,
)
from ochava.imports.files.rows import SourceRow
from ochava.imports.files.workbook import ZIP_SIGNATURE, open_workbook

# Old Excel files, PDF, and the HTML and JSON that some portals save under the name of a sheet.
OTHER_FORMAT_PATTERN = re.compile(rb"\xd0\xcf\x11\xe0|%PDF|(\xef\xbb\xbf)?\s*(<|\{|\[\s*\{)")
NUMBER_PATTERN = re.compile(r"\d[\d.,-]{3}")
NAME_PATTERN = re.compile(r"[^\W\d]|[$₲]")
MAX_HEADER_LENGTH = 200

HeaderPredicate = Callable[[str], bool]


@dataclass(frozen=True)
class Table:
    # Distinct and not empty.
    headers: list[str]
    rows: list[SourceRow]
    # For delimited text, the number of cells of a row whose columns are not shifted.
    cell_count: int | None = None
    # The cells above the header.
    titles: list[str] = field(default_factory=list)
    sheet_name: str | None = None
    sheet_names: list[str] = field(default_factory=list)


def count_filled_cells(cells: list[str]) -> int:
    return len(cells) - cells.count("")


def score_header(row: SourceRow, is_known_header: HeaderPredicate) -> tuple[int, int]:
    """Rank a row as the header. One known word alone may be a title or a value."""
    cells = {cell for cell in row.cells[:500] if 0 < len(cell) <= MAX_HEADER_LENGTH}
    known_count = sum(map(is_known_header, cells))
    number_count = sum(bool(NUMBER_PATTERN.search(cell)) for cell in cells)
    return (known_count if known_count > max(1, number_count * 2) else 0), len(cells)


def score_rows(rows: Iterable[SourceRow], is_known_header: HeaderPredicate) -> tuple[int, int]:
    first_rows = islice(rows, HEADER_SEARCH_ROW_COUNT)
    return max((score_header(row, is_known_header) for row in first_rows), default=(0, 0))


def find_header_row(rows: list[SourceRow], is_known_header: HeaderPredicate) -> SourceRow:
    """Return the header, or an empty row just above the data of a file that has none."""
    first_rows = rows[:HEADER_SEARCH_ROW_COUNT]
    best_row = max(first_rows, key=lambda row: score_header(row, is_known_header)[0])
    if score_header(best_row, is_known_header)[0]:
        return best_row
    width = max(count_filled_cells(row.cells) for row in first_rows)
    first_row = next(row for row in first_rows if count_filled_cells(row.cells) * 2 > width)
    if any(NUMBER_PATTERN.search(cell) for cell in first_row.cells):
        return SourceRow(first_row.number - 1, [""] * len(first_row.cells))
    return first_row


def join_header_rows(
    upper_cells: list[str], lower_cells: list[str], is_known_header: HeaderPredicate
) -> list[str] | None:
    """Join "Precio" with the "USD" and "$" under it. Return None if the lower row is data."""
    cells = []
    group = ""
    for upper, lower in zip_longest(upper_cells, lower_cells, fillvalue=""):
        # Only the first of several merged cells has the text.
        group = upper or group
        cell = f"{group} {lower}"[:MAX_HEADER_LENGTH] if lower else upper
        if lower and not (group and NAME_PATTERN.search(lower) and is_known_header(cell)):
            return None
        cells.append(cell)
    return cells


def name_columns(cells: list[str]) -> list[str]:
    headers: list[str] = []
    for number, cell in enumerate(cells, start=1):
        name = " ".join(cell.split())[:MAX_HEADER_LENGTH] or f"({get_column_letter(number)})"
        header, repeat_count = name, 1
        while header in headers:
            repeat_count += 1
            header = f"{name} ({repeat_count})"
        headers.append(header)
    return headers


def measure_width(cells: list[str]) -> int:
    return next((index for index in range(len(cells), 0, -1) if cells[index - 1]), 0)


def build_table(
    source_rows: Iterator[SourceRow], is_known_header: HeaderPredicate, *, is_delimited: bool
) -> Table:
    empty_error = FieldError("file", code="import_empty_file", message="The file has no data rows.")
    all_rows = list(islice(source_rows, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1))
    if not all_rows:
        raise empty_error
    header_row = find_header_row(all_rows, is_known_header)
    rows = [row for row in all_rows if row.number > header_row.number]
    validate_row_count(len(rows))
    # A printed report repeats its header on every page.
    rows = [row for row in rows if row.cells != header_row.cells]
    if rows and (cells := join_header_rows(header_row.cells, rows[0].cells, is_known_header)):
        header_row, rows = replace(header_row, cells=cells), rows[1:]
    if not rows:
        raise empty_error

    width = max(measure_width(row.cells) for row in [header_row, *rows])
    cell_count = None
    if is_delimited:
        width = min(width, len(header_row.cells))
        cell_count = Counter(len(row.cells) for row in [header_row, *rows]).most_common(1)[0][0]
    validate_column_count(width)
    title_rows = all_rows[:HEADER_SEARCH_ROW_COUNT]
    titles = [cell for row in title_rows if row.number < header_row.number for cell in row.cells]
    headers = name_columns((header_row.cells + [""] * width)[:width])
    return Table(headers, rows, cell_count, list(filter(None, titles)))


def read_delimited_table(content: bytes, is_known_header: HeaderPredicate) -> Table:
    lines = decode_lines(content)
    delimiter = max(
        DELIMITERS,
        key=lambda item: score_rows(iterate_delimited_rows(lines[:200], item), is_known_header),
    )
    rows = iterate_delimited_rows(lines, delimiter)
    return build_table(rows, is_known_header, is_delimited=True)


def read_workbook_table(
    content: bytes,
    is_known_header: HeaderPredicate,
    sheet_name: str | None,
    preferred_sheet_names: tuple[str, ...],
) -> Table:
    with open_workbook(content) as workbook:
        scores = {
            name: score_rows(workbook.iterate_rows(name), is_known_header)
            for name in workbook.sheet_names
        }
        if sheet_name is None:
            sheet_name = max(
                scores, key=lambda name: (fold_text(name) in preferred_sheet_names, scores[name][0])
            )
        elif sheet_name not in scores:
            raise FieldError(
                "options.sheetName", code="invalid", message=f"There is no sheet {sheet_name!r}."
            )
        rows = workbook.iterate_rows(sheet_name)
        table = build_table(rows, is_known_header, is_delimited=False)
    sheet_names = [name for name, (_, width) in scores.items() if width > 1 or name == sheet_name]
    return replace(table, sheet_name=sheet_name, sheet_names=sheet_names)


def read_table(
    content: bytes,
    is_known_header: HeaderPredicate,
    *,
    sheet_name: str | None,
    preferred_sheet_names: tuple[str, ...],
) -> Table:
    if len(content) > MAX_FILE_BYTES:
        raise TooLargeError(
            code="request_too_large", message=f"The file exceeds {MAX_FILE_BYTES} bytes."
        )
    if content.startswith(ZIP_SIGNATURE):
        return read_workbook_table(content, is_known_header, sheet_name, preferred_sheet_names)
    if OTHER_FORMAT_PATTERN.match(content):
        raise build_unreadable_file_error()
    return read_delimited_table(content, is_known_header)
