"""Turns Spanish as agents type it into filters. Each rule consumes the words that it reads."""

from ochava.core.money import Currency
from ochava.search.parser.categories import parse_negations, parse_operation, parse_types
from ochava.search.parser.prices import parse_lone_currency, parse_prices
from ochava.search.parser.result import UNSUPPORTED_GROUP, ParsedQuery
from ochava.search.parser.sizes import parse_sizes
from ochava.search.parser.tokens import TokenList
from ochava.search.parser.vocabulary import CONNECTORS

TEXT_GROUP = "text"


def build_residual_query(tokens: TokenList) -> str | None:
    phrases = []
    for start, end in tokens.iterate_runs(None):
        indexes = [index for index in range(start, end) if tokens.get_word(index) not in CONNECTORS]
        if indexes:
            phrases.append(tokens.get_source(indexes[0], indexes[-1] + 1))
    return " ".join(phrases) or None


def parse_query(text: str, local_currency: Currency) -> ParsedQuery:
    tokens = TokenList(text)
    parsed = ParsedQuery()
    # Sizes go first: their unit settles what a number is, whatever stands before it.
    parse_sizes(tokens, parsed)
    parse_prices(tokens, parsed, local_currency)
    parse_lone_currency(tokens, parsed, local_currency)
    parse_negations(tokens)
    parse_operation(tokens, parsed)
    parse_types(tokens, parsed)
    parsed.residual_query = build_residual_query(tokens)
    parsed.unsupported_phrases = [
        tokens.get_source(start, end) for start, end in tokens.iterate_runs(UNSUPPORTED_GROUP)
    ]
    parsed.queries_without = {
        group or TEXT_GROUP: tokens.remove_group(group)
        for group in {token.group for token in tokens.tokens} - {UNSUPPORTED_GROUP}
    }
    return parsed
