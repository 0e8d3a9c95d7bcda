"""Copies of the database, which are consistent while the server writes."""

import os
import sqlite3
from contextlib import closing
from pathlib import Path
from typing import cast

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine
from starlette.concurrency import run_in_threadpool

from ochava.core.runtime import Runtime
from ochava.migrations.runner import build_alembic_config
from ochava.settings import Settings


def publish_file(partial_path: Path, path: Path) -> None:
    """Give a file its final name only once it is complete on disk."""
    with partial_path.open("rb+") as file:
        os.fsync(file.fileno())
    partial_path.replace(path)


def write_snapshot(engine: Engine, path: Path) -> None:
    path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    partial_path = path.with_suffix(".partial")
    partial_path.unlink(missing_ok=True)
    partial_path.touch(mode=0o600)
    try:
        with (
            closing(engine.raw_connection()) as source,
            closing(sqlite3.connect(partial_path)) as target,
        ):
            cast(sqlite3.Connection, source.driver_connection).backup(target)
            # Without WAL mode, opening the copy leaves no other files beside it.
            target.execute("PRAGMA journal_mode = DELETE")
        publish_file(partial_path, path)
    finally:
        partial_path.unlink(missing_ok=True)


async def write_daily_backup(runtime: Runtime) -> None:
    directory = runtime.settings.backup_directory
    path = directory / f"daily-{runtime.clock().date()}.sqlite3"
    if not path.exists():
        await run_in_threadpool(write_snapshot, runtime.database.engine, path)
    daily_paths = sorted(directory.glob("daily-*.sqlite3"))
    for expired_path in daily_paths[: -runtime.settings.backup_retention_count]:
        expired_path.unlink()


def write_pre_migration_backup(settings: Settings, engine: Engine) -> None:
    """Copy a database that has tables and pending migrations."""
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    head = ScriptDirectory.from_config(build_alembic_config(engine)).get_current_head()
    if revision not in (None, head):
        write_snapshot(engine, settings.backup_directory / f"migration-{revision}-{head}.sqlite3")
