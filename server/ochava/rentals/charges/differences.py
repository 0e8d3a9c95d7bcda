"""Bills the difference that a late or corrected index value makes to charges already issued."""

from collections.abc import Sequence
from decimal import Decimal

from ochava.core.context import AgencyContext
from ochava.rentals.charges.billing import create_charge, void_charge
from ochava.rentals.enums import ChargeKind
from ochava.rentals.indexes.series import load_series
from ochava.rentals.models import ZERO, Charge, Lease
from ochava.rentals.periods import add_months
from ochava.rentals.schedule import IndexSeries, compute_indexed_rent


def update_difference(charge: Charge, series: IndexSeries) -> None:
    if not (charge.initial_rent and charge.base_index_date and charge.adjustment_index_date):
        return
    rent = compute_indexed_rent(
        charge.initial_rent,
        charge.currency,
        series,
        charge.base_index_date,
        charge.adjustment_index_date,
    )
    if rent is None:
        return
    was_issued_pending = charge.is_adjustment_pending or charge.adjustment_difference is not None
    if was_issued_pending or charge.paid or charge.carried_adjustment < 0:
        if was_issued_pending or rent != charge.rent:
            charge.adjustment_difference = rent - charge.rent
        charge.is_adjustment_pending = False
    else:
        charge.rent = rent


def update_differences(context: AgencyContext, charges: Sequence[Charge]) -> None:
    for index_name in {charge.index_name for charge in charges if charge.index_name}:
        indexed_charges = [charge for charge in charges if charge.index_name == index_name]
        dates = {
            day
            for charge in indexed_charges
            for day in (charge.base_index_date, charge.adjustment_index_date)
            if day
        }
        series = load_series(context, index_name, dates)
        for charge in indexed_charges:
            update_difference(charge, series)


def sum_differences(charges: Sequence[Charge]) -> Decimal:
    return sum((charge.adjustment_difference or ZERO for charge in charges), ZERO)


def compute_unbilled_difference(charges: Sequence[Charge]) -> Decimal:
    """Negative when the tenant has been billed too much."""
    return sum_differences(charges) - sum(charge.carried_adjustment for charge in charges)


def reduce_excess_carry(charges: Sequence[Charge], rent_charges: Sequence[Charge]) -> None:
    """Take a credit off unpaid carried differences, so a mistyped value bears no interest."""
    for charge in reversed(rent_charges):
        if charge.carried_adjustment > 0 and not charge.paid:
            credit = max(-compute_unbilled_difference(charges), ZERO)
            charge.carried_adjustment -= min(credit, charge.carried_adjustment)


def carry_differences(context: AgencyContext, charges: list[Charge]) -> None:
    """Add each difference to the next charge that is not yet due, so it bears no past interest."""
    rent_charges = [charge for charge in charges if charge.kind == ChargeKind.RENT]
    open_charges: list[Charge] = []
    for charge in reversed(rent_charges):
        if charge.paid or charge.due_on < context.today:
            break
        charge.carried_adjustment = ZERO
        open_charges.insert(0, charge)
    reduce_excess_carry(charges, rent_charges)
    for index, charge in enumerate(open_charges):
        difference = compute_unbilled_difference(charges) - sum_differences(open_charges[index:])
        charge.carried_adjustment = max(difference, -charge.rent)


def bill_final_difference(context: AgencyContext, lease: Lease, charges: list[Charge]) -> None:
    """Put the remaining difference on a charge of its own. Call it when no rent is left to bill."""
    difference = compute_unbilled_difference(charges)
    if not difference:
        return
    for charge in charges:
        if charge.kind == ChargeKind.ADJUSTMENT and not charge.paid:
            difference += charge.carried_adjustment
            void_charge(context, charge)
    if difference > 0:
        due_on = context.today.replace(day=lease.due_day)
        due_on = due_on if due_on >= context.today else add_months(due_on, 1)
        charge = create_charge(context, lease, ChargeKind.ADJUSTMENT, due_on=due_on, rent=ZERO)
        charge.carried_adjustment = difference
        charges.append(charge)
