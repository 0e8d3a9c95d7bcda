"""Currencies and their rounding. Amounts in different currencies are never added."""

from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

from ochava.core.errors import FieldError

MAX_AMOUNT = Decimal(10**11)


class Currency(StrEnum):
    ARS = "ARS"
    UYU = "UYU"
    CLP = "CLP"
    PYG = "PYG"
    USD = "USD"
    CLF = "CLF"
    UYI = "UYI"


DECIMAL_PLACES = {
    Currency.ARS: 2,
    Currency.UYU: 2,
    Currency.CLP: 0,
    Currency.PYG: 0,
    Currency.USD: 2,
    Currency.CLF: 4,
    Currency.UYI: 4,
}


def round_amount(amount: Decimal, currency: Currency) -> Decimal:
    return amount.quantize(Decimal(1).scaleb(-DECIMAL_PLACES[currency]), ROUND_HALF_UP)


def validate_precision(amount: Decimal | None, currency: Currency, *, field: str) -> None:
    if amount is not None and amount != round_amount(amount, currency):
        raise FieldError(
            field,
            code="too_many_decimals",
            message=f"{currency} amounts have at most {DECIMAL_PLACES[currency]} decimal places.",
        )
