from sqlalchemy import Select, or_, update

from ochava.core.context import AgencyContext
from ochava.core.errors import ConflictError
from ochava.rentals.enums import IndexFrequency
from ochava.rentals.indexes.schemas import IndexValueCreate
from ochava.rentals.indexes.series import FREQUENCIES_BY_INDEX_NAME, load_series
from ochava.rentals.jobs import BATCH_SIZE
from ochava.rentals.models import Charge, IndexValue, Lease
from ochava.rentals.sync import sync_lease


def select_dependent_charges(context: AgencyContext, record: IndexValue) -> Select[Charge]:
    return context.select(Charge).where(
        Charge.index_name == record.index_name,
        or_(Charge.base_index_date == record.date, Charge.adjustment_index_date == record.date),
        Charge.voided_at.is_(None),
    )


def apply_value(context: AgencyContext, record: IndexValue) -> None:
    """Sync one batch of the leases that use `record`, and mark the others for the job."""
    charges = select_dependent_charges(context, record)
    is_dependent = Lease.id.in_(charges.with_only_columns(Charge.lease_id))
    context.session.execute(
        update(Lease).where(is_dependent).values(next_sync_on=context.today),
        execution_options={"synchronize_session": False},
    )
    due_leases = context.select(Lease).where(Lease.next_sync_on <= context.today)
    for lease in context.session.scalars(due_leases.limit(BATCH_SIZE)).all():
        sync_lease(context, lease)


def create_value(context: AgencyContext, body: IndexValueCreate) -> IndexValue:
    record = IndexValue(**body.model_dump())
    if FREQUENCIES_BY_INDEX_NAME.get(record.index_name) == IndexFrequency.MONTHLY:
        record.date = record.date.replace(day=1)
    if load_series(context, record.index_name, [record.date]):
        raise ConflictError(
            code="index_value_exists",
            message=f"{record.index_name} already has a value for {record.date}.",
        )
    context.add(record)
    apply_value(context, record)
    return record


def delete_value(context: AgencyContext, record: IndexValue) -> None:
    charges = select_dependent_charges(context, record).where(~Charge.is_adjustment_pending)
    if context.exists(charges):
        raise ConflictError(
            code="index_value_in_use", message="A charge uses the value; correct it instead."
        )
    context.delete(record)
