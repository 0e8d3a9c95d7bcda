"""Rules for prices. A number with no currency, multiplier or comparator is a street number."""

from dataclasses import dataclass, replace
from decimal import Decimal

from ochava.core.money import MAX_AMOUNT, Currency
from ochava.search.parser import vocabulary
from ochava.search.parser.bounds import Bound, Comparator, read_bound, skip_prefix_link
from ochava.search.parser.numbers import read_scaled_number
from ochava.search.parser.result import PRICE_GROUP, UNSUPPORTED_GROUP, ParsedQuery
from ochava.search.parser.tokens import TokenList

# House numbers stay below this, so a round number from here on is a price by itself.
MIN_BARE_PRICE = 20_000
# Below this, "entre 45 y 46" names streets.
MIN_COMPARED_PRICE = 200


@dataclass(frozen=True)
class Amount:
    value: Decimal
    multiplier: int
    currency: Currency | None
    start: int
    end: int

    @property
    def is_price(self) -> bool:
        is_large_and_round = self.value >= MIN_BARE_PRICE and self.value % 100 == 0
        return self.currency is not None or self.multiplier > 1 or is_large_and_round


def read_currency(tokens: TokenList, index: int, local_currency: Currency) -> Currency | None:
    word = tokens.get_word(index)
    is_guarani_initial = word == "g" and local_currency is Currency.PYG
    if word in vocabulary.LOCAL_CURRENCY_WORDS or is_guarani_initial:
        return local_currency
    return vocabulary.CURRENCIES.get(word)


def read_amount(tokens: TokenList, index: int, local_currency: Currency) -> Amount | None:
    currency = read_currency(tokens, index, local_currency)
    number = read_scaled_number(tokens, index + 1 if currency else index)
    if number is None or not 0 < number.value <= MAX_AMOUNT:
        return None
    end = number.end
    suffix_index = end + 1 if tokens.get_word(end) in ("de", "en") else end
    suffix_currency = read_currency(tokens, suffix_index, local_currency)
    # In "Santa Fe 3200 USD 150.000" the currency belongs to the second number.
    next_number = read_scaled_number(tokens, suffix_index + 1)
    if suffix_currency and not (next_number and next_number.value > number.value):
        currency, end = suffix_currency, suffix_index + 1
        # The last word is the specific one: "$ americanos", "pesos uruguayos".
        qualifier = vocabulary.CURRENCIES.get(tokens.get_word(end))
        if qualifier and read_scaled_number(tokens, end + 1) is None:
            currency, end = qualifier, end + 1
    return Amount(number.value, number.multiplier, currency, index, end)


def read_range(
    tokens: TokenList, lower: Amount, local_currency: Currency
) -> tuple[Amount, Amount] | None:
    link = tokens.get_word(lower.end)
    has_opener = tokens.get_word(lower.start - 1) in vocabulary.RANGE_OPENERS
    # Without an opener, "Cabildo 200 hasta 300 mil" is an address and a maximum.
    if link not in vocabulary.RANGE_LINKS or (link in ("hasta", "y") and not has_opener):
        return None
    upper = read_amount(tokens, lower.end + 1, local_currency)
    if upper is None:
        return None
    if lower.multiplier == 1:
        # "entre 100 y 150 mil" and "de 800 a 1,2 millones" multiply the first number too.
        values = (lower.value * factor for factor in (upper.multiplier, upper.multiplier // 1_000))
        value = next((value for value in values if 0 < value <= upper.value), lower.value)
        lower = replace(lower, value=value)
    is_marked = lower.is_price or upper.is_price
    is_compared = has_opener and lower.value >= MIN_COMPARED_PRICE
    is_proportionate = has_opener or upper.value / 10 <= lower.value <= upper.value
    return (lower, upper) if (is_marked or is_compared) and is_proportionate else None


def find_fee_start(tokens: TokenList, start: int) -> int | None:
    """Return where a fee is named, if the amount at `start` is that fee: "expensas de 90 mil"."""
    link_index = skip_prefix_link(tokens, start)
    fee_length = tokens.match_before(link_index, vocabulary.FEE_PHRASES)
    fee_start = link_index - fee_length
    # "sin expensas 500 mil" and "con expensas 500 mil" state the price.
    is_price = link_index == start and tokens.get_word(fee_start - 1) in ("sin", "con", "bajas")
    return fee_start if fee_length and not is_price else None


def measure_price_suffix(tokens: TokenList, end: int) -> int:
    """Measure the words after a price that add no filter: "por mes", "+ expensas"."""
    length = tokens.match_after(end, vocabulary.PRICE_SUFFIXES)
    if tokens.get_word(end + length) in ("+", "mas"):
        surcharge_length = tokens.match_after(end + length + 1, vocabulary.SURCHARGE_PHRASES)
        return length + 1 + surcharge_length if surcharge_length else length
    return length


def consume_price(tokens: TokenList, start: int, end: int) -> bool:
    """Consume a price's words. Return False if the amount is a building fee instead."""
    if (fee_start := find_fee_start(tokens, start)) is not None:
        tokens.consume(fee_start, end, UNSUPPORTED_GROUP)
        return False
    if tokens.get_word(end) == "de" and (
        fee_length := tokens.match_after(end + 1, vocabulary.FEE_PHRASES)
    ):
        tokens.consume(start, end + 1 + fee_length, UNSUPPORTED_GROUP)
        return False
    start -= measure_price_prefix(tokens, start)
    tokens.consume(start, end + measure_price_suffix(tokens, end), PRICE_GROUP)
    return True


def measure_price_prefix(tokens: TokenList, start: int) -> int:
    for index in (start, skip_prefix_link(tokens, start)):
        if length := tokens.match_before(index, vocabulary.PRICE_PREFIXES):
            return start - index + length
    return 0


def is_announced_price(tokens: TokenList, amount: Amount, bound: Bound) -> bool:
    is_announced = bound.comparator is not None or measure_price_prefix(tokens, amount.start) > 0
    return is_announced and amount.value >= MIN_COMPARED_PRICE


def parse_prices(tokens: TokenList, parsed: ParsedQuery, local_currency: Currency) -> None:
    for index in range(len(tokens)):
        amount = read_amount(tokens, index, local_currency)
        if amount is None:
            continue
        if price_range := read_range(tokens, amount, local_currency):
            lower, upper = price_range
            start = index - (tokens.get_word(index - 1) in vocabulary.RANGE_OPENERS)
            if consume_price(tokens, start, upper.end):
                parsed.min_price, parsed.max_price = sorted([lower.value, upper.value])
                parsed.currency = upper.currency or lower.currency or parsed.currency
            continue
        bound = read_bound(tokens, amount.start, amount.end)
        is_price = amount.is_price or is_announced_price(tokens, amount, bound)
        if is_price and consume_price(tokens, bound.start, bound.end):
            if bound.comparator is Comparator.MINIMUM:
                parsed.min_price = amount.value
            else:
                parsed.max_price = amount.value
            parsed.currency = amount.currency or parsed.currency


def parse_lone_currency(tokens: TokenList, parsed: ParsedQuery, local_currency: Currency) -> None:
    """Read a currency that stands apart from any amount: "alquiler en dólares"."""
    for index in range(len(tokens)):
        currency = read_currency(tokens, index, local_currency)
        if currency and tokens.get_word(index) != "g":
            parsed.currency = parsed.currency or currency
            tokens.consume(index, index + 1, PRICE_GROUP)
