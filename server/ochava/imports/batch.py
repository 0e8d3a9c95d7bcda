"""Lets the services' own functions add records in bulk."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass, field, fields
from itertools import count
from typing import Any, Self

from sqlalchemy import Table
from sqlalchemy.schema import ColumnDefault

from ochava.core.context import AgencyContext, RecordT
from ochava.core.models import Base, TenantRecord, generate_id
from ochava.imports.bulk_insert import insert_columns


def generate_consecutive_ids() -> Iterator[str]:
    """Such UUIDs share index pages, so a commit writes a few pages instead of hundreds."""
    prefix = generate_id()[:-5]
    return (f"{prefix}{number:05x}" for number in count())


@dataclass(frozen=True)
class BatchContext(AgencyContext):
    """Holds added records until `insert_records`, which takes one statement per table."""

    pending_records: defaultdict[str, list[TenantRecord]] = field(
        default_factory=lambda: defaultdict(list)
    )
    ids: Iterator[str] = field(default_factory=generate_consecutive_ids)

    @classmethod
    def from_context(cls, context: AgencyContext, **changes: Any) -> Self:
        values = {item.name: getattr(context, item.name) for item in fields(AgencyContext)}
        return cls(**(values | changes))

    def add(self, record: RecordT) -> RecordT:
        record.id = record.id or next(self.ids)
        self.pending_records[record.__tablename__].append(record)
        return record

    def insert_records(self) -> None:
        self.session.flush()
        for table in Base.metadata.sorted_tables:
            if records := self.pending_records.pop(table.name, None):
                rows = [vars(record) for record in records]
                columns = {
                    name: [row.get(name, default) for row in rows]
                    for name, default in self._build_defaults(table).items()
                    if default is not None or any(row.get(name) is not None for row in rows)
                }
                insert_columns(self.session.connection(), table, columns)

    def _build_defaults(self, table: Table) -> dict[str, Any]:
        defaults = {
            column.name: column.default.arg
            if isinstance(column.default, ColumnDefault) and column.default.is_scalar
            else None
            for column in table.c
        }
        return defaults | {"agency_id": self.agency_id, "created_at": self.now}
