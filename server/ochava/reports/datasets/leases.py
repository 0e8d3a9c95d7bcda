"""One row per lease that has been activated."""

from dataclasses import replace

from sqlalchemy import func

from ochava.core.permissions import Permission
from ochava.properties.models import Property
from ochava.rentals.enums import AdjustmentMethod, LeaseStatus
from ochava.rentals.models import Lease
from ochava.reports.datasets.lookups import (
    define_client,
    define_property,
    select_related,
)
from ochava.reports.dates import DateBasis
from ochava.reports.definitions import Dataset, Filter
from ochava.reports.fields import (
    ColumnType,
    Field,
    define_choice,
    define_count,
    define_sum,
    define_text,
    get_stored_value,
)

START = DateBasis("leaseStart", Lease.start)
END = DateBasis("leaseEnd", Lease.effective_end)
ADJUSTMENT = DateBasis("adjustmentDate", Lease.next_adjustment_on)
COUNT = define_count("leases")
DATASET = Dataset(
    Lease.__table__,
    Permission.RENTALS,
    START,
    COUNT,
    where=[Lease.status != LeaseStatus.DRAFT],
    currency=Lease.currency,
    filters={
        Filter.TYPE: select_related(Property.type, Lease.property_id),
        Filter.ZONE: select_related(Property.zone_key, Lease.property_id),
    },
    record=("lease", Lease.id),
)
DEPOSITS = replace(
    DATASET,
    where=[
        *DATASET.where,
        get_stored_value(Lease.deposit) > 0,
        Lease.deposit_refunded_on.is_(None),
    ],
    currency=func.coalesce(Lease.deposit_currency, Lease.currency),
)

IS_ACTIVE = Lease.status == LeaseStatus.ACTIVE

PROPERTY = define_property(Lease.property_id)
TENANT = define_client(Lease.tenant_client_id, "tenant")
OWNER = define_client(Lease.owner_client_id, "owner")
STATUS = define_choice("leaseStatus", Lease.status, [LeaseStatus.ACTIVE, LeaseStatus.ENDED])
METHOD = define_choice("adjustmentMethod", Lease.adjustment_method, AdjustmentMethod)
INDEX = define_text("index", Lease.index_name)
CURRENT_RENT = Field("currentRent", ColumnType.MONEY, Lease.current_rent)

RENT = define_sum("monthlyRent", Lease.current_rent)
DEPOSIT = define_sum("deposit", Lease.deposit)
