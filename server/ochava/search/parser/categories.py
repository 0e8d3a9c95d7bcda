"""Rules for the operation, the property types and what is not wanted."""

from ochava.properties.enums import PropertyType
from ochava.search.parser import vocabulary
from ochava.search.parser.result import UNSUPPORTED_GROUP, ParsedQuery
from ochava.search.parser.tokens import TokenList

ALTERNATIVE_LINKS = ("o", "u", "/")


def parse_operation(tokens: TokenList, parsed: ParsedQuery) -> None:
    indexes = [
        index for index in range(len(tokens)) if tokens.get_word(index) in vocabulary.OPERATIONS
    ]
    operations = {vocabulary.OPERATIONS[tokens.get_word(index)] for index in indexes}
    # "venta o alquiler" excludes nothing.
    if len(operations) == 1:
        parsed.operation = operations.pop()
    for index in indexes:
        tokens.consume(index, index + 1, "operation")


def parse_negations(tokens: TokenList) -> None:
    """Set "sin expensas" aside: searching for its words would find the opposite."""
    for index in range(len(tokens) - 1):
        if tokens.get_word(index) == "sin" and tokens.get_word(index + 1):
            length = tokens.match_after(index + 1, vocabulary.FEE_PHRASES) or 1
            tokens.consume(index, index + 1 + length, UNSUPPORTED_GROUP)


def names_type(tokens: TokenList, index: int, *, has_main_type: bool) -> bool:
    previous_word = tokens.get_word(index - 1)
    if tokens.match_after(index, vocabulary.NON_TYPE_PHRASES):
        return False
    if tokens.match_before(index, vocabulary.AMENITY_PREPOSITIONS):
        return False
    is_alternative = tokens.get_word(index + 1) in ALTERNATIVE_LINKS or (
        previous_word in ALTERNATIVE_LINKS
        and index > 1
        and tokens.tokens[index - 2].group == "types"
    )
    is_amenity = tokens.get_word(index) in vocabulary.AMENITY_WORDS and has_main_type
    return is_alternative or not is_amenity


def parse_types(tokens: TokenList, parsed: ParsedQuery) -> None:
    types: set[PropertyType] = set()
    # "2 amb cochera" is a home even though it names no type.
    has_rooms = parsed.min_rooms is not None or parsed.min_bedrooms is not None
    for index in range(len(tokens)):
        word = tokens.get_word(index)
        if word not in vocabulary.PROPERTY_TYPES:
            continue
        is_home = PropertyType.HOUSE in vocabulary.PROPERTY_TYPES[word]
        if not names_type(tokens, index, has_main_type=bool(types) or (has_rooms and not is_home)):
            continue
        types.update(vocabulary.PROPERTY_TYPES[word])
        is_apartment = vocabulary.PROPERTY_TYPES[word] == (PropertyType.APARTMENT,)
        studio_length = is_apartment * tokens.match_after(index + 1, vocabulary.STUDIO_QUALIFIERS)
        if (word in vocabulary.STUDIO_WORDS or studio_length) and parsed.min_rooms is None:
            parsed.min_rooms = 1
        has_qualifier = tokens.get_word(index + 1) in vocabulary.TYPE_QUALIFIERS and (
            not tokens.match_after(index + 1, vocabulary.NON_TYPE_PHRASES)
        )
        tokens.consume(index, index + 1 + (studio_length or has_qualifier), "types")
    parsed.types = sorted(types) or None
