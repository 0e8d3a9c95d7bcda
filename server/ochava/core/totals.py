"""Sums of a list's amounts, one for each currency."""

from decimal import Decimal
from typing import Any

from sqlalchemy import Select, SQLColumnExpression, func
from sqlalchemy.orm import Session

from ochava.core.money import Currency
from ochava.core.schemas import Number, ResponseSchema


class CurrencyTotal(ResponseSchema):
    currency: Currency
    amount: Number
    count: int


def sum_by_currency(
    session: Session,
    statement: Select[Any],
    amount: SQLColumnExpression[Decimal],
    currency: SQLColumnExpression[Currency],
) -> list[CurrencyTotal]:
    totals = statement.with_only_columns(currency, func.sum(amount), func.count())
    rows = session.execute(totals.group_by(currency).order_by(currency))
    return [CurrencyTotal(currency=row[0], amount=row[1], count=row[2]) for row in rows]
