"""UF and UI: units of account in which rent is charged, but never paid."""

from decimal import Decimal
from typing import Annotated

from pydantic import Field

from ochava.core.money import Currency
from ochava.core.schemas import AS_JSON_NUMBER

Rate = Annotated[Decimal, Field(gt=0, le=10**9, decimal_places=6), AS_JSON_NUMBER]

PESOS_BY_UNIT = {Currency.CLF: Currency.CLP, Currency.UYI: Currency.UYU}
INDEX_NAMES_BY_UNIT = {Currency.CLF: "UF", Currency.UYI: "UI"}


def get_settlement_currency(currency: Currency) -> Currency:
    return PESOS_BY_UNIT.get(currency, currency)
