from datetime import datetime
from enum import StrEnum
from typing import Any

from sqlalchemy import JSON, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ochava.core.models import Base, TenantRecord, tenant_foreign_key, tenant_index


class ResourceType(StrEnum):
    PROPERTIES = "properties"
    CLIENTS = "clients"


class ImportStatus(StrEnum):
    RUNNING = "running"
    COMPLETED = "completed"
    FAILED = "failed"


class ImportJob(TenantRecord):
    __tablename__ = "import_jobs"
    __table_args__ = (tenant_index("dry_run"),)

    resource_type: Mapped[ResourceType]
    file_name: Mapped[str]
    dry_run: Mapped[bool]
    status: Mapped[ImportStatus]
    failure_code: Mapped[str | None]
    finished_at: Mapped[datetime | None]
    row_count: Mapped[int]
    valid_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    rejected_count: Mapped[int] = mapped_column(default=0)
    appraisal_count: Mapped[int] = mapped_column(default=0)
    without_location_count: Mapped[int] = mapped_column(default=0)
    owner_count: Mapped[int] = mapped_column(default=0)
    match_count: Mapped[int] = mapped_column(default=0)
    sheet_name: Mapped[str | None]
    sheet_names: Mapped[list[str]]
    columns: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    column_mapping: Mapped[dict[str, Any]]
    preview_rows: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    warnings: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    row_errors: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list, deferred=True)

    @property
    def imported_count(self) -> int:
        return 0 if self.dry_run else self.valid_count


class ImportedRow(Base):
    """Marks a row as imported. It is deleted with its record, so the row can be imported again."""

    __tablename__ = "imported_rows"
    __table_args__ = (
        tenant_foreign_key("property_id", "properties", cascade=True),
        tenant_foreign_key("client_id", "clients", cascade=True),
        tenant_index("fingerprint", unique=True),
        tenant_index("property_id"),
        tenant_index("client_id"),
    )

    row_id: Mapped[int] = mapped_column(primary_key=True)
    agency_id: Mapped[str] = mapped_column(ForeignKey("agencies.id"))
    # Null for an owner that a property row created, until a client row completes it.
    fingerprint: Mapped[str | None]
    property_id: Mapped[str | None]
    client_id: Mapped[str | None]
