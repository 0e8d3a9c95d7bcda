"""Add the property search index."""

from alembic import op

revision = "0003"
down_revision = "0002"

COLUMNS = "reference_number, address, zone, description"
INSERT_NEW = f"""INSERT INTO properties_fts(rowid, {COLUMNS})
    VALUES (new.row_id, new.reference_number, new.address, new.zone, new.description);"""
DELETE_OLD = f"""INSERT INTO properties_fts(properties_fts, rowid, {COLUMNS})
    VALUES ('delete', old.row_id, old.reference_number, old.address, old.zone, old.description);"""

STATEMENTS = (
    f"""CREATE VIRTUAL TABLE properties_fts USING fts5(
        {COLUMNS}, content=properties, content_rowid=row_id, columnsize=0,
        tokenize='unicode61 remove_diacritics 2', prefix='1 2'
    )""",
    f"CREATE TRIGGER properties_fts_insert AFTER INSERT ON properties BEGIN {INSERT_NEW} END",
    f"CREATE TRIGGER properties_fts_delete AFTER DELETE ON properties BEGIN {DELETE_OLD} END",
    f"""CREATE TRIGGER properties_fts_update AFTER UPDATE OF {COLUMNS} ON properties BEGIN
        {DELETE_OLD} {INSERT_NEW}
    END""",
    "INSERT INTO properties_fts(properties_fts) VALUES ('rebuild')",
)


def upgrade() -> None:
    for statement in STATEMENTS:
        op.execute(statement)
