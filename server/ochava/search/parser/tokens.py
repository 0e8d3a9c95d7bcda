"""Splits a query into words, and records which filter each word belongs to."""

import re
import unicodedata
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby

from rapidfuzz import process
from rapidfuzz.distance import OSA

from ochava.core.text import fold_text
from ochava.search.parser import vocabulary

TOKEN_PATTERN = re.compile(
    r"""
    u\$[sd](?![a-z]) | (?<![a-z])(?:us|u|ar|uy|cl)\$ | \$u(?![a-z]) | [$₲]
    | [0-9]+(?:[.,][0-9]+)?\s?x\s?[0-9]+(?:[.,][0-9]+)?   # plot dimensions
    | [1-9][0-9]{0,2}(?:\ [0-9]{3})?(?:\ 000)+(?![0-9])       # 250 000
    | [0-9]+(?:[.,][0-9]+)*
    | (?:mts|mt|m)[2²](?![0-9])
    | (?<![^\W0-9_])e/(?=\s?(?:[0-9$]|u[sf$]))             # "e/ 100 y 150" is "entre"
    | [^\W0-9_]+
    | [,+/<>-]
    """,
    re.IGNORECASE | re.VERBOSE,
)
MIN_TYPO_LENGTH = 6
MIN_DOUBLE_TYPO_LENGTH = 10


def correct_typo(word: str) -> str:
    # Chat spelling: "alkiler", "kinta".
    if (respelled := re.sub(r"k(?=[ei])", "qu", word)) in vocabulary.KNOWN_WORDS:
        return respelled
    if len(word) < MIN_TYPO_LENGTH or word in vocabulary.KNOWN_WORDS:
        return vocabulary.MISSPELLINGS.get(word, word)
    max_distance = 2 if len(word) >= MIN_DOUBLE_TYPO_LENGTH else 1
    match = process.extractOne(
        word, vocabulary.CORRECTABLE_WORDS, scorer=OSA.distance, score_cutoff=max_distance
    )
    # A different first letter is usually a different word: "Marcela" is not "parcela".
    return match[0] if match and match[0][0] == word[0] else word


@dataclass
class Token:
    word: str
    start: int
    end: int
    # The filter that consumed the token, or None while it is still free text.
    group: str | None = None


class TokenList:
    def __init__(self, text: str) -> None:
        self.text = unicodedata.normalize("NFC", text)
        self.tokens = [
            Token(correct_typo(fold_text(match[0])), match.start(), match.end())
            for match in TOKEN_PATTERN.finditer(self.text)
        ]

    def __len__(self) -> int:
        return len(self.tokens)

    def get_word(self, index: int) -> str:
        """Return the word at `index`, or "" if it is consumed or out of range."""
        is_free = 0 <= index < len(self.tokens) and self.tokens[index].group is None
        return self.tokens[index].word if is_free else ""

    def get_source(self, start: int, end: int) -> str:
        return self.text[self.tokens[start].start : self.tokens[end - 1].end]

    def match_after(self, index: int, phrases: Iterable[tuple[str, ...]]) -> int:
        """Return the length of the first of `phrases` that starts at `index`, or 0."""
        for phrase in phrases:
            if all(self.get_word(index + offset) == word for offset, word in enumerate(phrase)):
                return len(phrase)
        return 0

    def match_before(self, index: int, phrases: Iterable[tuple[str, ...]]) -> int:
        """Return the length of the first of `phrases` that ends before `index`, or 0."""
        last_word = self.get_word(index - 1)
        for phrase in phrases:
            if phrase[-1] == last_word and self.match_after(index - len(phrase), [phrase]):
                return len(phrase)
        return 0

    def consume(self, start: int, end: int, group: str) -> None:
        for token in self.tokens[start:end]:
            token.group = group

    def iterate_runs(self, group: str | None) -> Iterator[tuple[int, int]]:
        """Yield the start and end index of each run of adjacent tokens in `group`."""
        for key, run in groupby(range(len(self)), key=lambda index: self.tokens[index].group):
            if key == group:
                indexes = list(run)
                yield indexes[0], indexes[-1] + 1

    def remove_group(self, group: str | None) -> str:
        """Return the query as typed, without the words of `group`."""
        text = self.text
        for start, end in reversed(list(self.iterate_runs(group))):
            text = f"{text[: self.tokens[start].start]} {text[self.tokens[end - 1].end :]}"
        return " ".join(text.split()).strip(" ,.")
