"""Compares street names: "Gral. J. G. Artigas" is "Avenida José Gervasio de Artigas"."""

import re
from dataclasses import dataclass, replace
from functools import lru_cache

from rapidfuzz.distance import OSA

from ochava.geocoding import vocabulary
from ochava.search.text_query import split_words

# Letters that sound alike in Spanish, and so get mixed up in writing.
SOUND_REPLACEMENTS = (
    (re.compile(r"(?<!c)h"), ""),
    (re.compile(r"c(?=[ei])|z"), "s"),
    (re.compile(r"qu|k"), "c"),
    (re.compile(r"g(?=[ei])"), "j"),
    (re.compile(r"v"), "b"),
    (re.compile(r"ll|y"), "i"),
    (re.compile(r"([a-z])\1"), r"\1"),
)
ORDINAL_PATTERN = re.compile(r"0*([0-9]+)(?:er|(?:r|er|d|t)?[oa])?")
APOSTROPHE_PATTERN = re.compile(r"['`´’]")
MIN_TYPO_LENGTH = 5
MIN_DOUBLE_TYPO_LENGTH = 9

# Divided by the number of words, since the others confirm the name.
TYPO_PENALTY = 0.16
INITIAL_PENALTY = 0.02
OMITTED_WORD_PENALTY = 0.1
ADDED_WORD_PENALTY = 0.16
LAST_WORD_PENALTY = 0.08
DISTINGUISHING_WORD_PENALTY = 0.3
# "Vespucio 1200" is how people write "Vespucio Sur 1200": the number tells the stretch.
OMITTED_DIRECTION_PENALTY = 0.1
TYPE_OR_TITLE_PENALTY = 0.03
# Minor streets are so numerous that one often resembles the typed name by chance.
MISMATCH_PENALTY = 0.07
# Avenues and titled streets are few, so this fraction of a partial name's penalty is returned.
CONFIRMED_PENALTY_FRACTION = 0.3


def build_sound_key(word: str) -> str:
    key = word
    for pattern, replacement in SOUND_REPLACEMENTS:
        key = pattern.sub(replacement, key)
    return key if len(key) > 1 else word


DIRECTION_KEYS = frozenset(map(build_sound_key, vocabulary.DIRECTIONS))
DISTINGUISHING_KEYS = frozenset(map(build_sound_key, vocabulary.DISTINGUISHING_WORDS))


@dataclass(frozen=True)
class StreetName:
    # The sound keys of the words that identify the street, with any initials.
    keys: tuple[str, ...]
    street_type: str
    # False when `street_type` is the default.
    has_type: bool
    titles: frozenset[str]

    @property
    def index_keys(self) -> tuple[str, ...]:
        return tuple(key for key in self.keys if not is_initial(key)) or self.keys


def is_initial(key: str) -> bool:
    return len(key) == 1 and key.isalpha()


def normalize_word(word: str) -> str:
    ordinal = ORDINAL_PATTERN.fullmatch(word)
    return ordinal[1] if ordinal else vocabulary.ABBREVIATIONS.get(word, word)


@lru_cache(maxsize=20_000)
def parse_street_name(text: str) -> StreetName:
    words = [normalize_word(word) for word in split_words(APOSTROPHE_PATTERN.sub("", text))]
    has_type = len(words) > 1 and words[0] in vocabulary.STREET_TYPES
    street_type = vocabulary.STREET_TYPES[words.pop(0)] if has_type else "calle"
    skipped_words = (vocabulary.STREET_TYPES, vocabulary.TITLES, vocabulary.PARTICLES)
    name_words = [word for word in words if not any(word in group for group in skipped_words)]
    return StreetName(
        keys=tuple(build_sound_key(word) for word in name_words or words),
        street_type=street_type,
        has_type=has_type,
        titles=frozenset(vocabulary.TITLES[word] for word in words if word in vocabulary.TITLES),
    )


