"""Reads amounts and decides their currency."""

import re
from collections.abc import Mapping
from decimal import Decimal
from functools import lru_cache

from ochava.accounts.agencies import get_default_currency
from ochava.core.amounts import MULTIPLIERS, ParsedAmount, parse_amount, parse_currency
from ochava.core.money import Currency, round_amount
from ochava.core.text import fold_text
from ochava.imports.headers import find_header_currency, find_header_scale
from ochava.imports.parsing.row import ParsingContext, Row, RowError
from ochava.properties.enums import Operation

CURRENCY_FIELDS = {
    "salePrice": ("saleCurrency", "currency"),
    "rentPrice": ("rentCurrency", "currency"),
    "buildingFee": ("buildingFeeCurrency",),
    **dict.fromkeys(("alternatePrice", "alternateSalePrice", "alternateRentPrice"), ()),
}
PRICE_FIELDS_BY_OPERATION = {
    Operation.SALE: ("salePrice", "alternateSalePrice"),
    Operation.RENT: ("rentPrice", "alternateRentPrice"),
}
FEE_WORDS = r"(?:expensas?|exp|gastos? comun(?:es)?|gastos|g\.? ?c|ggcc|maintenance)\.?"
# Words around an amount that do not change it.
QUALIFIER_PATTERN = re.compile(
    r"(?:/ ?|\b(?:por|al|x|per) )(?:mes|month|mo)\b|\b(?:mensual(?:es)?|monthly|negociables?"
    r"|conversables?|precio|valor|aprox(?:imad[oa]s?)?|iva incluido)\b\.?|:"
)
SURCHARGE_PATTERN = re.compile(rf"(?:\+|\bmas\b) ?(?:iva|(?P<fee>[^+]*\b{FEE_WORDS}[^+]*))$")
FEE_LABEL_PATTERN = re.compile(rf"\b(?:de )?{FEE_WORDS}(?![a-z])")
STARTING_PRICE_PATTERN = re.compile(r"^(?:desde|a partir de|from)\b")
NO_PRICE_PATTERN = re.compile(
    r"(?:a |bajo |por )?(?:consult\w*|convenir|confirmar|definir|tasar)|sin|(?:price )?on request"
)
MULTIPLIER_PATTERN = re.compile(rf"(?<=\d) ?(?:{'|'.join(MULTIPLIERS)})\b")
MONTHLY_PERIODS = ("mensual", "mes", "monthly", "month", "total")
# A bare "$" means money, not pesos, in a row that names its currency.
LOCAL_SIGN_PATTERN = re.compile(r"\$[\d.,\s-]+(?:(?:/|por ) ?mes|mensual(?:es)?)? *|[\d.,\s]+\$")
# A spreadsheet's arithmetic leaves long fractions; a person's typing does not.
COMPUTED_DECIMAL_PLACES = 5


def read_declared_currency(context: ParsingContext, row: Row, field: str) -> Currency | None:
    """Return the currency that the header of `field` or the row's currency column gives."""
    local_currency = context.caller.local_currency
    header_marker = find_header_currency(context.headers_by_field.get(field, ""))
    currency_fields = CURRENCY_FIELDS.get(field, ("currency",))
    currency_field = next(filter(row.get, currency_fields), None)
    # A bare "$" in a header only says that the column holds money.
    if currency_field and header_marker in ("", "$"):
        source_field, text = currency_field, row.get(currency_field)
    else:
        source_field, text = field, header_marker
    try:
        return parse_currency(text, local_currency)
    except ValueError as error:
        raise RowError(source_field, code="import_unknown_currency", message=str(error)) from error


@lru_cache(maxsize=4_096)
def parse_qualified_amount(text: str, local_currency: Currency) -> ParsedAmount | None:
    text = QUALIFIER_PATTERN.sub(" ", text).strip()
    return None if NO_PRICE_PATTERN.fullmatch(text) else parse_amount(text, local_currency)


