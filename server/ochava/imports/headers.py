"""Compares a file's headers with the vocabulary."""

import re
from functools import cache, lru_cache

from rapidfuzz.distance import DamerauLevenshtein

from ochava.core.amounts import CURRENCIES_BY_MARKER, LOCAL_CURRENCY_MARKERS
from ochava.core.text import fold_text
from ochava.imports.models import ResourceType
from ochava.imports.vocabulary import HEADERS

ARTICLES = {"de", "del", "la", "el", "en", "of", "the"}
CURRENCY_WORDS = {*CURRENCIES_BY_MARKER, *LOCAL_CURRENCY_MARKERS}
# "M$" and "MM$" are thousands and millions of pesos.
SCALES_BY_WORD = {
    **dict.fromkeys(("miles", "mil", "k", "thousands", "m$"), 1_000),
    **dict.fromkeys(("millones", "mill", "mm", "millions", "mm$"), 1_000_000),
}
AREA_UNIT_WORDS = {"m2", "mts2", "mt2", "m", "mts", "metros", "cuadrados", "sqm"}
HECTARE_WORDS = {"ha", "has", "hectareas", "hectares"}
QUANTITY_WORDS = {"cantidad", "cant", "numero", "nro", "num", "n", "no", "number", "count"}
RECORD_WORDS = {"propiedad", "inmueble", "property", "listing", "cliente", "contacto", "client"}
MONEY_FIELDS = {
    "price",
    "alternatePrice",
    "salePrice",
    "alternateSalePrice",
    "rentPrice",
    "alternateRentPrice",
    "buildingFee",
    "minPrice",
    "maxPrice",
}
# Words that a field's header may add. They differ by field: "precio m2" is not the price.
OPTIONAL_WORDS = {
    **dict.fromkeys(MONEY_FIELDS, {*CURRENCY_WORDS, *SCALES_BY_WORD}),
    **dict.fromkeys(("coveredM2", "totalM2"), AREA_UNIT_WORDS | HECTARE_WORDS),
    **dict.fromkeys(("rooms", "bedroomCount", "bathroomCount"), QUANTITY_WORDS | {"amount"}),
    **dict.fromkeys(("phones", "secondPhone", "thirdPhone", "taxId"), QUANTITY_WORDS),
}
SHARED_VOCABULARIES = {
    "secondPhone": "phones",
    "thirdPhone": "phones",
    "alternateSalePrice": "salePrice",
    "alternateRentPrice": "rentPrice",
}
# What a table adds to the second column with a name.
REPEAT_SUFFIX_PATTERN = re.compile(r" \(\d+\)$")
MIN_MISSPELLED_LENGTH = 8
REDUCED_HEADER_RANK = 100
MISSPELLED_HEADER_RANK = 1_000


@lru_cache(maxsize=4_096)
def split_header(header: str) -> tuple[str, ...]:
    spaced = re.sub(r"(?<=[a-z0-9])(?=[A-Z])", " ", header).replace("º", " ")
    words = re.findall(r"[a-z0-9$₲]+", fold_text(spaced))
    return tuple(word for word in words if word not in ARTICLES)


@lru_cache(maxsize=256)
def find_header_currency(header: str) -> str:
    """Return the currency that a header such as "Precio (U$S)" names, or an empty string."""
    words = (re.sub(r"^mm?\$$", "pesos", word) for word in split_header(header))
    return " ".join(word for word in words if word in CURRENCY_WORDS)


@lru_cache(maxsize=256)
def find_header_scale(header: str) -> int:
    """Return the factor of the amounts under a header such as "Precio (miles de USD)"."""
    return next(filter(None, map(SCALES_BY_WORD.get, split_header(header))), 1)


@cache
def get_ranks_by_key(resource_type: ResourceType, field: str) -> dict[str, int]:
    terms = [field, *HEADERS[resource_type][SHARED_VOCABULARIES.get(field, field)]]
    ranks: dict[str, int] = {}
    for rank, term in enumerate(terms):
        ranks.setdefault("".join(split_header(term)), rank)
    return ranks


def rank_exact_header(resource_type: ResourceType, field: str, header: str) -> int | None:
    ranks = get_ranks_by_key(resource_type, field)
    words = split_header(header)
    if "".join(words) in ranks:
        return ranks["".join(words)]
    optional_words = OPTIONAL_WORDS.get(field, set())
    reduced_key = "".join(
        word for word in words if word not in optional_words and word not in RECORD_WORDS
    )
    return REDUCED_HEADER_RANK + ranks[reduced_key] if reduced_key in ranks else None


@lru_cache(maxsize=4_096)
def rank_fields(resource_type: ResourceType, header: str) -> dict[str, int]:
    """Return the fields that `header` may name, each with a rank; lower is more certain."""
    fields = HEADERS[resource_type]
    ranks = {field: rank_exact_header(resource_type, field, header) for field in fields}
    exact_ranks = {field: rank for field, rank in ranks.items() if rank is not None}
    if not exact_ranks and REPEAT_SUFFIX_PATTERN.search(header):
        return rank_fields(resource_type, REPEAT_SUFFIX_PATTERN.sub("", header))
    if not exact_ranks and "/" in header:
        # "Tipología/Producto" gives two names, whereas "Precio/m2" divides.
        first_ranks = rank_fields(resource_type, header.partition("/")[0])
        return {field: rank for field, rank in first_ranks.items() if field not in MONEY_FIELDS}
    key = "".join(split_header(header))
    if exact_ranks or len(key) < MIN_MISSPELLED_LENGTH:
        return exact_ranks
    return {
        field: MISSPELLED_HEADER_RANK
        for field in fields
        for known_key in get_ranks_by_key(resource_type, field)
        if DamerauLevenshtein.distance(key, known_key, score_cutoff=1) <= 1
    }
