"""Reads the sheets of an XLSX file as rows of text."""

import posixpath
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO
from xml.etree.ElementTree import Element
from xml.parsers.expat import ExpatError
from zipfile import BadZipFile, ZipFile

from defusedxml.ElementTree import fromstring
from openpyxl.styles.numbers import BUILTIN_FORMATS
from openpyxl.utils import column_index_from_string
from openpyxl.utils.datetime import MAC_EPOCH, WINDOWS_EPOCH

from ochava.core.errors import TooLargeError
from ochava.imports.files.limits import (
    MAX_COLUMN_COUNT,
    MAX_UNPACKED_BYTES,
    build_unreadable_file_error,
)
from ochava.imports.files.number_formats import (
    NumberFormat,
    format_numeric_cell,
    parse_number_format,
)
from ochava.imports.files.rows import SourceRow, clean_cell
from ochava.imports.files.workbook_xml import iterate_xml_records

ZIP_SIGNATURE = b"PK\x03\x04"
GENERAL_FORMAT = NumberFormat()
# What a damaged archive, damaged XML or a missing part raises.
WORKBOOK_ERRORS = (
    *(BadZipFile, EOFError, OSError, RuntimeError, zlib.error),
    *(ExpatError, SyntaxError, LookupError, OverflowError, ValueError),
)


def clean_string(text: str) -> str:
    # Excel writes a carriage return as this escape.
    return clean_cell(text.replace("_x000D_", ""))


class WorkbookReader:
    def __init__(self, archive: ZipFile) -> None:
        self._archive = archive
        (path,) = self._find_related_paths("", "officeDocument").values()
        root = self._parse_part(path)
        sheet_paths = self._find_related_paths(path, "worksheet")
        self._paths_by_sheet_name = {
            sheet.attrib["name"]: sheet_paths[value]
            for sheet in root.iterfind("{*}sheets/{*}sheet")
            for name, value in sheet.items()
            if name.endswith("}id")
            and value in sheet_paths
            and sheet.get("state", "visible") == "visible"
        }
        date_systems = [item.get("date1904") for item in root.iterfind("{*}workbookPr")]
        self._epoch = MAC_EPOCH if date_systems in (["1"], ["true"]) else WINDOWS_EPOCH
        self._shared_strings: list[str] = []
        for strings_path in self._find_related_paths(path, "sharedStrings").values():
            with archive.open(strings_path) as file:
                records = iterate_xml_records(file)
                self._shared_strings = [clean_string("".join(parts)) for *_, parts in records]
        self._formats_by_style: dict[str, NumberFormat] = {}
        for styles_path in self._find_related_paths(path, "styles").values():
            self._formats_by_style = self._read_number_formats(styles_path)

    @property
    def sheet_names(self) -> list[str]:
        """The visible sheets."""
        return list(self._paths_by_sheet_name)

    def iterate_rows(self, sheet_name: str) -> Iterator[SourceRow]:
        """Yield the non-empty rows."""
        row_number = column_number = 0
        cells: list[str] = []
        with self._archive.open(self._paths_by_sheet_name[sheet_name]) as file:
            for tag, attributes, parts in iterate_xml_records(file):
                # A row or a cell without a reference follows the previous one.
                reference = attributes.get("r")
                if tag == "row":
                    if cells:
                        yield SourceRow(row_number, cells)
                    row_number = int(reference) if reference else row_number + 1
                    column_number, cells = 0, []
                    continue
                letters = reference and reference.rstrip("0123456789")
                column_number = column_index_from_string(letters) if letters else column_number + 1
                is_kept = parts and column_number <= MAX_COLUMN_COUNT + 1
                if is_kept and (text := self._format_cell(attributes, "".join(parts))):
                    cells += [""] * (column_number - len(cells))
                    cells[column_number - 1] = text
        if cells:
            yield SourceRow(row_number, cells)

    def _format_cell(self, attributes: dict[str, str], text: str) -> str:
        match attributes.get("t", "n"):
            case "s":
                return self._shared_strings[int(text)]
            case "n":
                number_format = self._formats_by_style.get(attributes.get("s", "0"), GENERAL_FORMAT)
                return format_numeric_cell(text, number_format, self._epoch)
            case "b":
                return str(text in ("1", "true"))
            case _:
                return clean_string(text)

    def _parse_part(self, path: str) -> Element:
        root: Element = fromstring(self._archive.read(path))
        return root

    def _find_related_paths(self, path: str, kind: str) -> dict[str, str]:
        """Return the parts of one `kind` that the part at `path` refers to, by reference id."""
        directory, name = posixpath.split(path)
        relationships = self._parse_part(posixpath.join(directory, "_rels", f"{name}.rels"))
        paths = {
            item.attrib["Id"]: posixpath.normpath(
                posixpath.join(directory, item.attrib["Target"])
            ).lstrip("/")
            for item in relationships
            if item.attrib["Type"].endswith(f"/{kind}")
        }
        # Some programs refer to a table of strings that they do not write.
        part_paths = set(self._archive.namelist())
        return {key: value for key, value in paths.items() if value in part_paths}

    def _read_number_formats(self, path: str) -> dict[str, NumberFormat]:
        root = self._parse_part(path)
        codes = BUILTIN_FORMATS | {
            int(item.attrib["numFmtId"]): item.get("formatCode", "")[:255]
            for item in root.iterfind("{*}numFmts/{*}numFmt")
        }
        formats = {key: parse_number_format(code) for key, code in codes.items()}
        return {
            str(index): formats.get(int(style.get("numFmtId", 0)), GENERAL_FORMAT)
            for index, style in enumerate(root.iterfind("{*}cellXfs/{*}xf"))
        }


@contextmanager
def open_workbook(content: bytes) -> Iterator[WorkbookReader]:
    try:
        with ZipFile(BytesIO(content)) as archive:
            if sum(entry.file_size for entry in archive.infolist()) > MAX_UNPACKED_BYTES:
                raise TooLargeError(
                    code="import_workbook_too_large",
                    message=f"The workbook unpacks to more than {MAX_UNPACKED_BYTES} bytes.",
                )
            yield WorkbookReader(archive)
    except WORKBOOK_ERRORS as error:
        raise build_unreadable_file_error() from error
