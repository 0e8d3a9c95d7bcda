from collections.abc import Mapping, Sequence
from itertools import chain
from typing import Any

from sqlalchemy import Connection, Table

# SQLite's limit for one statement.
MAX_PARAMETER_COUNT = 32_766


def insert_columns(
    connection: Connection, table: Table, values_by_column: Mapping[str, Sequence[Any]]
) -> None:
    """Insert rows that are given as columns of equal length. Python defaults do not apply.

    `insert(table)` spends longer on building each row's parameters than SQLite does on storing
    them. Multi-row statements let FTS5 write its index once instead of once per row.
    """
    dialect = connection.dialect
    columns = []
    for name, values in values_by_column.items():
        convert = table.c[name].type.dialect_impl(dialect).bind_processor(dialect)
        columns.append(map(convert, values) if convert else values)
    rows = list(zip(*columns, strict=True))
    names = ", ".join(map(dialect.identifier_preparer.quote, values_by_column))
    placeholders = f"({', '.join('?' * len(columns))})"
    chunk_size = MAX_PARAMETER_COUNT // len(columns)
    for start in range(0, len(rows), chunk_size):
        chunk = rows[start : start + chunk_size]
        connection.exec_driver_sql(
            f"INSERT INTO {table.name} ({names}) VALUES {', '.join([placeholders] * len(chunk))}",
            tuple(chain.from_iterable(chunk)),
        )
