"""Writes an agency's records as one workbook, a sheet per table."""

import json
import re
from datetime import datetime
from enum import StrEnum
from io import BytesIO
from typing import Any

from openpyxl import Workbook
from openpyxl.cell import WriteOnlyCell
from openpyxl.styles import Font
from openpyxl.utils import get_column_letter
from sqlalchemy import Table

from ochava.core.context import AgencyContext
from ochava.exports.labels import get_label
from ochava.exports.tables import list_exported_tables, select_exported_rows

COLUMN_WIDTH = 20
MAX_SHEET_TITLE_LENGTH = 31
# JSON lists whose items are enum values.
ENUM_LIST_COLUMNS = ("roles", "types")
ILLEGAL_XML_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def convert_value(context: AgencyContext, language: str, name: str, value: Any) -> Any:
    if isinstance(value, StrEnum):
        return get_label("values", value.value, language)
    if isinstance(value, datetime):
        return value.astimezone(context.time_zone).replace(tzinfo=None, microsecond=0)
    if name in ENUM_LIST_COLUMNS and value:
        return "; ".join(get_label("values", item, language) for item in value)
    if isinstance(value, list) and all(isinstance(item, str) for item in value):
        return "; ".join(value) or None
    if isinstance(value, list | dict):
        return json.dumps(value, ensure_ascii=False)
    return value


def build_cell(sheet: Any, value: Any) -> Any:
    if not isinstance(value, str):
        return value
    text = ILLEGAL_XML_PATTERN.sub("", value)
    if not text.startswith(("=", "#")):
        return text
    # openpyxl would store these as a formula or an error value.
    cell = WriteOnlyCell(sheet, text)
    cell.data_type = "s"
    return cell


def write_sheet(context: AgencyContext, workbook: Any, table: Table, language: str) -> None:
    sheet = workbook.create_sheet(
        get_label("tables", table.name, language)[:MAX_SHEET_TITLE_LENGTH]
    )
    result = context.session.connection().execute(select_exported_rows(table, context.agency_id))
    names = list(result.keys())
    sheet.freeze_panes = "A2"
    header_cells = [WriteOnlyCell(sheet, get_label("columns", name, language)) for name in names]
    for number, cell in enumerate(header_cells, start=1):
        cell.font = Font(bold=True)
        sheet.column_dimensions[get_column_letter(number)].width = COLUMN_WIDTH
    sheet.append(header_cells)
    for row in result:
        values = (convert_value(context, language, *pair) for pair in zip(names, row, strict=True))
        sheet.append([build_cell(sheet, value) for value in values])


def build_export(context: AgencyContext, language: str) -> bytes:
    workbook = Workbook(write_only=True)
    for table in list_exported_tables():
        write_sheet(context, workbook, table, language)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()
