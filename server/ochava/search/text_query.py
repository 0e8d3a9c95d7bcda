"""Turns free text into FTS5 queries over properties. Every word is quoted, so none is syntax."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace

from rapidfuzz import fuzz, process

from ochava.core.text import fold_text, quote_fts_phrase
from ochava.search.parser.vocabulary import PLACE_ABBREVIATIONS, STOP_WORDS

WORD_PATTERN = re.compile(r"[^\W_]+")
MAX_WORD_COUNT = 12
MAX_ZONE_WORD_COUNT = 5
MIN_ZONE_TYPO_LENGTH = 4
MIN_ZONE_SIMILARITY = 80


@dataclass(frozen=True)
class TextQuery:
    """Matches a property that has any of `zones` and a word that starts with each of `terms`."""

    zones: tuple[str, ...]
    terms: tuple[str, ...]
    ignored_terms: tuple[str, ...] = ()

    @property
    def reference_number(self) -> str | None:
        is_number = not self.zones and len(self.terms) == 1 and self.terms[0].isdecimal()
        return self.terms[0] if is_number else None

    def _quote_zones(self) -> str:
        return " OR ".join(quote_fts_phrase(fold_text(zone)) for zone in self.zones)

    def _quote_terms(self) -> list[str]:
        return [f"{quote_fts_phrase(term)}*" for term in self.terms]

    def build_expression(self) -> str:
        zones = [f"({self._quote_zones()})"] if self.zones else []
        return " AND ".join([*zones, *self._quote_terms()])

    def build_ranked_expressions(self) -> list[str]:
        """Return disjoint expressions, the best match first. Together they equal the query."""
        if self.zones:
            zones = self._quote_zones()
            ranks = [f"zone:({zones})", f"({{address description}}:({zones}) NOT zone:({zones}))"]
            return [" AND ".join([rank, *self._quote_terms()]) for rank in ranks]
        anywhere = f"({self.build_expression()})"
        in_name = f"{{reference_number address zone}}:{anywhere}"
        if self.reference_number is None:
            return [in_name, f"{anywhere} NOT {in_name}"]
        reference = f"reference_number:{quote_fts_phrase(self.reference_number)}"
        return [reference, f"{in_name} NOT {reference}", f"{anywhere} NOT {in_name}"]


def split_words(text: str) -> list[str]:
    return WORD_PATTERN.findall(fold_text(text))


def find_zone(phrase: str, zones_by_key: Mapping[str, str], *, allow_typos: bool) -> str | None:
    if not allow_typos or phrase in zones_by_key:
        return zones_by_key.get(phrase)
    if len(phrase) < MIN_ZONE_TYPO_LENGTH or any(character.isdigit() for character in phrase):
        return None
    match = process.extractOne(
        phrase, zones_by_key.keys(), scorer=fuzz.ratio, score_cutoff=MIN_ZONE_SIMILARITY
    )
    is_match = match is not None and match[0].count(" ") == phrase.count(" ")
    return zones_by_key[match[0]] if match and is_match else None


def build_text_query(
    words: Sequence[str], zones_by_key: Mapping[str, str], *, allow_typos: bool
) -> TextQuery:
    zones, terms = [], []
    start = 0
    while start < len(words):
        for end in range(min(start + MAX_ZONE_WORD_COUNT, len(words)), start, -1):
            if zone := find_zone(" ".join(words[start:end]), zones_by_key, allow_typos=allow_typos):
                zones.append(zone)
                start = end
                break
        else:
            terms.append(words[start])
            start += 1
    significant_terms = [term for term in terms if term not in STOP_WORDS]
    # A lone "la" is the start of a name that is still being typed.
    return TextQuery(
        tuple(zones), tuple(significant_terms if significant_terms or zones else terms)
    )


def list_text_queries(text: str, zone_names: Sequence[str]) -> list[TextQuery]:
    """Return the readings of `text` to try in order: as typed, then with place names corrected."""
    words = split_words(text)[:MAX_WORD_COUNT]
    if not words:
        return []
    zones_by_key = {" ".join(split_words(name)): name for name in zone_names}
    expanded_words = " ".join(PLACE_ABBREVIATIONS.get(word, word) for word in words).split()
    queries = (
        build_text_query(words, zones_by_key, allow_typos=False),
        build_text_query(expanded_words, zones_by_key, allow_typos=True),
    )
    return list(dict.fromkeys(queries))


def relax_text_query(query: TextQuery) -> TextQuery | None:
    """Keep only where the property is: the zones, or else the street without its number."""
    kept_terms = () if query.zones else tuple(term for term in query.terms if not term.isdecimal())
    ignored_terms = tuple(term for term in query.terms if term not in kept_terms)
    if not ignored_terms or not (query.zones or kept_terms):
        return None
    return replace(query, terms=kept_terms, ignored_terms=ignored_terms)
