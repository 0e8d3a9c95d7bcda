"""Add the client search index and the triggers that maintain counter columns."""

from alembic import op

revision = "0002"
down_revision = "0001"

# properties.match_count counts clients, and a client may match through several interests.
IS_ONLY_MATCH = """NOT EXISTS (
    SELECT 1 FROM matches
    WHERE agency_id = {row}.agency_id AND property_id = {row}.property_id
        AND client_id = {row}.client_id AND dismissed = 0 AND row_id != {row}.row_id
)"""

STATEMENTS = (
    """CREATE VIRTUAL TABLE clients_fts USING fts5(
        search_text, content=clients, content_rowid=row_id, tokenize=trigram, columnsize=0
    )""",
    """CREATE TRIGGER clients_fts_insert AFTER INSERT ON clients BEGIN
        INSERT INTO clients_fts(rowid, search_text) VALUES (new.row_id, new.search_text);
    END""",
    """CREATE TRIGGER clients_fts_delete AFTER DELETE ON clients BEGIN
        INSERT INTO clients_fts(clients_fts, rowid, search_text)
        VALUES ('delete', old.row_id, old.search_text);
    END""",
    """CREATE TRIGGER clients_fts_update AFTER UPDATE OF search_text ON clients BEGIN
        INSERT INTO clients_fts(clients_fts, rowid, search_text)
        VALUES ('delete', old.row_id, old.search_text);
        INSERT INTO clients_fts(rowid, search_text) VALUES (new.row_id, new.search_text);
    END""",
    f"""CREATE TRIGGER match_count_insert AFTER INSERT ON matches
    WHEN NOT new.dismissed AND {IS_ONLY_MATCH.format(row="new")} BEGIN
        UPDATE properties SET match_count = match_count + 1 WHERE id = new.property_id;
    END""",
    f"""CREATE TRIGGER match_count_delete AFTER DELETE ON matches
    WHEN NOT old.dismissed AND {IS_ONLY_MATCH.format(row="old")} BEGIN
        UPDATE properties SET match_count = match_count - 1 WHERE id = old.property_id;
    END""",
    f"""CREATE TRIGGER match_count_update AFTER UPDATE OF dismissed ON matches
    WHEN {IS_ONLY_MATCH.format(row="new")} BEGIN
        UPDATE properties SET match_count = match_count + old.dismissed - new.dismissed
        WHERE id = new.property_id;
    END""",
    """CREATE TRIGGER property_count_insert AFTER INSERT ON properties BEGIN
        UPDATE clients SET property_count = property_count + 1 WHERE id = new.owner_client_id;
    END""",
    """CREATE TRIGGER property_count_delete AFTER DELETE ON properties BEGIN
        UPDATE clients SET property_count = property_count - 1 WHERE id = old.owner_client_id;
    END""",
    """CREATE TRIGGER property_count_update AFTER UPDATE OF owner_client_id ON properties BEGIN
        UPDATE clients SET property_count = property_count - 1 WHERE id = old.owner_client_id;
        UPDATE clients SET property_count = property_count + 1 WHERE id = new.owner_client_id;
    END""",
)


def upgrade() -> None:
    for statement in STATEMENTS:
        op.execute(statement)
