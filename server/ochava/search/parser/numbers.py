"""Reads one number, in digits or words, with its multipliers: "un millón y medio", "650 lucas"."""

from dataclasses import dataclass
from decimal import Decimal

from ochava.core.amounts import parse_number
from ochava.search.parser.tokens import TokenList
from ochava.search.parser.vocabulary import MULTIPLIERS, NUMBER_WORDS

THOUSAND = 1_000
MILLION = 1_000_000


@dataclass(frozen=True)
class Number:
    value: Decimal
    end: int
    multiplier: int = 1


def read_number_words(tokens: TokenList, index: int) -> Number | None:
    """Read hundreds, tens and units: "ciento treinta y cinco"."""
    value = NUMBER_WORDS.get(tokens.get_word(index))
    if value is None:
        return None
    is_hundreds = value >= 100
    is_tens = 30 <= value < 100 and tokens.get_word(index + 1) == "y"
    if is_hundreds or is_tens:
        rest = read_number_words(tokens, index + (1 if is_hundreds else 2))
        if rest and 1 <= rest.value < (100 if is_hundreds else 10):
            return Number(value + rest.value, rest.end)
    return Number(value, index + 1)


def read_plain_number(tokens: TokenList, index: int) -> Number | None:
    word = tokens.get_word(index)
    if not (word.isascii() and word[:1].isdigit()):
        return read_number_words(tokens, index)
    try:
        return Number(parse_number(word), index + 1)
    except ValueError:
        return None


def read_thousands(tokens: TokenList, index: int) -> Number | None:
    """Read a number below a million: "120 mil", "mil quinientos"."""
    is_bare_thousand = tokens.get_word(index) == "mil"
    number = Number(Decimal(1), index) if is_bare_thousand else read_plain_number(tokens, index)
    if number is None or MULTIPLIERS.get(tokens.get_word(number.end)) != THOUSAND:
        return number
    value, end = number.value * THOUSAND, number.end + 1
    rest = read_number_words(tokens, end)
    if rest and rest.value >= 100:
        value, end = value + rest.value, rest.end
    return Number(value, end, THOUSAND)


def read_scaled_number(tokens: TokenList, index: int) -> Number | None:
    number = read_thousands(tokens, index)
    if number is None and tokens.get_word(index) in ("millon", "palo"):
        number = Number(Decimal(1), index)
    if number is None or MULTIPLIERS.get(tokens.get_word(number.end)) != MILLION:
        return number
    value, end = number.value * MILLION, number.end + 1
    if tokens.match_after(end, [("y", "medio")]):
        return Number(value + MILLION // 2, end + 2, MILLION)
    # "un palo ochocientos" and "1 millón 800 mil" are the same amount.
    rest = read_thousands(tokens, end)
    if rest and (rest.multiplier == THOUSAND or 100 <= rest.value < THOUSAND):
        rest_value = rest.value * THOUSAND / rest.multiplier
        if rest_value < MILLION:
            return Number(value + rest_value, rest.end, MILLION)
    return Number(value, end, MILLION)
