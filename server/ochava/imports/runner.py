"""Runs an import in the background, taking the write lock once per batch."""

import logging
import time
from collections.abc import Sequence
from dataclasses import replace
from functools import partial

from anyio import CapacityLimiter
from anyio.to_thread import run_sync
from sqlalchemy import select
from sqlalchemy.orm import Session

from ochava.accounts.agencies import get_agency
from ochava.accounts.models import Member
from ochava.core.context import AgencyContext
from ochava.core.database import mark_changed
from ochava.core.runtime import Runtime
from ochava.core.text import fold_text
from ochava.imports.batch import BatchContext
from ochava.imports.client_directory import ClientDirectory, load_client_directory
from ochava.imports.jobs import finish_job
from ochava.imports.models import ImportedRow, ImportJob, ResourceType
from ochava.imports.parsing.dates import detect_month_first_dates
from ochava.imports.parsing.properties import PropertyDraft
from ochava.imports.parsing.row import ParsingContext
from ochava.imports.parsing.table import ParsedRow, parse_table
from ochava.imports.report import ImportReport
from ochava.imports.schemas import ImportDefaults
from ochava.imports.upload import Upload
from ochava.imports.writing import write_clients, write_properties

# A row's cost depends on how many interests it matches, so batches are sized by time.
TARGET_BATCH_SECONDS = 0.3
FIRST_BATCH_SIZE = 20
MAX_BATCH_SIZE = 1_000
# Parsing holds the interpreter; a second parser would only slow every other request.
PARSER_LIMITER = CapacityLimiter(1)

logger = logging.getLogger(__name__)


def build_parsing_context(context: AgencyContext, upload: Upload) -> ParsingContext:
    members = context.session.scalars(context.select(Member).where(Member.active)).all()
    dates = []
    if header := upload.headers_by_field.get("createdAt"):
        index = upload.table.headers.index(header)
        dates = [row.cells[index] for row in upload.table.rows if index < len(row.cells)]
    return ParsingContext(
        caller=context,
        agency=get_agency(context),
        defaults=upload.options.defaults or ImportDefaults(),
        headers_by_field=upload.headers_by_field,
        member_ids_by_name={
            fold_text(name): member.id for member in members for name in (member.name, member.email)
        },
        has_month_first_dates=detect_month_first_dates(dates),
    )


class ImportRunner:
    def __init__(
        self, runtime: Runtime, caller: AgencyContext, job_id: str, upload: Upload
    ) -> None:
        self._runtime = runtime
        self._caller = caller
        self._job_id = job_id
        self._upload = upload
        self._report = ImportReport(upload.headers_by_field)
        self._directory = ClientDirectory(caller.country)
        self._seen_fingerprints: set[str] = set()

    async def run(self) -> None:
        try:
            await self._process_rows(await self._parse_rows())
        except Exception:
            logger.exception("Import %s failed.", self._job_id)
            await self._finish(failure_code="import_interrupted")
        else:
            await self._finish(failure_code=None)

    async def _parse_rows(self) -> list[ParsedRow]:
        upload = self._upload
        is_client_import = upload.resource_type is ResourceType.CLIENTS

        def load_context(session: Session) -> ParsingContext:
            context = replace(self._caller, session=session)
            if is_client_import or "ownerName" in upload.headers_by_field:
                self._directory = load_client_directory(
                    context, only_imported_owners=is_client_import
                )
            return build_parsing_context(context, upload)

        context = await self._runtime.database.run_read(load_context)
        rows, self._report.row_errors = await run_sync(
            parse_table, context, upload.resource_type, upload.table, limiter=PARSER_LIMITER
        )
        upload.table.rows.clear()
        return rows

    async def _process_rows(self, rows: list[ParsedRow]) -> None:
        batch_size = FIRST_BATCH_SIZE
        while rows:
            batch, rows[:batch_size] = rows[:batch_size], []
            seconds = await self._runtime.database.run_write(partial(self._process_batch, batch))
            fitting_size = int(batch_size * TARGET_BATCH_SECONDS / max(seconds, 0.001))
            batch_size = max(1, min(fitting_size, batch_size * 2, MAX_BATCH_SIZE))

    def _process_batch(self, rows: Sequence[ParsedRow], session: Session) -> float:
        """Store the new rows with the job's counts, and return the seconds that it took."""
        start_time = time.monotonic()
        context = BatchContext.from_context(
            self._caller, session=session, now=self._runtime.clock()
        )
        job = context.get(ImportJob, self._job_id)
        new_rows, duplicate_rows = self._split_duplicates(context, rows)
        self._warn_of_unknown_owners(new_rows)
        if new_rows and not job.dry_run:
            is_client_import = job.resource_type is ResourceType.CLIENTS
            write_rows = write_clients if is_client_import else write_properties
            owner_count, match_count = write_rows(context, self._directory, new_rows)
            job.owner_count += owner_count
            job.match_count += match_count
        self._report.add_batch(job, new_rows, duplicate_rows)
        return time.monotonic() - start_time

    def _split_duplicates(
        self, context: AgencyContext, rows: Sequence[ParsedRow]
    ) -> tuple[list[ParsedRow], list[ParsedRow]]:
        """Runs under the write lock, so two imports of one file cannot both add a row."""
        stored_fingerprints = select(ImportedRow.fingerprint).where(
            ImportedRow.agency_id == context.agency_id,
            ImportedRow.fingerprint.in_([row.fingerprint for row in rows]),
        )
        self._seen_fingerprints.update(filter(None, context.session.scalars(stored_fingerprints)))
        new_rows: list[ParsedRow] = []
        duplicate_rows: list[ParsedRow] = []
        for row in rows:
            (duplicate_rows if row.fingerprint in self._seen_fingerprints else new_rows).append(row)
            self._seen_fingerprints.add(row.fingerprint)
        return new_rows, duplicate_rows

    def _warn_of_unknown_owners(self, rows: Sequence[ParsedRow]) -> None:
        for parsed in rows:
            owner = parsed.draft.owner if isinstance(parsed.draft, PropertyDraft) else None
            if owner and not (owner.phones or owner.email or self._directory.find_client_id(owner)):
                parsed.row.warn("ownerName", code="import_owner_without_contact")

    async def _finish(self, *, failure_code: str | None) -> None:
        def store_result(session: Session) -> None:
            context = replace(self._caller, session=session, now=self._runtime.clock())
            job = context.get(ImportJob, self._job_id)
            self._report.store_details(job)
            finish_job(context, job, failure_code=failure_code)
            if not job.dry_run:
                for resource in ("imports", "properties", "clients"):
                    mark_changed(session, context.agency_id, resource)

        await self._runtime.database.run_write(store_result)
