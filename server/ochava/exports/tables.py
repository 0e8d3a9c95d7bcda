"""Which tables and columns an export holds. A new tenant table is exported without being listed."""

import re
from typing import Any

from sqlalchemy import Column, LargeBinary, Select, Table, or_, select

from ochava.accounts.models import Agency
from ochava.clients.models import Client
from ochava.core.models import Base
from ochava.properties.models import Property

EXCLUDED_TABLES = {
    # Credentials.
    *("auth_sessions", "invites", "password_resets", "property_links"),
    # The server's own bookkeeping.
    *("stored_responses", "mail_messages", "import_jobs", "imported_rows"),
    # Derived from exported records.
    *("matches", "news_entries"),
}
FIRST_TABLES = ("properties", "clients")
# Secrets and hashes by their name's ending; `_key` also covers the folded copies of texts.
EXCLUDED_COLUMN_PATTERN = re.compile(r"(.*_)?(hash|digest|token|secret|password|keys?)|next_\w+_on")
DERIVED_COLUMNS = {
    *("row_id", "agency_id", "search_text", "match_count", "property_count", "cover_photo_id"),
    *("permission", "news_read_at", "last_active_on", "effective_end", "oldest_unpaid_due_on"),
    *("announced_end", "announced_adjustment_on", "is_announced", "is_renewed", "relisted_at"),
    *("last_reference_number", "last_receipt_number", "last_statement_number"),
}


def list_agency_columns(table: Table) -> list[Column[Any]]:
    """Return the columns that say whose a row is. A partnership has two."""
    if table.name == Agency.__tablename__:
        return [table.c.id]
    if "agency_id" in table.c:
        return [table.c.agency_id]
    return [key.parent for key in table.foreign_keys if key.target_fullname == "agencies.id"]


def list_exported_tables() -> list[Table]:
    tables = Base.metadata.tables
    names = [*FIRST_TABLES, *sorted(tables.keys() - {*FIRST_TABLES, *EXCLUDED_TABLES})]
    return [tables[name] for name in names if list_agency_columns(tables[name])]


def list_exported_columns(table: Table) -> list[Column[Any]]:
    return [
        column
        for column in table.c
        if column.name not in DERIVED_COLUMNS
        and not EXCLUDED_COLUMN_PATTERN.fullmatch(column.name)
        and not isinstance(column.type, LargeBinary)
    ]


def select_exported_rows(table: Table, agency_id: str) -> Select[Any]:
    is_own_row = or_(*(column == agency_id for column in list_agency_columns(table)))
    statement = select(*list_exported_columns(table)).where(is_own_row)
    if table.name == Property.__tablename__:
        # With these, importing the sheet into another agency keeps each property's owner.
        statement = statement.outerjoin(Client, Client.id == Property.owner_client_id).add_columns(
            Client.name.label("owner_name"),
            Client.phones.label("owner_phone"),
            Client.email.label("owner_email"),
        )
    return statement.order_by(*table.primary_key)
