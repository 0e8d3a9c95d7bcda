"""Applies a charge's payments in date order. It reads no database.

The result depends only on which payments are valid, never on the order in which they were entered,
so a back-dated or voided payment gives the same balance as if it had always been so.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from decimal import Decimal
from typing import Protocol

from ochava.core.money import DECIMAL_PLACES, round_amount
from ochava.rentals.models import ZERO, Charge


class Entry(Protocol):
    @property
    def paid_on(self) -> date: ...
    @property
    def amount(self) -> Decimal: ...
    @property
    def waive_interest(self) -> bool: ...


@dataclass(frozen=True)
class ProposedPayment:
    paid_on: date
    amount: Decimal
    waive_interest: bool


@dataclass(frozen=True)
class Allocation:
    interest: Decimal
    rent: Decimal
    lines: Decimal
    waived_interest: Decimal


@dataclass
class Ledger:
    charge: Charge
    unpaid_rent: Decimal
    unpaid_lines: Decimal
    accrued_through: date
    unpaid_interest: Decimal = ZERO
    # Accrued and not waived, whether paid or not.
    charged_interest: Decimal = ZERO
    late_day_count: int = 0
    allocations: dict[Entry, Allocation] = field(default_factory=dict)

    @property
    def balance(self) -> Decimal:
        """Negative when the payments exceed the debt."""
        return self.unpaid_interest + self.unpaid_rent + self.unpaid_lines

    def accrue_interest(self, day: date) -> None:
        day_count = max((day - self.accrued_through).days, 0)
        daily_rate = self.charge.daily_late_interest_pct / 100
        interest = round_amount(self.unpaid_rent * daily_rate * day_count, self.charge.currency)
        self.unpaid_interest += interest
        self.charged_interest += interest
        self.late_day_count += day_count
        self.accrued_through = max(day, self.accrued_through)

    def apply_payment(self, entry: Entry) -> None:
        self.accrue_interest(entry.paid_on)
        waived_interest = self.unpaid_interest if entry.waive_interest else ZERO
        self.charged_interest -= waived_interest
        self.unpaid_interest -= waived_interest

        interest = min(max(entry.amount, ZERO), self.unpaid_interest)
        rent = min(entry.amount - interest, self.unpaid_rent)
        lines = entry.amount - interest - rent
        self.unpaid_interest -= interest
        self.unpaid_rent -= rent
        self.unpaid_lines -= lines
        if not self.unpaid_interest:
            self.late_day_count = 0
        self.allocations[entry] = Allocation(interest, rent, lines, waived_interest)


def build_ledger(charge: Charge, entries: Iterable[Entry]) -> Ledger:
    """`entries` come in receipt order, which decides between payments of one day."""
    ledger = Ledger(
        charge,
        unpaid_rent=charge.rent + charge.carried_adjustment,
        unpaid_lines=charge.line_total,
        accrued_through=charge.due_on,
    )
    for entry in sorted(entries, key=lambda entry: entry.paid_on):
        ledger.apply_payment(entry)
    return ledger


def build_ledger_on(charge: Charge, entries: Sequence[Entry], day: date) -> Ledger:
    """Return the debt as it stood on `day`, with its interest."""
    ledger = build_ledger(charge, (entry for entry in entries if entry.paid_on <= day))
    ledger.accrue_interest(day)
    return ledger


def compute_payable_amount(
    charge: Charge, entries: Sequence[Entry], paid_on: date, *, waive_interest: bool
) -> Decimal:
    """Return the largest payment on `paid_on` that leaves room for the later ones."""
    ledger = build_ledger_on(charge, entries, paid_on)
    debt = ledger.balance - (ledger.unpaid_interest if waive_interest else ZERO)
    if all(entry.paid_on <= paid_on for entry in entries):
        return debt

    # An earlier payment lowers the interest that later ones cover, and each interest is rounded:
    # there is no closed form, so bisect over the currency's minor units.
    unit = Decimal(1).scaleb(-DECIMAL_PLACES[charge.currency])
    low, high = 0, int(debt / unit)
    while low < high:
        middle = (low + high + 1) // 2
        proposal = ProposedPayment(paid_on, middle * unit, waive_interest)
        if build_ledger(charge, [*entries, proposal]).balance >= 0:
            low = middle
        else:
            high = middle - 1
    return low * unit
