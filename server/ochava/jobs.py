"""Recurring work. Every job is idempotent; the hourly ones also run at startup."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from ochava.accounts.sessions import delete_expired_sessions
from ochava.backups.snapshots import write_daily_backup
from ochava.core.idempotency import delete_expired_responses
from ochava.core.runtime import Runtime
from ochava.imports.jobs import delete_expired_previews, fail_interrupted_imports
from ochava.mail.delivery import deliver_due_mail
from ochava.rentals.jobs import run_rental_jobs

MAIL_POLL_INTERVAL_SECONDS = 5

HOURLY_JOBS: tuple[Callable[[Runtime], Awaitable[None]], ...] = (
    delete_expired_responses,
    delete_expired_sessions,
    run_rental_jobs,
    delete_expired_previews,
    write_daily_backup,
)

logger = logging.getLogger(__name__)


async def run_hourly_jobs(runtime: Runtime) -> None:
    for job in HOURLY_JOBS:
        try:
            await job(runtime)
        except Exception:
            logger.exception("Job %s failed; it runs again within an hour.", job.__name__)


@asynccontextmanager
async def schedule_jobs(runtime: Runtime) -> AsyncIterator[dict[str, asyncio.Task[None]]]:
    """Yield the lifespan state. Requests are served while its `startup_task` catches up."""
    await fail_interrupted_imports(runtime)
    startup_task = asyncio.create_task(run_hourly_jobs(runtime))
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    # On the hour, because every agency's day starts on one.
    scheduler.add_job(run_hourly_jobs, "cron", minute=0, args=[runtime])
    scheduler.add_job(
        deliver_due_mail, "interval", seconds=MAIL_POLL_INTERVAL_SECONDS, args=[runtime]
    )
    scheduler.start()
    try:
        yield {"startup_task": startup_task}
    finally:
        scheduler.shutdown()
        # Cancelling would roll back a transaction that a worker thread still uses.
        await startup_task