def read_amount(
    context: ParsingContext, row: Row, field: str, text: str
) -> tuple[Decimal, Currency | None] | None:
    """Return None for no amount, which portals also write as 0."""
    try:
        parsed = parse_qualified_amount(text, context.caller.local_currency)
    except ValueError as error:
        message = f"{row.get(field)[:100]!r} is not one amount in a known currency."
        raise RowError(field, code="import_invalid_amount", message=message) from error
    if parsed is None or parsed.amount == 0:
        return None

    header = context.headers_by_field.get(field, "")
    scale = find_header_scale(header)
    amount = (
        parsed.amount if scale == 1 or MULTIPLIER_PATTERN.search(text) else parsed.amount * scale
    )
    declared_currency = read_declared_currency(context, row, field)
    if declared_currency and (parsed.currency is None or LOCAL_SIGN_PATTERN.fullmatch(text)):
        return amount, declared_currency
    if declared_currency not in (None, parsed.currency) and not find_header_currency(header):
        raise RowError(
            field,
            code="import_currency_conflict",
            message=f"The amount is in {parsed.currency}, but the row says {declared_currency}.",
        )
    return amount, parsed.currency


def choose_default_currency(
    context: ParsingContext, row: Row, field: str, operation: Operation
) -> Currency:
    if context.defaults.currency:
        return context.defaults.currency
    if "currency" in context.headers_by_field:
        raise RowError(
            "currency",
            code="import_currency_required",
            message="The row has an amount without a currency, and defaults.currency is not set.",
        )
    row.warn(field, code="import_currency_assumed")
    return get_default_currency(context.agency, is_rent=operation is Operation.RENT)


def round_computed_amount(amount: Decimal, currency: Currency) -> Decimal:
    is_computed = -int(amount.as_tuple().exponent) >= COMPUTED_DECIMAL_PLACES
    return round_amount(amount, currency) if is_computed and amount.adjusted() < 15 else amount


def read_price_cell(
    context: ParsingContext, row: Row, field: str
) -> tuple[Decimal, Currency | None] | None:
    if not row.get(field):
        return None
    text = SURCHARGE_PATTERN.sub("", fold_text(row.get(field)[:200]))
    return read_amount(context, row, field, STARTING_PRICE_PATTERN.sub("", text))


def choose_price_field(
    context: ParsingContext, row: Row, prices: Mapping[str, tuple[Decimal, Currency | None]]
) -> str:
    """Of "Valor UF" and "Valor $", the rounder amount is the price and the other a conversion."""
    headers = context.headers_by_field
    if len(prices) == 1 or not all(find_header_currency(headers[field]) for field in prices):
        return next(iter(prices))
    field = min(prices, key=lambda name: len(prices[name][0].normalize().as_tuple().digits))
    row.warn(field, code="import_one_of_two_prices")
    return field


def read_price(
    context: ParsingContext, row: Row, operation: Operation
) -> tuple[str, Decimal | None, Currency | None]:
    """Return the field that holds the price of `operation`, the price and its currency."""
    for fields in (PRICE_FIELDS_BY_OPERATION[operation], ("price", "alternatePrice")):
        prices = {
            field: price for field in fields if (price := read_price_cell(context, row, field))
        }
        if not prices:
            continue
        field = choose_price_field(context, row, prices)
        price = prices[field]
        if STARTING_PRICE_PATTERN.match(fold_text(row.get(field))):
            row.warn(field, code="import_starting_price")
        period = fold_text(row.get("pricePeriod"))
        if operation is Operation.RENT and period and period not in MONTHLY_PERIODS:
            row.warn("pricePeriod", code="import_price_not_monthly")
        currency = price[1] or choose_default_currency(context, row, field, operation)
        return field, round_computed_amount(price[0], currency), currency
    return "price", None, None


def read_building_fee(
    context: ParsingContext, row: Row, price_field: str
) -> tuple[Decimal | None, Currency | None]:
    """Read the fee's own column, or else the "+ $ 80.000 expensas" of the price."""
    source_field, text = "buildingFee", fold_text(row.get("buildingFee")[:200])
    if not text and (surcharge := SURCHARGE_PATTERN.search(fold_text(row.get(price_field)[:200]))):
        source_field, text = price_field, surcharge["fee"] or ""
    if not re.search(r"\d", text):
        return None, None
    try:
        fee = read_amount(context, row, "buildingFee", FEE_LABEL_PATTERN.sub("", text).lstrip("+"))
    except RowError:
        row.warn_unreadable(source_field)
        return None, None
    if fee is None:
        return None, None
    currency = fee[1] or context.caller.local_currency
    return round_computed_amount(fee[0], currency), currency
