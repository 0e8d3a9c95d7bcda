import re
import unicodedata
from dataclasses import dataclass

INVISIBLE_PATTERN = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\ufeff]")
# The two ways in which a CSV file keeps a spreadsheet from reading a phone as a number.
PROTECTED_TEXT_PATTERN = re.compile(r"""="(.*)"|'([-+=@0-9].*)""")


@dataclass(frozen=True, slots=True)
class SourceRow:
    # The row number that a spreadsheet shows.
    number: int
    cells: list[str]
    has_unbalanced_quotes: bool = False


def clean_cell(text: str) -> str:
    if not text.isascii():
        text = unicodedata.normalize("NFC", text)
    if not text.isprintable():
        text = INVISIBLE_PATTERN.sub("", text).replace("\r\n", "\n").replace("\xa0", " ")
    text = text.strip()
    match = text.startswith(("=", "'")) and PROTECTED_TEXT_PATTERN.fullmatch(text)
    return (match[1] or match[2] or "") if match else text
