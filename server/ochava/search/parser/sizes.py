"""Rules for a number with a unit: rooms, bedrooms, bathrooms and area."""

from dataclasses import dataclass
from decimal import Decimal

from ochava.search.parser import vocabulary
from ochava.search.parser.bounds import Bound, Comparator, read_bound
from ochava.search.parser.numbers import read_plain_number, read_thousands
from ochava.search.parser.result import UNSUPPORTED_GROUP, ParsedQuery
from ochava.search.parser.tokens import TokenList

MAX_ROOM_COUNT = 30
MIN_AREA_M2 = 10


@dataclass(frozen=True)
class Size:
    value: Decimal
    bound: Bound
    unit_index: int


def read_size(tokens: TokenList, index: int) -> Size | None:
    """Read "3", "3+" or "2 o 3" and the position of its unit. A range gives its lower end."""
    number = read_thousands(tokens, index)
    if number is None:
        return None
    start, unit_index = index, number.end
    if tokens.match_after(unit_index, [("o", "mas")]):
        unit_index += 2
    elif tokens.get_word(unit_index) == "+":
        unit_index += 1
    elif tokens.get_word(unit_index) in vocabulary.RANGE_LINKS:
        upper = read_plain_number(tokens, unit_index + 1)
        if upper and upper.value > number.value:
            unit_index = upper.end
            start -= tokens.get_word(index - 1) in vocabulary.RANGE_OPENERS
    unit = tokens.get_word(unit_index)
    if unit not in vocabulary.COUNT_UNITS and unit not in vocabulary.AREA_UNITS:
        return None
    end = unit_index + 1
    while tokens.get_word(end) in vocabulary.AREA_QUALIFIERS:
        end += 1
    return Size(number.value, read_bound(tokens, start, end), unit_index)


def is_count(tokens: TokenList, index: int, size: Size) -> bool:
    # "piso 4 B" and "4° D" are doors.
    is_door = len(tokens.get_word(size.unit_index)) == 1 and (
        tokens.get_word(index - 1) == "piso" or "°" in tokens.get_source(index, size.unit_index + 1)
    )
    return 1 <= size.value <= MAX_ROOM_COUNT and not is_door


def is_millions(tokens: TokenList, index: int, size: Size) -> bool:
    """Tell whether the "m" of "120 m" multiplies a price."""
    neighbours = {tokens.get_word(index - 1), tokens.get_word(size.unit_index + 1)}
    return tokens.get_word(size.unit_index) == "m" and (
        tokens.get_source(size.unit_index, size.unit_index + 1) == "M"
        or size.bound.comparator is Comparator.MAXIMUM
        or size.value < MIN_AREA_M2
        or not neighbours.isdisjoint({*vocabulary.CURRENCIES, *vocabulary.LOCAL_CURRENCY_WORDS})
    )


def is_length(tokens: TokenList, size: Size) -> bool:
    """Tell whether metres are a distance or a frontage: "a 200 metros del subte"."""
    is_square = tokens.get_word(size.unit_index).endswith("2")
    return not is_square and (
        tokens.get_word(size.bound.start - 1) == "a"
        or tokens.match_after(size.bound.end, vocabulary.LENGTH_PHRASES) > 0
    )


def store_size(tokens: TokenList, parsed: ParsedQuery, field: str, size: Size) -> None:
    if size.bound.comparator is Comparator.MAXIMUM or getattr(parsed, field) is not None:
        tokens.consume(size.bound.start, size.bound.end, UNSUPPORTED_GROUP)
        return
    setattr(parsed, field, float(size.value) if field == "min_covered_m2" else int(size.value))
    tokens.consume(size.bound.start, size.bound.end, field)


def parse_sizes(tokens: TokenList, parsed: ParsedQuery) -> None:
    for index in range(len(tokens)):
        size = read_size(tokens, index)
        if size is None:
            continue
        unit = tokens.get_word(size.unit_index)
        if unit in vocabulary.COUNT_UNITS and is_count(tokens, index, size):
            store_size(tokens, parsed, vocabulary.COUNT_UNITS[unit], size)
        elif unit in vocabulary.AREA_UNITS and is_length(tokens, size):
            tokens.consume(size.bound.start, size.bound.end, UNSUPPORTED_GROUP)
        elif unit in vocabulary.AREA_UNITS and not is_millions(tokens, index, size):
            store_size(tokens, parsed, "min_covered_m2", size)
