"""Splits a typed address into street, house number, cross street and place names."""

import re
from dataclasses import dataclass

from ochava.core.text import fold_text
from ochava.geocoding import vocabulary

TOKEN_PATTERN = re.compile(r"[0-9]{1,2}\.[0-9]{3}(?![0-9])|[^\W_]+(?:['`’][^\W_]+)?|,")
NOISE_PATTERN = re.compile(
    r"\(.*?\)|\bs/n\b|\bkm\.? ?[0-9][0-9.,]*|\b[a-z][0-9]{4}[a-z]{3}\b"
    r"|\b[0-9]{1,2}(?:°|er|[rdt]?o) piso\b(?= *(?:,|$|[0-9]{3}))"
)
# The end of a range: "oficinas 202-203".
RANGE_END_PATTERN = re.compile(r"(?<=[0-9]{3})-[0-9]{3}\b")
# "Honduras5540" and "Nº5540"
JOINED_NUMBER_PATTERN = re.compile(r"(?<=[a-z]{2})(?=[0-9]{2})")
CORNER_SIGN_PATTERN = re.compile(r" c/ ?| / ")
HOUSE_NUMBER_PATTERN = re.compile(r"([0-9]{1,6})[a-z]?")
MAX_TOKEN_COUNT = 30


@dataclass(frozen=True)
class Address:
    street: str
    number: int | None
    has_leading_zero: bool
    cross_street: str | None
    # The most specific first.
    place_names: tuple[str, ...]


def split_tokens(text: str) -> list[str]:
    text = NOISE_PATTERN.sub(" ", fold_text(text.replace("´", "'")))
    text = RANGE_END_PATTERN.sub("", text)
    text = CORNER_SIGN_PATTERN.sub(" esquina ", JOINED_NUMBER_PATTERN.sub(" ", text))
    return [token.replace(".", "") for token in TOKEN_PATTERN.findall(text)][:MAX_TOKEN_COUNT]


def starts_unit(tokens: list[str], index: int) -> bool:
    """A unit word is part of the name in "de la Torre" and "Avenida Casa Blanca"."""
    previous_token = tokens[index - 1] if index else "calle"
    is_in_name = previous_token in vocabulary.PARTICLES or previous_token in vocabulary.STREET_TYPES
    return tokens[index] in vocabulary.UNIT_WORDS and not is_in_name


def remove_leading_unit(tokens: list[str]) -> list[str]:
    """Drop a unit that precedes the house number: "Merced, piso 3 472" becomes "Merced 472"."""
    start = next((index for index in range(len(tokens)) if starts_unit(tokens, index)), None)
    if start is None or find_number_index(tokens) is not None:
        return tokens
    for index in range(len(tokens) - 1, start + 1, -1):
        # After a word, the number belongs to the unit: "lote 5 manzana 12".
        follows_unit_number = any(map(str.isdecimal, tokens[index - 1]))
        is_last = tokens[index + 1 : index + 2] in ([], [","])
        if tokens[index].isdecimal() and follows_unit_number and is_last:
            return tokens[:start] + tokens[index:]
    return tokens


def find_number_index(tokens: list[str]) -> int | None:
    """Skip numbers in the street's name and the unit: "Calle 12 1450", "9 de Julio 80 piso 3"."""
    indexes: list[int] = []
    has_name = False
    for index, token in enumerate(tokens):
        if has_name and (starts_unit(tokens, index) or (token == "," and indexes)):
            break
        is_date = tokens[index + 1 : index + 2] == ["de"]
        is_cross_street = tokens[index - 1] in ("y", *vocabulary.CORNER_WORDS)
        if has_name and HOUSE_NUMBER_PATTERN.fullmatch(token) and not (is_date or is_cross_street):
            indexes.append(index)
        has_name = has_name or token not in vocabulary.STREET_TYPES
    long_indexes = (index for index in indexes if len(tokens[index]) >= 3)
    return next(long_indexes, indexes[0] if indexes else None)


def split_at(tokens: list[str], separators: frozenset[str]) -> tuple[list[str], list[str]]:
    """Split at the first separator that is not the first token."""
    index = next((i for i, token in enumerate(tokens) if i and token in separators), len(tokens))
    return tokens[:index], tokens[index + 1 :]


def clean_place_name(words: list[str]) -> str:
    """Drop the floor, door or postcode before a place name: "4 b palermo"."""
    start = 0
    for index, word in enumerate(words):
        is_date = words[index + 1 : index + 2] == ["de"] and word.isdecimal()
        if word in vocabulary.UNIT_WORDS or (any(map(str.isdecimal, word)) and not is_date):
            start = index + 1
    name = " ".join(words[start:])
    if name not in vocabulary.PLACE_ALIASES:
        while start < len(words) and (
            len(words[start]) == 1 or words[start] in vocabulary.PLACE_PREFIXES
        ):
            start += 1
        name = " ".join(words[start:]).replace("'", " ")
    return vocabulary.PLACE_ALIASES.get(name, name)


def parse_address(text: str) -> Address:
    tokens = remove_leading_unit(split_tokens(text))
    number_index = find_number_index(tokens)
    number = None
    if number_index is None:
        street, rest = split_at(tokens, frozenset(","))
    else:
        street = [token for token in tokens[:number_index] if token != ","]
        rest = tokens[number_index + 1 :]
        number = int(re.sub(r"\D", "", tokens[number_index]))
        while len(street) > 1 and street[-1] in vocabulary.NUMBER_MARKERS:
            street.pop()
    street, cross_street = split_at(street, vocabulary.CORNER_WORDS)
    if "y" in street:
        street, _ = split_at(street, vocabulary.BETWEEN_WORDS)
    street = street[: next((i for i in range(len(street)) if starts_unit(street, i)), None)]
    parts = [words for part in " ".join(rest).split(",") if (words := part.split())]
    if parts and parts[0][0] in vocabulary.CORNER_WORDS:
        cross_street = parts.pop(0)[1:]
    elif parts and parts[0][0] in vocabulary.BETWEEN_WORDS and "y" in parts[0]:
        parts.pop(0)
    place_names = (clean_place_name(part) for part in parts)
    return Address(
        street=" ".join(street),
        number=number,
        has_leading_zero=number_index is not None and tokens[number_index].startswith("0"),
        cross_street=" ".join(cross_street) or None,
        place_names=tuple(
            name for name in place_names if name and name not in vocabulary.COUNTRY_NAMES
        ),
    )
