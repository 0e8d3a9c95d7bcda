"""Bills leases and reconciles drafts. Each small batch takes the write lock on its own."""

import logging
from collections.abc import Callable, Sequence
from functools import partial

from sqlalchemy import select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.runtime import Runtime
from ochava.rentals.models import Lease
from ochava.rentals.settlements.drafts import list_unreconciled_lease_ids, reconcile_lease
from ochava.rentals.sync import sync_lease

BATCH_SIZE = 10

logger = logging.getLogger(__name__)


def list_due_lease_ids(context: AgencyContext) -> Sequence[str]:
    statement = context.select(Lease).where(Lease.next_sync_on <= context.today)
    return context.session.scalars(statement.with_only_columns(Lease.id)).all()


async def process_leases(
    runtime: Runtime,
    agency_id: str,
    list_lease_ids: Callable[[AgencyContext], Sequence[str]],
    process_lease: Callable[[AgencyContext, Lease], None],
) -> None:
    def build_context(session: Session) -> AgencyContext:
        return build_agency_context(session, session.get_one(Agency, agency_id), runtime.clock())

    def process_batch(batch_ids: Sequence[str], session: Session) -> None:
        context = build_context(session)
        for lease in session.scalars(context.select(Lease).where(Lease.id.in_(batch_ids))).all():
            try:
                with session.begin_nested():
                    process_lease(context, lease)
            except Exception:
                # One lease must not keep the others from being billed.
                logger.exception("Lease %s failed; it runs again within an hour.", lease.id)
        mark_changed(session, agency_id, "charges")

    database = runtime.database
    lease_ids = await database.run_read(lambda session: list_lease_ids(build_context(session)))
    for offset in range(0, len(lease_ids), BATCH_SIZE):
        await database.run_write(partial(process_batch, lease_ids[offset : offset + BATCH_SIZE]))


async def sync_due_leases(runtime: Runtime, agency_id: str) -> None:
    await process_leases(runtime, agency_id, list_due_lease_ids, sync_lease)


async def run_rental_jobs(runtime: Runtime) -> None:
    statement = select(Lease.agency_id).distinct()
    for agency_id in await runtime.database.run_read(
        lambda session: session.scalars(statement).all()
    ):
        await sync_due_leases(runtime, agency_id)
        await process_leases(runtime, agency_id, list_unreconciled_lease_ids, reconcile_lease)