OFFICIAL_NAMES_BY_KEYS = {
    parse_street_name(alias).keys: name for alias, name in vocabulary.STREET_ALIASES.items()
}


def is_typo(first: str, second: str) -> bool:
    length = min(len(first), len(second))
    max_distance = 2 if length >= MIN_DOUBLE_TYPO_LENGTH else 1
    is_plural = first == f"{second}es" or second == f"{first}es"
    return length >= MIN_TYPO_LENGTH and (is_plural or OSA.distance(first, second) <= max_distance)


def is_initial_pair(first: str, second: str) -> bool:
    initial, word = sorted([first, second], key=len)
    return is_initial(initial) and build_sound_key(f"{initial}a")[0] == word[0]


def penalize_unmatched(keys: list[str], name: StreetName, word_penalty: float) -> float:
    words = [key for key in keys if not is_initial(key)]
    distinguishing_count = sum(key in DISTINGUISHING_KEYS or key.isdecimal() for key in words)
    return (
        len(words) * word_penalty
        + (len(keys) - len(words)) * INITIAL_PENALTY
        + distinguishing_count * DISTINGUISHING_WORD_PENALTY
        + (name.keys[-1] in keys) * LAST_WORD_PENALTY
    )


def omits_direction(typed: StreetName, known: StreetName) -> bool:
    """A numbered street always needs its direction: "3 Norte" and "3 Poniente" cross."""
    has_name = len(known.keys) > 1 and not known.keys[-2].isdecimal()
    return has_name and known.keys[-1] in DIRECTION_KEYS and DIRECTION_KEYS.isdisjoint(typed.keys)


def weigh_partial_name(score: float, typed: StreetName, known: StreetName) -> float:
    """Let the street's type and titles confirm or contradict a name that fits only in part."""
    is_typed_avenue, is_known_avenue = (name.street_type == "avenida" for name in (typed, known))
    if (typed.street_type == "pasaje") != (known.street_type == "pasaje"):
        return score - MISMATCH_PENALTY
    if (is_typed_avenue and is_known_avenue) or typed.titles & known.titles:
        return score + (1 - score) * CONFIRMED_PENALTY_FRACTION
    # Files that leave out "Calle" also leave out "Avenida" and titles at will.
    is_contradicted = known.has_type and (is_typed_avenue or typed.titles)
    return score - MISMATCH_PENALTY if is_contradicted else score


def compare_street_names(typed: StreetName, known: StreetName) -> float:
    """Return 1 for the same name, less for a variant of it and 0 for another name."""
    if not typed.keys:
        return 0
    if omits_direction(typed, known):
        score = compare_street_names(typed, replace(known, keys=known.keys[:-1]))
        return max(score - OMITTED_DIRECTION_PENALTY, 0)
    added, omitted = list(typed.keys), list(known.keys)
    score = 1.0
    for is_pair, penalty in (
        (str.__eq__, 0),
        (is_typo, TYPO_PENALTY / len(typed.keys)),
        (is_initial_pair, INITIAL_PENALTY),
    ):
        if is_pair is is_initial_pair and len(added) == len(typed.keys):
            return 0
        for key in list(added):
            if partner := next((other for other in omitted if is_pair(key, other)), None):
                added.remove(key)
                omitted.remove(partner)
                score -= penalty
    # One name may be shorter than the other, but "Juan Moya" is not "Pedro Moya".
    if not all(map(is_initial, added)) and not all(map(is_initial, omitted)):
        return 0
    score -= penalize_unmatched(added, typed, ADDED_WORD_PENALTY)
    score -= penalize_unmatched(omitted, known, OMITTED_WORD_PENALTY)
    difference_count = (typed.street_type != known.street_type) + (typed.titles != known.titles)
    if score < 1:
        score = weigh_partial_name(score, typed, known)
    return score - difference_count * TYPE_OR_TITLE_PENALTY
