"""Numbers and amounts for mail and public pages, written as the app writes them."""

from decimal import Decimal

from babel.numbers import format_decimal

from ochava.core.countries import COUNTRY_PROFILES, Country
from ochava.core.money import DECIMAL_PLACES, Currency

# All four countries group with a period and use a decimal comma.
NUMBER_LOCALE = "es_AR"
LOCAL_PREFIXES = {Country.AR: "$ ", Country.UY: "$ ", Country.CL: "$", Country.PY: "Gs. "}
CURRENCY_LABELS = {Currency.CLF: "UF", Currency.UYI: "UI"}


def format_number(value: Decimal | float) -> str:
    return format_decimal(value, "#,##0.##", locale=NUMBER_LOCALE)


def get_currency_prefix(currency: Currency, country: Country) -> str:
    """Only the local currency of `country` gets a symbol; every other shows its code."""
    is_local = currency == COUNTRY_PROFILES[country].local_currency
    return LOCAL_PREFIXES[country] if is_local else f"{CURRENCY_LABELS.get(currency, currency)} "


def format_money(amount: Decimal, currency: Currency, country: Country) -> str:
    prefix = get_currency_prefix(currency, country)
    has_cents = DECIMAL_PLACES[currency] == 2 and amount % 1 != 0
    pattern = "#,##0.00" if has_cents else "#,##0.####"
    return prefix + format_decimal(amount, pattern, locale=NUMBER_LOCALE)
