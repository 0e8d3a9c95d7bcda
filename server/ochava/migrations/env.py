"""Alembic's entry point, for `migrate_database` and for the `alembic` command."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import TypeDecorator

import ochava.routers  # noqa: F401
from ochava.core.engine import create_file_engine
from ochava.core.models import Base
from ochava.settings import Settings


def include_name(name: str | None, kind: str, parent_names: Any) -> bool:
    """Leave out FTS tables and their shadow tables, which no model describes."""
    return kind != "table" or "_fts" not in (name or "")


def render_item(kind: str, item: Any, autogen_context: Any) -> str | Literal[False]:
    """Write a custom column type as its storage type, so that migrations import no model code."""
    if kind == "type" and isinstance(item, TypeDecorator):
        return f"sa.{item.impl!r}"
    return False


engine = context.config.attributes.get("engine") or create_file_engine(Settings().database_path)
with engine.connect() as connection:
    # Rebuilding a table drops it, which would cascade into its children.
    connection.exec_driver_sql("PRAGMA foreign_keys = OFF")
    try:
        connection.exec_driver_sql("BEGIN IMMEDIATE")
        context.configure(
            connection=connection,
            target_metadata=Base.metadata,
            include_name=include_name,
            render_item=render_item,
            render_as_batch=True,
        )
        context.run_migrations()
        connection.commit()
    finally:
        connection.rollback()
        connection.exec_driver_sql("PRAGMA foreign_keys = ON")
