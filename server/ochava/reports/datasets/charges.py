"""One row per charge that is not void."""

from dataclasses import replace

from sqlalchemy import literal_column

from ochava.core.permissions import Permission
from ochava.rentals.models import Charge, Lease
from ochava.reports.datasets.lookups import define_client, define_property, select_related
from ochava.reports.dates import DateBasis, PeriodBasis
from ochava.reports.definitions import Dataset
from ochava.reports.fields import (
    ColumnType,
    Field,
    Measure,
    define_count,
    define_day_ranges,
    define_sum,
    define_text,
    get_stored_value,
)
from ochava.reports.local_time import TODAY, count_days

PERIOD = PeriodBasis("period", Charge.period)
DUE_DATE = DateBasis("dueDate", Charge.due_on)
COUNT = define_count("charges")
DATASET = Dataset(
    Charge.__table__,
    Permission.RENTALS,
    PERIOD,
    COUNT,
    where=[Charge.voided_at.is_(None)],
    currency=Charge.currency,
    record=("lease", Charge.lease_id),
)
# A void charge has no balance. The literal matches the partial index of unpaid charges.
UNPAID = replace(DATASET, date=DUE_DATE, where=[Charge.balance > literal_column("0")])

IS_OVERDUE = Charge.due_on < TODAY

billed = get_stored_value(Charge.paid) + get_stored_value(Charge.balance)
days_late = count_days(Charge.due_on, TODAY)

PROPERTY = define_property(select_related(Lease.property_id, Charge.lease_id))
TENANT = define_client(select_related(Lease.tenant_client_id, Charge.lease_id), "tenant")
INDEX = define_text("index", Charge.index_name)
DAYS_LATE = Field("daysLate", ColumnType.DAYS, days_late)
AGE = define_day_ranges("arrearsAge", days_late, (30, 60, 90))

BILLED = define_sum("billed", billed)
PAID = define_sum("collected", Charge.paid)
BALANCE = define_sum("balance", Charge.balance)
COLLECTION_RATE = Measure("collectionRate", ColumnType.PERCENTAGE, Charge.paid, billed)
