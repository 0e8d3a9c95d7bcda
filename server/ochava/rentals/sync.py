"""Brings one lease up to today. It is idempotent: commands and the hourly job both end with it."""

from datetime import date, timedelta

from ochava.core.context import AgencyContext
from ochava.rentals.announcements import announce_lease
from ochava.rentals.balances import update_charge_totals, update_lease_balance
from ochava.rentals.charges import billing, differences
from ochava.rentals.enums import LeaseStatus
from ochava.rentals.indexes.series import load_schedule
from ochava.rentals.models import Charge, Lease
from ochava.rentals.periods import format_period, get_period_day
from ochava.rentals.schedule import Installment, filter_billable

ONE_DAY = timedelta(days=1)


def remove_void(charges: list[Charge]) -> list[Charge]:
    valid_charges = (charge for charge in charges if charge.voided_at is None)
    return sorted(valid_charges, key=lambda charge: charge.period)


def bill_lease(
    context: AgencyContext, lease: Lease, installments: list[Installment], through_period: str
) -> list[Charge]:
    charges = billing.list_lease_charges(context, lease)
    billing.void_unscheduled_charges(context, installments, charges)
    billing.bill_opening_debt(context, lease, charges)
    for installment in billing.list_unbilled(installments, charges):
        if installment.period <= through_period:
            charges.append(billing.create_rent_charge(context, lease, installment))
    charges = remove_void(charges)

    differences.update_differences(context, charges)
    differences.carry_differences(context, charges)
    if not billing.list_unbilled(installments, charges):
        differences.bill_final_difference(context, lease, charges)
    for charge in charges:
        if not charge.paid:
            update_charge_totals(charge, [])
    return remove_void(charges)


def find_closing_date(lease: Lease) -> date | None:
    """A lease that merely expires stays active, and on Today, until it is renewed or ended."""
    if lease.ended_on:
        return lease.ended_on
    return lease.end + ONE_DAY if lease.is_renewed else None


def update_rent_outlook(lease: Lease, schedule: list[Installment], today: date) -> None:
    rents = [item.rent for item in schedule if item.period <= format_period(today)]
    lease.current_rent = rents[-1] if rents else lease.monthly_rent
    adjustments = (item for item in schedule if item.is_adjustment and item.starts_on >= today)
    adjustment = next(adjustments, None) if lease.status == LeaseStatus.ACTIVE else None
    lease.next_adjustment_on = adjustment.starts_on if adjustment else None


def sync_lease(context: AgencyContext, lease: Lease, *, through_period: str | None = None) -> None:
    """Bill every period up to `through_period`, by default the current one."""
    today = context.today
    closing_date = find_closing_date(lease)
    if closing_date and closing_date <= today:
        lease.status = LeaseStatus.ENDED
    schedule = load_schedule(context, lease)
    update_rent_outlook(lease, schedule, today)
    if lease.status == LeaseStatus.DRAFT:
        return

    installments = filter_billable(lease, schedule)
    charges = bill_lease(context, lease, installments, through_period or format_period(today))
    update_lease_balance(context, lease)
    event_dates = [
        *announce_lease(context, lease, charges),
        *(get_period_day(item.period) for item in schedule),
        closing_date,
        lease.next_adjustment_on + ONE_DAY if lease.next_adjustment_on else None,
    ]
    lease.next_sync_on = min((day for day in event_dates if day and day > today), default=None)
