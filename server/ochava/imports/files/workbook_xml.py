"""Streams the cells of an XLSX part.

openpyxl takes four times as long, and the faster readers discard number formats, which are the
only place where many sheets state a currency.
"""

from collections.abc import Iterator
from typing import IO, NoReturn
from xml.parsers.expat import ParserCreate

CHUNK_BYTES = 64 * 1024
# A row, a cell and a shared string.
RECORD_TAGS = frozenset(("row", "c", "si"))
# A value and a run of text. A formula's source is in neither.
TEXT_TAGS = frozenset(("v", "t"))

# A tag without its prefix, its attributes and the parts of its text.
XmlRecord = tuple[str, dict[str, str], list[str]]


def reject_doctype(*_: object) -> NoReturn:
    """Without a document type, there are no entities to expand."""
    raise ValueError("An XLSX part must not declare a document type.")


def iterate_xml_records(file: IO[bytes]) -> Iterator[XmlRecord]:
    """Yield the elements of RECORD_TAGS in document order."""
    records: list[XmlRecord] = []

    def start_element(name: str, attributes: dict[str, str]) -> None:
        tag = name.rpartition(":")[2]
        if tag in RECORD_TAGS:
            records.append((tag, attributes, []))
        elif tag in TEXT_TAGS:
            parser.CharacterDataHandler = records[-1][2].append

    def end_element(_name: str) -> None:
        parser.CharacterDataHandler = None

    parser = ParserCreate()
    parser.StartDoctypeDeclHandler = reject_doctype
    parser.StartElementHandler = start_element
    parser.EndElementHandler = end_element
    while chunk := file.read(CHUNK_BYTES):
        parser.Parse(chunk)
        # The last record's text may continue in the next chunk.
        yield from records[:-1]
        del records[:-1]
    parser.Parse(b"", True)
    yield from records
