"""Lets the services' own functions add records in bulk."""

from collections import defaultdict
from dataclasses import dataclass, field, fields
from typing import Any, Self

from sqlalchemy import Table, insert

from ochava.core.context import AgencyContext, RecordT
from ochava.core.models import Base, TenantRecord, generate_id


@dataclass(frozen=True)
class BatchContext(AgencyContext):
    """Holds added records until `insert_records`, which takes one statement per table."""

    pending_records: defaultdict[str, list[TenantRecord]] = field(
        default_factory=lambda: defaultdict(list)
    )
    # Ids that start alike share index pages, so a commit writes a few pages instead of hundreds.
    id_prefix: str = field(default_factory=lambda: generate_id()[:4])

    @classmethod
    def from_context(cls, context: AgencyContext, **changes: Any) -> Self:
        values = {item.name: getattr(context, item.name) for item in fields(AgencyContext)}
        return cls(**(values | changes))

    def add(self, record: RecordT) -> RecordT:
        record.id = record.id or self.id_prefix + generate_id()[len(self.id_prefix) :]
        self.pending_records[record.__tablename__].append(record)
        return record

    def insert_records(self) -> None:
        self.session.flush()
        for table in Base.metadata.sorted_tables:
            if records := self.pending_records.pop(table.name, None):
                defaults = self._build_defaults(table)
                rows = [
                    {name: values.get(name, default) for name, default in defaults.items()}
                    for values in map(vars, records)
                ]
                # RETURNING makes it one multi-row INSERT, so FTS5 writes its index only once.
                self.session.connection().execute(insert(table).returning(table.c.row_id), rows)

    def _build_defaults(self, table: Table) -> dict[str, Any]:
        """Leave out the columns that have their own default, which no import sets."""
        names = [column.name for column in table.c if not column.primary_key and not column.default]
        return dict.fromkeys([*names, "id"]) | {"agency_id": self.agency_id, "created_at": self.now}
