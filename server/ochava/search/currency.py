"""Chooses the currency of an amount that was typed without one."""

from decimal import Decimal
from statistics import median, mode

from ochava.accounts.agencies import get_agency, get_default_currency
from ochava.core.context import AgencyContext
from ochava.core.money import Currency
from ochava.properties.enums import Operation
from ochava.properties.models import Property

SAMPLE_SIZE = 40
# "Hasta 60 millones" is never UF or dollars, whatever the agency usually lists in.
MAX_PLAUSIBLE_PRICES = {Currency.CLF: 100_000, Currency.USD: 10_000_000}


def find_usual_currency(
    context: AgencyContext, operation: Operation | None, amount: Decimal
) -> Currency | None:
    """Return the commonest currency of the latest listings for `operation`.

    Without an operation, take the one whose median price is nearer to `amount`.
    """
    statement = (
        context.select(Property)
        .with_only_columns(Property.operation, Property.currency, Property.price)
        .where(Property.price.is_not(None))
        .order_by(Property.reference_number.desc())
        .limit(SAMPLE_SIZE)
    )
    if operation:
        statement = statement.where(Property.operation == operation)
    rows = context.session.execute(statement).all()
    ratios_by_currency: list[tuple[Decimal, Currency]] = []
    for listed_operation in Operation:
        listings = [row for row in rows if row.operation is listed_operation]
        if listings:
            currency = mode(row.currency for row in listings)
            price = median(row.price for row in listings if row.currency is currency)
            ratios_by_currency.append((max(price, amount) / (min(price, amount) or 1), currency))
    return min(ratios_by_currency)[1] if ratios_by_currency else None


def infer_currency(
    context: AgencyContext, operation: Operation | None, amount: Decimal
) -> Currency:
    currency = find_usual_currency(context, operation, amount) or get_default_currency(
        get_agency(context), is_rent=operation is Operation.RENT
    )
    is_plausible = amount <= MAX_PLAUSIBLE_PRICES.get(currency, amount)
    return currency if is_plausible else context.local_currency
