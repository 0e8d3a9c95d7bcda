"""Accumulates what an import tells its user."""

from collections.abc import Mapping, Sequence
from typing import Any

from pydantic.alias_generators import to_camel

from ochava.imports.models import ImportJob
from ochava.imports.parsing.properties import PropertyDraft
from ochava.imports.parsing.table import MAX_REPORTED_VALUE_LENGTH, ParsedRow
from ochava.properties.enums import PropertyStatus

PREVIEW_ROW_COUNT = 20
MAX_WARNING_ROW_COUNT = 50


class ImportReport:
    def __init__(self, headers_by_field: Mapping[str, str]) -> None:
        self.row_errors: list[dict[str, Any]] = []
        self._headers_by_field = headers_by_field
        self._preview_rows: list[dict[str, Any]] = []
        self._warnings: dict[tuple[str, str | None], dict[str, Any]] = {}

    def _add_warning(self, parsed: ParsedRow, field: str | None, *, code: str) -> None:
        warning = self._warnings.setdefault(
            (code, field),
            {
                "code": code,
                "column": self._headers_by_field.get(field or ""),
                "value": parsed.row.get(field or "")[:MAX_REPORTED_VALUE_LENGTH],
                "count": 0,
                "rows": [],
            },
        )
        warning["count"] += 1
        if len(warning["rows"]) < MAX_WARNING_ROW_COUNT:
            warning["rows"].append(parsed.row.number)

    def add_batch(
        self, job: ImportJob, new_rows: Sequence[ParsedRow], duplicate_rows: Sequence[ParsedRow]
    ) -> None:
        drafts = [parsed.draft for parsed in new_rows]
        records = [draft.record for draft in drafts if isinstance(draft, PropertyDraft)]
        job.valid_count += len(new_rows)
        job.skipped_count += len(duplicate_rows)
        job.rejected_count = len(self.row_errors)
        job.appraisal_count += sum(item.status is PropertyStatus.APPRAISAL for item in records)
        job.without_location_count += sum(item.lat is None for item in records)
        for parsed in duplicate_rows:
            self._add_warning(parsed, "externalId", code="import_duplicate_row")
        for parsed in new_rows:
            for code, field in parsed.row.warnings:
                self._add_warning(parsed, field, code=code)
            if len(self._preview_rows) < PREVIEW_ROW_COUNT:
                values = {"row": parsed.row.number, **parsed.draft.build_preview()}
                self._preview_rows.append({to_camel(key): value for key, value in values.items()})

    def store_details(self, job: ImportJob) -> None:
        job.rejected_count = len(self.row_errors)
        job.row_errors = self.row_errors
        job.preview_rows = self._preview_rows
        job.warnings = list(self._warnings.values())
