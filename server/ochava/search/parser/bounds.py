"""Reads the comparator around a quantity: "hasta 650 mil", "3 ambientes o más"."""

from dataclasses import dataclass
from enum import Enum, auto

from ochava.search.parser import vocabulary
from ochava.search.parser.numbers import read_plain_number
from ochava.search.parser.tokens import TokenList


class Comparator(Enum):
    MINIMUM = auto()
    MAXIMUM = auto()


@dataclass(frozen=True)
class Bound:
    """A quantity's token range, widened to include its comparator."""

    comparator: Comparator | None
    start: int
    end: int


PREFIXES = {
    Comparator.MAXIMUM: vocabulary.MAXIMUM_PREFIXES,
    Comparator.MINIMUM: vocabulary.MINIMUM_PREFIXES,
}
SUFFIXES = {
    Comparator.MAXIMUM: vocabulary.MAXIMUM_SUFFIXES,
    Comparator.MINIMUM: vocabulary.MINIMUM_SUFFIXES,
}


def skip_prefix_link(tokens: TokenList, start: int) -> int:
    return start - 1 if tokens.get_word(start - 1) in vocabulary.PREFIX_LINKS else start


def starts_quantity(tokens: TokenList, index: int) -> bool:
    word = tokens.get_word(index)
    is_currency = word in vocabulary.CURRENCIES or word in vocabulary.LOCAL_CURRENCY_WORDS
    return is_currency or read_plain_number(tokens, index) is not None


def has_operand(tokens: TokenList, index: int) -> bool:
    """Tell whether a comparator belongs to what follows: "máximo 500 mil", "+ expensas"."""
    is_addition = tokens.get_word(index - 1) == "+" and (
        tokens.get_word(index) in vocabulary.AMENITY_WORDS
        or tokens.match_after(index, vocabulary.SURCHARGE_PHRASES) > 0
    )
    return is_addition or starts_quantity(tokens, index + (tokens.get_word(index) == "de"))


def read_bound(tokens: TokenList, start: int, end: int) -> Bound:
    for index in (start, skip_prefix_link(tokens, start)):
        # The longest phrase wins: "no más de" contains "más de".
        lengths = {key: tokens.match_before(index, phrases) for key, phrases in PREFIXES.items()}
        comparator = max(lengths, key=lambda key: lengths[key])
        if lengths[comparator]:
            return Bound(comparator, index - lengths[comparator], end)
    for comparator, phrases in SUFFIXES.items():
        length = tokens.match_after(end, phrases)
        if length and not has_operand(tokens, end + length):
            return Bound(comparator, start, end + length)
    return Bound(None, start, end)
