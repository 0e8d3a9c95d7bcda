import sys

from alembic import command
from alembic.script import ScriptDirectory

from ochava.core.engine import create_file_engine
from ochava.migrations.runner import build_alembic_config


def test_migrations_produce_the_schema_of_the_models(migrated_database_path, capsys):
    config = build_alembic_config(create_file_engine(migrated_database_path))
    config.stdout = sys.stdout

    command.check(config)

    assert "No new upgrade operations detected" in capsys.readouterr().out


def test_migrations_have_one_head(server):
    assert len(ScriptDirectory.from_config(build_alembic_config(server.engine)).get_heads()) == 1
