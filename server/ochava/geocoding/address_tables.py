"""The database of loaded address points.

It is public data that can be downloaded again, so it has its own file: backups leave it out, and
loading it never takes the main database's write lock.
"""

from pathlib import Path

from sqlalchemy import Column, Engine, Float, Integer, MetaData, String, Table, UniqueConstraint

from ochava.core.engine import create_file_engine

metadata = MetaData()

streets = Table(
    "streets",
    metadata,
    Column("id", Integer, primary_key=True),
    Column("country", String, nullable=False),
    Column("city", String, nullable=False),
    Column("region", String, nullable=False),
    Column("name", String, nullable=False),
    Column("key_count", Integer, nullable=False),
    # Its first point.
    Column("lat", Float, nullable=False),
    Column("lng", Float, nullable=False),
    UniqueConstraint("country", "city", "region", "name"),
)
street_keys = Table(
    "street_keys",
    metadata,
    Column("country", String, primary_key=True),
    Column("key", String, primary_key=True),
    Column("street_id", Integer, primary_key=True),
    sqlite_with_rowid=False,
)
points = Table(
    "points",
    metadata,
    Column("street_id", Integer, primary_key=True),
    Column("number", Integer, primary_key=True),
    # Names the square kilometre of the point: units of one building share it, whereas the same
    # number on another street of the same name does not.
    Column("cell", Integer, primary_key=True),
    Column("lat", Float, nullable=False),
    Column("lng", Float, nullable=False),
    Column("district", String),
    sqlite_with_rowid=False,
)
cities = Table(
    "cities",
    metadata,
    Column("country", String, primary_key=True),
    Column("key", String, primary_key=True),
    Column("region", String, primary_key=True),
    Column("name", String, nullable=False),
    Column("lat", Float, nullable=False),
    Column("lng", Float, nullable=False),
)


def open_address_database(path: Path) -> Engine:
    engine = create_file_engine(path)
    metadata.create_all(engine)
    return engine
