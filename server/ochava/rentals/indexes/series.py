from collections.abc import Collection
from datetime import date
from decimal import Decimal

from ochava.core.context import AgencyContext
from ochava.core.money import Currency
from ochava.rentals.enums import IndexFrequency
from ochava.rentals.models import IndexValue, Lease
from ochava.rentals.schedule import (
    IndexSeries,
    Installment,
    build_schedule,
    get_index_date,
    list_adjustment_dates,
)
from ochava.rentals.units import INDEX_NAMES_BY_UNIT

# An index that the agency names has the frequency that its lease states.
FREQUENCIES_BY_INDEX_NAME = {
    "ICL": IndexFrequency.DAILY,
    "IPC": IndexFrequency.MONTHLY,
    "UF": IndexFrequency.DAILY,
    "UI": IndexFrequency.DAILY,
}


def load_series(context: AgencyContext, index_name: str, dates: Collection[date]) -> IndexSeries:
    statement = (
        context.select(IndexValue)
        .with_only_columns(IndexValue.date, IndexValue.value)
        .where(IndexValue.index_name == index_name, IndexValue.date.in_(dates))
    )
    return {row.date: row.value for row in context.session.execute(statement)}


def load_lease_series(context: AgencyContext, lease: Lease) -> IndexSeries:
    if lease.index_name is None:
        return {}
    dates = {get_index_date(lease, day) for day in [lease.start, *list_adjustment_dates(lease)]}
    return load_series(context, lease.index_name, dates)


def load_schedule(context: AgencyContext, lease: Lease) -> list[Installment]:
    return build_schedule(lease, load_lease_series(context, lease))


def find_unit_value(context: AgencyContext, currency: Currency, day: date) -> Decimal | None:
    """Return the pesos per UF or UI that the agency entered for exactly `day`."""
    index_name = INDEX_NAMES_BY_UNIT.get(currency)
    return load_series(context, index_name, [day]).get(day) if index_name else None
