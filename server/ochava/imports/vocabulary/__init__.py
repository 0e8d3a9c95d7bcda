"""The words by which other agencies' and portals' files name fields and values."""

import re
import tomllib
from functools import lru_cache
from importlib.resources import files

from ochava.core.text import fold_text


def load_vocabulary(file_name: str) -> dict[str, dict[str, list[str]]]:
    sections = tomllib.loads(files(__name__).joinpath(file_name).read_text(encoding="utf-8"))
    return {
        section: {key: re.findall(r"[^,\s][^,]*", terms) for key, terms in entries.items()}
        for section, entries in sections.items()
    }


HEADERS = load_vocabulary("headers.toml")
VALUES = load_vocabulary("values.toml")

VALUES_BY_TERM = {
    section: {term: value for value, terms in entries.items() for term in terms}
    for section, entries in VALUES.items()
}
TERM_PATTERNS = {
    section: re.compile(rf"\b({'|'.join(sorted(terms, key=len, reverse=True))})(?:e?s)?\b")
    for section, terms in VALUES_BY_TERM.items()
}


def normalize_words(text: str) -> str:
    return " ".join(re.findall(r"[a-z0-9]+", fold_text(text)))


@lru_cache(maxsize=1_024)
def find_values(section: str, text: str) -> tuple[str, ...]:
    """Return the distinct values of `section` that `text` mentions, in order of appearance."""
    terms = TERM_PATTERNS[section].findall(normalize_words(text))
    return tuple(dict.fromkeys(VALUES_BY_TERM[section][term] for term in terms))


@lru_cache(maxsize=1_024)
def find_exact_value(section: str, text: str) -> str | None:
    """Return the value that all of `text` names, so that "no disponible" is not "disponible"."""
    words = normalize_words(text)
    values = VALUES_BY_TERM[section]
    return values.get(words) or values.get(re.sub(r"(a|o a)$", "o", words))


@lru_cache(maxsize=256)
def find_closed_status(text: str) -> str | None:
    """Return the status that a heading or a header such as "Vendidas" names."""
    status = find_exact_value("status", normalize_words(text).removesuffix("s"))
    # Shorter terms, such as "no" and "0", are a status only in a cell of its column.
    is_closed = status in ("reserved", "sold", "rented", "withdrawn") and len(text) > 3
    return status if is_closed else None


def find_types(text: str) -> tuple[str, ...]:
    return find_values("type", text) or find_values("secondaryType", text)
