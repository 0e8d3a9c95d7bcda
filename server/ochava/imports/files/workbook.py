"""Reads XLSX files, giving each cell the text that the parsers of CSV cells understand."""

import re
import zlib
from collections.abc import Iterator
from contextlib import closing, contextmanager
from decimal import Decimal
from functools import lru_cache
from io import BytesIO
from typing import Any
from zipfile import BadZipFile, ZipFile

from openpyxl import load_workbook

from ochava.core.amounts import CURRENCIES_BY_MARKER
from ochava.core.errors import TooLargeError
from ochava.core.text import fold_text
from ochava.imports.files.limits import (
    MAX_COLUMN_COUNT,
    MAX_UNPACKED_BYTES,
    build_unreadable_file_error,
)
from ochava.imports.files.rows import SourceRow, clean_cell

ZIP_SIGNATURE = b"PK\x03\x04"
# openpyxl has no error type of its own for a damaged workbook.
WORKBOOK_ERRORS = (
    BadZipFile,
    EOFError,
    LookupError,
    OSError,
    RuntimeError,
    SyntaxError,
    TypeError,
    ValueError,
    zlib.error,
)


@contextmanager
def open_sheets(content: bytes) -> Iterator[dict[str, Any]]:
    """Yield the visible sheets by name."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            unpacked_bytes = sum(entry.file_size for entry in archive.infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise TooLargeError(
                code="import_workbook_too_large",
                message=f"The workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes.",
            )
        with closing(load_workbook(BytesIO(content), read_only=True, data_only=True)) as workbook:
            sheets = workbook.worksheets
            yield {sheet.title: sheet for sheet in sheets if sheet.sheet_state == "visible"}
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_file_error() from error


@lru_cache(maxsize=256)
def find_format_unit(number_format: str) -> str:
    """Return the currency or unit that a number format displays, such as `[$USD] #,##0`."""
    positive_format = number_format.split(";")[0]
    # [$USD-409] shows USD, [$$-409] shows $ and [$-409] only names a locale.
    literal = re.sub(r"\[\$([^\]-]*)[^\]]*\]|\[[^\]]*\]", r" \1 ", positive_format)
    literal = re.sub(r'[_*].|["\\]', "", literal)
    words = re.findall(r"[^\s#0?.,()-]+", fold_text(literal))
    return " ".join(word for word in words if word in {*CURRENCIES_BY_MARKER, "$", "€", "ha"})


def format_number(value: float) -> str:
    text = f"{Decimal(f'{value:.15g}'):f}"
    # A fourth decimal keeps 3.125 from being read as 3125.
    return f"{text}0" if re.search(r"\.\d{3}$", text) else text


def format_cell(cell: Any) -> str:
    value = cell.value
    if value is None:
        return ""
    if type(value) in (int, float):
        return f"{format_number(value)} {find_format_unit(cell.number_format)}".strip()
    # Excel writes a carriage return as this escape, which openpyxl leaves in the text.
    return clean_cell(str(value).replace("_x000D_", ""))


def iterate_sheet_rows(sheet: Any) -> Iterator[SourceRow]:
    # Some programs declare a smaller range than the one that they fill.
    sheet.reset_dimensions()
    for number, row in enumerate(sheet.iter_rows(), start=1):
        cells = [format_cell(cell) for cell in row[: MAX_COLUMN_COUNT + 1]]
        if any(cells):
            yield SourceRow(number, cells)
