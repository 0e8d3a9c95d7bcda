"""The declarative base, and the columns and constraints of every tenant table."""

import enum
from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import (
    JSON,
    ColumnElement,
    Enum,
    ForeignKey,
    ForeignKeyConstraint,
    Index,
    MetaData,
    SQLColumnExpression,
    UniqueConstraint,
    func,
)
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column

from ochava.core.columns import MoneyColumn, TimestampColumn


def generate_id() -> str:
    return str(uuid4())


def build_id_expression(neighbor_id: SQLColumnExpression[str]) -> ColumnElement[str]:
    """A new UUID for each row of an INSERT ... SELECT, without a call into Python.

    It starts like `neighbor_id`, so the rows derived from one batch share index pages.
    """
    random_groups = (func.random().bitwise_and(2**bit_count - 1) for bit_count in (12, 48))
    return func.printf("%.20s%03x-%012x", neighbor_id, *random_groups)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {
        Decimal: MoneyColumn,
        datetime: TimestampColumn,
        list[str]: JSON,
        dict[str, Any]: JSON,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


class TenantRecord(Base):
    """A row that belongs to one agency.

    `id` is the public UUID. `row_id` is SQLite's rowid: it gives insertion order, ends every
    index and links FTS tables.
    """

    __abstract__ = True

    row_id: Mapped[int] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[str] = mapped_column(unique=True, default=generate_id, sort_order=-1)
    agency_id: Mapped[str] = mapped_column(ForeignKey("agencies.id"), sort_order=-1)
    created_at: Mapped[datetime] = mapped_column(sort_order=-1)


def tenant_key() -> UniqueConstraint:
    """The key that a table needs before `tenant_foreign_key` can point at it."""
    return UniqueConstraint("id", "agency_id")


def tenant_foreign_key(column: str, table: str, *, cascade: bool = False) -> ForeignKeyConstraint:
    """A reference that cannot cross agencies. Index `column` if its target can be deleted."""
    return ForeignKeyConstraint(
        ["agency_id", column],
        [f"{table}.agency_id", f"{table}.id"],
        ondelete="CASCADE" if cascade else None,
    )


def tenant_index(*columns: str, unique: bool = False) -> Index:
    """An index on agency_id, then `columns`, then row_id."""
    return Index(None, "agency_id", *columns, unique=unique)
