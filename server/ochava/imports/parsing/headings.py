"""Reads what a sheet's name, a title or a section heading says about the rows under it."""

import re
from collections import Counter

from ochava.imports.vocabulary import (
    TERM_PATTERNS,
    find_closed_status,
    find_types,
    find_values,
    normalize_words,
)

MAX_HEADING_LENGTH = 200
SEGMENT_SEPARATOR_PATTERN = re.compile(r" [-–—] |[:|(]")
AVAILABILITY_PATTERN = re.compile(r"\b(?:disponibles|activ[ao]s|available)\b")
FILLER_PATTERN = re.compile(
    r"\b(?:propiedades|inmuebles|clientes|cartera|listado|lista|stock|permanentes?"
    r"|anual(?:es)?|properties|listings|clients|de|en|a|la|para|for|\d{4})\b"
)


def parse_heading_segment(text: str) -> dict[str, str]:
    words = FILLER_PATTERN.sub("", normalize_words(text)).strip()
    if status := find_closed_status(words):
        return {"status": status}
    if AVAILABILITY_PATTERN.search(words):
        return {"status": "available"} | parse_heading_segment(AVAILABILITY_PATTERN.sub("", words))
    remainder = words
    for section in ("operation", "type", "secondaryType", "role"):
        remainder = TERM_PATTERNS[section].sub("", remainder)
    # Any other word may make it a name or an address: "Villa Crespo", "Gómez Negocios".
    if remainder.strip():
        return {}
    values = {
        "operation": find_values("operation", words),
        "type": find_types(words),
        "roles": find_values("role", words),
    }
    return {field: found[0] for field, found in values.items() if len(found) == 1}


def parse_heading(*texts: str) -> dict[str, str]:
    """Return the values that `texts` state, by field. "Ventas | Alquileres" states none."""
    pairs = {
        pair
        for text in texts
        for segment in SEGMENT_SEPARATOR_PATTERN.split(text[:MAX_HEADING_LENGTH])
        for pair in parse_heading_segment(segment).items()
    }
    value_counts = Counter(field for field, _ in pairs)
    return {field: value for field, value in pairs if value_counts[field] == 1}


def apply_section_heading(heading_values: dict[str, str], text: str) -> dict[str, str]:
    """Return the values that hold after the section heading `text`."""
    values = parse_heading(text)
    if "operation" in values:
        return values
    # A type's section ends at the next heading; an operation's or a status's has subsections.
    return {field: value for field, value in heading_values.items() if field != "type"} | values
