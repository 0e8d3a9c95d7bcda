"""Creates the SQLite engine. `Database` opens every transaction explicitly."""

import json
import sqlite3
from decimal import Decimal
from functools import partial
from pathlib import Path

from pydantic_core import to_jsonable_python
from sqlalchemy import Engine, QueuePool, create_engine

from ochava.core.geo import compute_distance_km

BUSY_TIMEOUT_SECONDS = 15
POOL_SIZE = 16


def convert_json_value(value: object) -> object:
    """Give values in a JSON column the form that they have in the API."""
    return float(value) if isinstance(value, Decimal) else to_jsonable_python(value)


def open_connection(database_uri: str) -> sqlite3.Connection:
    connection = sqlite3.connect(
        database_uri,
        uri=True,
        timeout=BUSY_TIMEOUT_SECONDS,
        isolation_level=None,
        check_same_thread=False,
        cached_statements=512,
    )
    connection.execute("PRAGMA journal_mode = WAL")
    connection.execute("PRAGMA synchronous = FULL")
    connection.execute("PRAGMA foreign_keys = ON")
    connection.create_function("distance_km", 4, compute_distance_km, deterministic=True)
    return connection


def create_database_engine(database_uri: str) -> Engine:
    return create_engine(
        "sqlite://",
        creator=partial(open_connection, database_uri),
        poolclass=QueuePool,
        pool_size=POOL_SIZE,
        pool_use_lifo=True,
        json_serializer=partial(json.dumps, ensure_ascii=False, default=convert_json_value),
        # Keeps users' data and password hashes out of logged exceptions.
        hide_parameters=True,
    )


def create_file_engine(database_path: Path) -> Engine:
    database_path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
    return create_database_engine(database_path.resolve().as_uri())
