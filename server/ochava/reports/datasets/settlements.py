"""One row per settlement of a lease and period, drafts included."""

from dataclasses import replace

from ochava.core.permissions import Permission
from ochava.rentals.enums import SettlementStatus
from ochava.rentals.models import Lease
from ochava.rentals.settlements.models import Settlement
from ochava.reports.datasets.lookups import define_client, define_property, select_related
from ochava.reports.dates import PeriodBasis
from ochava.reports.definitions import Dataset
from ochava.reports.fields import define_count, define_sum

PERIOD = PeriodBasis("period", Settlement.period)
COUNT = define_count("settlements")
DATASET = Dataset(
    Settlement.__table__,
    Permission.RENTALS,
    PERIOD,
    COUNT,
    currency=Settlement.currency,
    record=("lease", Settlement.lease_id),
)

IS_PAID = Settlement.status == SettlementStatus.PAID

PROPERTY = define_property(select_related(Lease.property_id, Settlement.lease_id))
OWNER = define_client(Settlement.owner_client_id, "owner")

COLLECTED = define_sum("collected", Settlement.collected)
FEES = define_sum("managementFees", Settlement.commission)
DEDUCTIONS = define_sum("deductions", Settlement.deduction_total)
PAYOUT = define_sum("payout", Settlement.payout)
NET_PAYOUT = replace(PAYOUT, key="netPayout")
OWED = replace(PAYOUT, key="owed")
UNISSUED = define_sum("unissued", Settlement.payout, Settlement.status == SettlementStatus.DRAFT)
