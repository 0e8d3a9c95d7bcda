"""Ends import jobs, and cleans up after them."""

from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import build_agency_context
from ochava.accounts.models import Agency
from ochava.core.context import AgencyContext
from ochava.core.runtime import Runtime
from ochava.imports.models import ImportJob, ImportStatus
from ochava.news.models import NewsKind, NewsRefType
from ochava.news.service import publish_news

PREVIEW_RETENTION = timedelta(days=1)


def finish_job(context: AgencyContext, job: ImportJob, *, failure_code: str | None) -> None:
    job.status = ImportStatus.FAILED if failure_code else ImportStatus.COMPLETED
    job.failure_code = failure_code
    job.finished_at = context.now
    if job.imported_count:
        details = {
            "resourceType": job.resource_type,
            "importedCount": job.imported_count,
            "matchCount": job.match_count,
        }
        kind = NewsKind.NEW_MATCH if job.match_count else NewsKind.IMPORT_COMPLETED
        publish_news(context, kind, NewsRefType.IMPORT, job.id, details)


async def fail_interrupted_imports(runtime: Runtime) -> None:
    """Runs at startup: a job that is still running belonged to the previous process."""

    def fail_jobs(session: Session) -> None:
        statement = select(ImportJob, Agency).join(Agency)
        for job, agency in session.execute(
            statement.where(ImportJob.status == ImportStatus.RUNNING)
        ).all():
            context = build_agency_context(session, agency, runtime.clock())
            finish_job(context, job, failure_code="import_interrupted")

    await runtime.database.run_write(fail_jobs)


async def delete_expired_previews(runtime: Runtime) -> None:
    is_expired = ImportJob.finished_at < runtime.clock() - PREVIEW_RETENTION
    statement = delete(ImportJob).where(ImportJob.dry_run, is_expired)
    await runtime.database.run_write(lambda session: session.execute(statement))
