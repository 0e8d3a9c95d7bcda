"""The rentals part of Today."""

from ochava.core.context import MemberContext
from ochava.core.pagination import Page
from ochava.core.permissions import Permission
from ochava.core.schemas import ResponseSchema
from ochava.core.totals import CurrencyTotal, sum_by_currency
from ochava.rentals.charges.queries import list_charges
from ochava.rentals.charges.schemas import ChargeQuery, ChargeSummary
from ochava.rentals.leases.queries import list_leases
from ochava.rentals.leases.schemas import LeaseQuery, LeaseSummary
from ochava.rentals.models import IS_UNPAID, Charge

CHARGE_COUNT = 5
LEASE_COUNT = 3


class RentalsToday(ResponseSchema):
    overdue_totals: list[CurrencyTotal]
    # Unpaid charges due today or earlier, the latest first.
    due_charges: Page[ChargeSummary]
    ending_leases: Page[LeaseSummary]
    adjusting_leases: Page[LeaseSummary]


def get_rentals_today(context: MemberContext) -> RentalsToday | None:
    if not context.has_permission(Permission.RENTALS):
        return None
    overdue_charges = context.select(Charge).where(IS_UNPAID, Charge.due_on < context.today)
    return RentalsToday(
        overdue_totals=sum_by_currency(
            context.session, overdue_charges, Charge.balance, Charge.currency
        ),
        due_charges=list_charges(context, ChargeQuery(limit=CHARGE_COUNT, isDue=True)),
        ending_leases=list_leases(context, LeaseQuery(limit=LEASE_COUNT, upcoming="end")),
        adjusting_leases=list_leases(context, LeaseQuery(limit=LEASE_COUNT, upcoming="adjustment")),
    )
