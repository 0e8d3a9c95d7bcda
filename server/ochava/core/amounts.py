"""Reads amounts as people type them. The app's parser shares test-vectors/amounts.json."""

import re
from dataclasses import dataclass
from decimal import Decimal
from functools import lru_cache

from ochava.core.money import Currency
from ochava.core.text import fold_text

CURRENCIES_BY_MARKER = {
    marker: currency
    for currency, markers in {
        Currency.USD: ("usd", "u$s", "us$", "u$d", "u$", "uss", "dolares", "dolar", "dls")
        + ("us", "usd$", "$usd", "$us", "u$$", "dol", "dollars", "americanos", "americano"),
        Currency.ARS: ("ars", "ar$", "ars$", "$ar", "argentinos", "argentino"),
        Currency.UYU: ("uyu", "$u", "uy$", "$uy", "uyu$", "uruguayos", "uruguayo"),
        Currency.CLP: ("clp", "cl$", "clp$", "chilenos", "chileno"),
        Currency.PYG: ("pyg", "gs", "₲", "guaranies", "guarani", "gs$", "g$"),
        Currency.CLF: ("clf", "uf", "uf$", "fomento"),
        Currency.UYI: ("uyi", "ui", "indexadas", "indexada"),
    }.items()
    for marker in markers
}
LOCAL_CURRENCY_MARKERS = ("$", "pesos", "peso")
FILLER_WORDS = {"", "de", "unidad", "unidades"}
MULTIPLIERS = {
    **dict.fromkeys(("k", "mil", "luca", "lucas"), 1_000),
    **dict.fromkeys(("m", "mm", "millon", "millones", "palo", "palos"), 1_000_000),
}
NO_PRICE_TEXTS = {"", "-", "n/a", "na", "s/d", "consultar", "a consultar", "consultar precio"}

AMOUNT_PATTERN = re.compile(r"(?P<prefix>\D*?)(?P<number>[0-9](?:[0-9., ]*[0-9])?)(?P<suffix>\D*)")
GROUPED_INTEGER_PATTERN = re.compile(r"[1-9][0-9]{0,2}([., ])[0-9]{3}(?:\1[0-9]{3})*")
DECIMAL_PATTERN = re.compile(r"(?P<integer>.+)(?P<separator>[.,])(?P<fraction>[0-9]+)")


@dataclass(frozen=True)
class ParsedAmount:
    amount: Decimal
    currency: Currency | None


def parse_number(text: str) -> Decimal:
    """Read digits with thousands and decimal separators. Raise ValueError if they are malformed."""
    if text.isdecimal() or GROUPED_INTEGER_PATTERN.fullmatch(text):
        return Decimal(re.sub(r"[., ]", "", text))
    match = DECIMAL_PATTERN.fullmatch(text)
    if match and match["separator"] not in match["integer"]:
        integer = match["integer"]
        if integer.isdecimal() or GROUPED_INTEGER_PATTERN.fullmatch(integer):
            return Decimal(f"{re.sub(r'[., ]', '', integer)}.{match['fraction']}")
    raise ValueError(f"{text!r} is not a number.")


@lru_cache(maxsize=256)
def parse_currency(text: str, local_currency: Currency) -> Currency | None:
    """Return None for a text without words. Raise ValueError unless it names one currency."""
    # U.F. and U.I. are one word each.
    joined = re.sub(r"\bu[. ]+([fi])\b", r"u\1", fold_text(text))
    markers = set(re.split(r"[-.() ]", joined)) - FILLER_WORDS
    foreign_markers = markers.difference(LOCAL_CURRENCY_MARKERS)
    currencies = {CURRENCIES_BY_MARKER.get(marker) for marker in foreign_markers}
    if None in currencies or len(currencies) > 1:
        raise ValueError(f"{text!r} is an unknown or ambiguous currency.")
    if currencies:
        return currencies.pop()
    return local_currency if markers else None


def parse_amount(text: str, local_currency: Currency) -> ParsedAmount | None:
    """Return None for a text that means "no price". Raise ValueError for an unreadable one."""
    folded = fold_text(text)
    if folded in NO_PRICE_TEXTS:
        return None
    match = AMOUNT_PATTERN.fullmatch(folded)
    if match is None:
        raise ValueError(f"{text!r} is not an amount.")

    amount = parse_number(match["number"])
    if "-" in match["prefix"]:
        amount = -amount
    # Prices are often written with a closing ".-".
    suffix_words = match["suffix"].removesuffix("-").replace(".", " ").split()
    while suffix_words and suffix_words[0] in MULTIPLIERS:
        amount *= MULTIPLIERS[suffix_words.pop(0)]
    currency_text = " ".join([match["prefix"], *suffix_words])
    return ParsedAmount(amount, parse_currency(currency_text, local_currency))
