"""Reads CSV and TSV files."""

import csv
from collections.abc import Iterator
from io import StringIO

from charset_normalizer import from_bytes

from ochava.imports.files.limits import build_unreadable_file_error
from ochava.imports.files.rows import SourceRow, clean_cell

DELIMITERS = ",;\t|"


def decode_lines(content: bytes) -> list[str]:
    # The chaos threshold is off: columns of codes and symbols are not a sign of a wrong encoding.
    match = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"], threshold=1.0).best()
    if match is None or "\0" in (text := str(match)):
        raise build_unreadable_file_error()
    return StringIO(text, newline="").readlines()


def iterate_delimited_rows(lines: list[str], delimiter: str) -> Iterator[SourceRow]:
    """Yield the non-empty rows. A stray quote spoils its own line, not the ones after it."""
    row_number = line_index = 0
    while line_index < len(lines):
        first_index = line_index
        remaining_lines = (lines[index] for index in range(first_index, len(lines)))
        reader = csv.reader(
            remaining_lines, delimiter=delimiter, skipinitialspace=True, strict=True
        )
        try:
            for cells in reader:
                row_number += 1
                line_index = first_index + reader.line_num
                if any(cells) and any(cleaned_cells := [clean_cell(cell) for cell in cells]):
                    yield SourceRow(row_number, cleaned_cells)
        except csv.Error:
            row_number += 1
            yield SourceRow(row_number, [lines[line_index].strip()], has_unbalanced_quotes=True)
            line_index += 1
