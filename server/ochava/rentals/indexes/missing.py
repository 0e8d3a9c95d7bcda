"""The index values that leases lack for their billed periods and their imminent adjustment."""

from collections import defaultdict
from datetime import date

from sqlalchemy import select, text

from ochava.core.context import AgencyContext
from ochava.rentals.announcements import ADJUSTMENT_NOTICE
from ochava.rentals.columns import LEASE_SUBJECT_COLUMNS, build_bundle
from ochava.rentals.enums import IndexFrequency
from ochava.rentals.indexes.schemas import AgencyMissingValue, MissingValue, WaitingLease
from ochava.rentals.indexes.series import FREQUENCIES_BY_INDEX_NAME, load_series
from ochava.rentals.models import Charge, Lease
from ochava.rentals.schedule import IndexSeries, Installment, filter_billable, get_index_date

MAX_VALUE_COUNT = 100
MAX_LEASE_COUNT = 5
IS_ADJUSTMENT_PENDING = text("charges.is_adjustment_pending = 1")

IndexKey = tuple[str, date]


def list_lease_missing_values(
    lease: Lease, schedule: list[Installment], series: IndexSeries, today: date
) -> list[MissingValue]:
    dates = {
        item.adjustment_index_date
        for item in filter_billable(lease, schedule)
        if item.adjustment_index_date and item.starts_on <= today + ADJUSTMENT_NOTICE
    }
    if not (dates and lease.index_name and lease.index_frequency):
        return []
    dates.add(get_index_date(lease, lease.start))
    return [
        MissingValue(index_name=lease.index_name, frequency=lease.index_frequency, date=day)
        for day in sorted(dates - series.keys())
    ]


def find_required_values(
    context: AgencyContext,
) -> dict[IndexKey, dict[str, IndexFrequency | None]]:
    """Map each value to the leases that use it, each with its index frequency."""
    leases_by_key: dict[IndexKey, dict[str, IndexFrequency | None]] = defaultdict(dict)
    pending_charges = (
        select(
            Lease.id,
            Lease.index_frequency,
            Charge.index_name,
            Charge.base_index_date,
            Charge.adjustment_index_date,
        )
        .join_from(Charge, Lease, Lease.id == Charge.lease_id)
        .where(Charge.agency_id == context.agency_id, IS_ADJUSTMENT_PENDING)
    )
    for row in context.session.execute(pending_charges):
        for day in (row.base_index_date, row.adjustment_index_date):
            leases_by_key[row.index_name, day][row.id] = row.index_frequency

    adjusting_leases = context.select(Lease).where(
        Lease.next_adjustment_on <= context.today + ADJUSTMENT_NOTICE
    )
    for lease in context.session.scalars(adjusting_leases.where(Lease.index_name.is_not(None))):
        for day in filter(None, (lease.start, lease.next_adjustment_on)):
            key = (str(lease.index_name), get_index_date(lease, day))
            leases_by_key[key][lease.id] = lease.index_frequency
    return leases_by_key


def list_missing_values(context: AgencyContext) -> list[AgencyMissingValue]:
    """Return the oldest missing values first."""
    leases_by_key = find_required_values(context)
    for index_name in {name for name, _ in leases_by_key}:
        dates = [day for name, day in leases_by_key if name == index_name]
        for day in load_series(context, index_name, dates):
            del leases_by_key[index_name, day]

    keys = sorted(leases_by_key, key=lambda key: (key[1], key[0]))[:MAX_VALUE_COUNT]
    shown_ids = {key: list(leases_by_key[key])[:MAX_LEASE_COUNT] for key in keys}
    statement = select(build_bundle(WaitingLease, Lease, *LEASE_SUBJECT_COLUMNS)).where(
        Lease.id.in_({lease_id for lease_ids in shown_ids.values() for lease_id in lease_ids})
    )
    leases = {
        row.id: WaitingLease.model_validate(row) for row in context.session.scalars(statement)
    }
    return [
        AgencyMissingValue(
            index_name=key[0],
            date=key[1],
            frequency=FREQUENCIES_BY_INDEX_NAME.get(key[0])
            or leases_by_key[key][shown_ids[key][0]]
            or IndexFrequency.DAILY,
            lease_count=len(leases_by_key[key]),
            leases=[leases[lease_id] for lease_id in shown_ids[key]],
        )
        for key in keys
    ]
