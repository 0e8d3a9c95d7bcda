"""Reads counts and areas. A label in the cell outranks the header: "2 dormitorios" is not rooms."""

import re
from decimal import Decimal
from functools import lru_cache

from ochava.core.amounts import parse_number
from ochava.core.text import fold_text
from ochava.imports.headers import HECTARE_WORDS, split_header
from ochava.imports.parsing.row import ParsingContext, Row
from ochava.imports.vocabulary import TERM_PATTERNS, VALUES_BY_TERM

COUNT_FIELDS = ("rooms", "bedroomCount", "bathroomCount")
AREA_FIELDS = ("coveredM2", "totalM2")
MAX_MEASURE_LENGTH = 60
SQUARE_METRES_PER_HECTARE = 10_000
NUMBERS_BY_WORD = {"un": "1", "uno": "1", "una": "1", "dos": "2", "tres": "3", "cuatro": "4"} | {
    "cinco": "5",
    "seis": "6",
}
STUDIO_PATTERN = re.compile(r"mono ?(amb(iente)?)?\.?|e?studio")
PART_SEPARATOR_PATTERN = re.compile(
    r"[|;·•\n/]|,(?!\d)|(?<!\d),| - | y |(?<=\dd) ?\+?(?=\db)"
    # Portals also run them together: "72 m2 tot. 3 amb. 2 dorm."
    r"|(?:(?<=\d m2 tot\.)|(?<=\d m2 cub\.)|"
    r"(?<=\d amb\.)|(?<=\d dorm\.)|(?<=\d bano)|(?<=\d banos)) (?=\d)"
)
MEASURE_PATTERN = re.compile(
    rf"(?P<prefix>[a-z. ]*?)[: ]*(?P<sign>-?)"
    rf"(?P<number>(?<!m)\d(?:[\d., ]*\d)?|\b(?:{'|'.join(NUMBERS_BY_WORD)})\b) ?"
    r"(?:(?P<unit>m ?2|mts? ?2|mtr?s|metros(?: cuadrados)?|m|sqm|has?|hectareas?)\b)?"
    r"(?P<suffix>[a-z. ]*)"
)
DIMENSIONS_PATTERN = re.compile(
    r"(\d+(?:[.,]\d\d?)?) ?m? ?[x×] ?(\d+(?:[.,]\d\d?)?) ?(?:m|mts)?\.?"
)
LABEL_FILLER_PATTERN = re.compile(r"\b(superficie|sup|area|del?|cantidad|aprox|completos?)\b|\.")

Measures = dict[str, Decimal]


def parse_measure(text: str, default_field: str | None) -> tuple[str, Decimal]:
    """Read one number with its label. Raise ValueError for a range or an unknown label."""
    if STUDIO_PATTERN.fullmatch(text):
        return "rooms", Decimal(1)
    if default_field == "totalM2" and (dimensions := DIMENSIONS_PATTERN.fullmatch(text)):
        return default_field, parse_number(dimensions[1]) * parse_number(dimensions[2])
    match = MEASURE_PATTERN.fullmatch(text) if len(text) <= MAX_MEASURE_LENGTH else None
    if match is None:
        raise ValueError(f"{text!r} is not a measure.")
    label = LABEL_FILLER_PATTERN.sub(" ", f"{match['prefix']} {match['suffix']}").strip()
    field = default_field
    if label:
        term = TERM_PATTERNS["measure"].fullmatch(label)
        field = VALUES_BY_TERM["measure"][term[1]] if term else None
    value = parse_number(NUMBERS_BY_WORD.get(match["number"], match["number"]))
    if field is None or (field in COUNT_FIELDS and (match["unit"] or value != int(value))):
        raise ValueError(f"{text!r} is not a count or an area.")
    if (match["unit"] or "").startswith("h"):
        value *= SQUARE_METRES_PER_HECTARE
    return field, -value if match["sign"] else value


def split_parts(text: str) -> list[str]:
    lines = "|".join(fold_text(line) for line in text.splitlines())
    return [part.strip() for part in PART_SEPARATOR_PATTERN.split(lines) if part.strip()]


@lru_cache(maxsize=4_096)
def parse_measure_cell(text: str, field: str) -> Measures | None:
    """Return None unless every part of the cell is understood and none repeats a field."""
    try:
        pairs = [parse_measure(part, field) for part in split_parts(text)]
    except ValueError:
        return None
    return dict(pairs) if len(dict(pairs)) == len(pairs) else None


def find_labelled_measures(text: str) -> Measures:
    """Pick the measures out of a list of features, leaving out any that it gives twice."""
    values: dict[str, set[Decimal]] = {}
    for part in split_parts(text):
        try:
            field, value = parse_measure(part, None)
        except ValueError:
            continue
        values.setdefault(field, set()).add(value)
    return {field: found.pop() for field, found in values.items() if len(found) == 1}


def read_measures(context: ParsingContext, row: Row) -> Measures:
    measures = find_labelled_measures(row.get("features")) if row.get("features") else {}
    own_column_measures: Measures = {}
    for field in (*COUNT_FIELDS, *AREA_FIELDS):
        if not (text := row.get(field)):
            continue
        is_in_hectares = HECTARE_WORDS.intersection(split_header(context.headers_by_field[field]))
        if is_in_hectares and text[-1].isdecimal() and "m" not in text.lower():
            text = f"{text} ha"
        cell_measures = parse_measure_cell(text, field)
        if cell_measures is None:
            row.warn_unreadable(field)
            continue
        measures |= cell_measures
        if field in cell_measures:
            own_column_measures[field] = cell_measures[field]
    return measures | own_column_measures
